import type { FakeRoutes } from '../records';

export function createNewsResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
