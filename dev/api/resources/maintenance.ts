import type { FakeRoutes } from '../records';

export function createMaintenanceResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
