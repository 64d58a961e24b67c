import type { Announcement } from '@/api/services/announcements';

import {
  addRecord,
  createId,
  createPage,
  type FakeRoutes,
  findRecord,
  removeRecord,
  SAMPLE_INSTANT,
  updateRecord,
} from '../records';

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: createId(),
    type: 'news',
    title: 'Water off on Friday',
    body: 'From 09:00 to 12:00.',
    eventAt: null,
    place: null,
    pinned: false,
    publishedAt: SAMPLE_INSTANT,
    isRead: false,
    ...overrides,
  };
}

export function createNewsResource() {
  const announcements: Announcement[] = [];

  const routes = {
    'GET /announcements': () => createPage(announcements),
    'POST /announcements': ({ body }) => addRecord(announcements, buildAnnouncement(body)),
    'GET /announcements/{id}': ({ params }) => findRecord(announcements, params.id),
    'PATCH /announcements/{id}': ({ params, body }) => updateRecord(announcements, params.id, body),
    'DELETE /announcements/{id}': ({ params }) => removeRecord(announcements, params.id),
    'POST /announcements/{id}/read': ({ params }) => updateRecord(announcements, params.id, { isRead: true }),
  } satisfies Partial<FakeRoutes>;

  return { records: { announcements }, routes };
}
