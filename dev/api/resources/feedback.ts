import type { Feedback } from '@/api/services/feedback';

import { addRecord, createId, createPage, type FakeRoutes, findRecord, SAMPLE_INSTANT, updateRecord } from '../records';

import { SAMPLE_UNIT, SAMPLE_USER_ID } from './account';

type Reply = Feedback['replies'][number];

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    id: createId(),
    authorId: 'staff-1',
    authorName: 'Laila Kamel',
    text: 'We will replace the lamp tomorrow.',
    at: SAMPLE_INSTANT,
    ...overrides,
  };
}

export function buildFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    id: createId(),
    ownerId: SAMPLE_USER_ID,
    ownerName: 'Mona Adel',
    ownerPhone: '+201005550101',
    unitLabels: [SAMPLE_UNIT.label],
    type: 'complaint',
    subject: 'The path is dark',
    body: 'One lamp has been out for a week.',
    photoKey: null,
    status: 'open',
    replies: [],
    createdAt: SAMPLE_INSTANT,
    updatedAt: SAMPLE_INSTANT,
    ...overrides,
  };
}

export function createFeedbackResource() {
  const threads: Feedback[] = [];

  const routes = {
    'GET /feedback': ({ query }) => createPage(threads.filter(({ status }) => status === (query.status ?? status))),
    'POST /feedback': ({ body }) => addRecord(threads, buildFeedback(body)),
    'GET /feedback/{id}': ({ params }) => findRecord(threads, params.id),
    'POST /feedback/{id}/replies': ({ params, body }) => {
      const feedback = findRecord(threads, params.id);
      feedback.replies.push(buildReply({ ...body, authorId: SAMPLE_USER_ID }));
      return feedback;
    },
    'POST /feedback/{id}/close': ({ params }) => updateRecord(threads, params.id, { status: 'closed' }),
  } satisfies Partial<FakeRoutes>;

  return { records: { threads }, routes };
}
