import type { InboxEntry } from '@/api/services/notifications';
import type { Schemas } from '@/api/types';

import { createId, createPage, type FakeRoutes, SAMPLE_INSTANT, updateRecord } from '../records';

export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: createId(),
    kind: 'permit_used',
    recordId: createId(),
    title: 'Your visitor is here',
    body: 'Karim Fathy has entered the compound.',
    isRead: false,
    createdAt: SAMPLE_INSTANT,
    ...overrides,
  };
}

export function createNotificationsResource() {
  const inbox: InboxEntry[] = [];
  const settings: Schemas['NotificationSettings'] = { mutedKinds: [] };

  const routes = {
    'GET /notifications': () => createPage(inbox),
    'POST /notifications/{id}/read': ({ params }) => updateRecord(inbox, params.id, { isRead: true }),
    'POST /notifications/read-all': () => inbox.forEach(({ id }) => updateRecord(inbox, id, { isRead: true })),
    'GET /notification-settings': () => settings,
    'PUT /notification-settings': ({ body }) => Object.assign(settings, body),
    'POST /devices': ({ body }) => body,
  } satisfies Partial<FakeRoutes>;

  return { records: { inbox, settings }, routes };
}
