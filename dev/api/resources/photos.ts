import { addRecord, createId, type FakeRoutes } from '../records';

export function createPhotosResource() {
  const uploads: { key: string }[] = [];

  const routes = {
    'POST /media': () => addRecord(uploads, { key: createId() }),
    // The image component, not axios, requests this route.
    'GET /media/{key}': () => undefined,
  } satisfies Partial<FakeRoutes>;

  return { records: { uploads }, routes };
}
