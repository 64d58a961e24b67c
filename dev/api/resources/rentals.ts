import type { FakeRoutes } from '../records';

export function createRentalsResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
