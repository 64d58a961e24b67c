import type { FakeRoutes } from '../records';

export function createEmergencyResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
