import type { FakeRoutes } from '../records';

export function createAdministrationResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
