import type { FakeRoutes } from '../records';

export function createFeedbackResource() {
  const routes = {} satisfies Partial<FakeRoutes>;

  return { records: {}, routes };
}
