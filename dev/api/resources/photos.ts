import type { FakeRoutes } from '../records';

export function createPhotosResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
