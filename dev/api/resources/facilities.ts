import type { FakeRoutes } from '../records';

export function createFacilitiesResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
