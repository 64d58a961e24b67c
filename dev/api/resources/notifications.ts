import type { FakeRoutes } from '../records';

export function createNotificationsResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
