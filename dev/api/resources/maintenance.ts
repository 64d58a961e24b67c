import type { MaintenanceRequest, MaintenanceStatus } from '@/api/services/maintenance';

import { addRecord, createId, createPage, type FakeRoutes, findRecord, SAMPLE_INSTANT, updateRecord } from '../records';

import { SAMPLE_UNIT, SAMPLE_USER_ID } from './account';

export function buildMaintenanceRequest(overrides: Partial<MaintenanceRequest> = {}): MaintenanceRequest {
  const { status = 'submitted', cost = null } = overrides;
  return {
    id: createId(),
    unitId: SAMPLE_UNIT.id,
    unitLabel: SAMPLE_UNIT.label,
    ownerId: SAMPLE_USER_ID,
    ownerName: 'Mona Adel',
    ownerPhone: '+201005550101',
    category: 'plumbing',
    description: 'The kitchen sink leaks.',
    photoKeys: [],
    preferredDate: '2027-01-11',
    status,
    assigneeName: '',
    cost,
    currency: 'EGP',
    timeline: [{ status, at: SAMPLE_INSTANT, actorName: null, cost, comment: '' }],
    staffNotes: [],
    createdAt: SAMPLE_INSTANT,
    updatedAt: SAMPLE_INSTANT,
    ...overrides,
  };
}

export function createMaintenanceResource() {
  const requests: MaintenanceRequest[] = [];

  function changeStatus(
    id: string,
    status: MaintenanceStatus,
    changes: Partial<MaintenanceRequest> = {},
    comment = '',
  ) {
    const request = updateRecord(requests, id, { status, ...changes });
    request.timeline.push({ status, at: SAMPLE_INSTANT, actorName: null, cost: request.cost, comment });
    return request;
  }

  const routes = {
    'GET /maintenance-requests': ({ query: { status = 'open' } }) =>
      createPage(requests.filter((request) => status === 'open' || request.status === status)),
    'POST /maintenance-requests': ({ body }) => addRecord(requests, buildMaintenanceRequest(body)),
    'GET /maintenance-requests/{id}': ({ params }) => findRecord(requests, params.id),
    'POST /maintenance-requests/{id}/assign': ({ params, body }) => changeStatus(params.id, 'assigned', body),
    'POST /maintenance-requests/{id}/reassign': ({ params, body }) => updateRecord(requests, params.id, body),
    'POST /maintenance-requests/{id}/quote': ({ params, body }) =>
      changeStatus(params.id, 'quoted', { cost: body.cost }, body.comment),
    'POST /maintenance-requests/{id}/accept': ({ params }) => changeStatus(params.id, 'approved'),
    'POST /maintenance-requests/{id}/reject': ({ params }) => changeStatus(params.id, 'rejected'),
    'POST /maintenance-requests/{id}/start': ({ params }) => changeStatus(params.id, 'in_progress'),
    'POST /maintenance-requests/{id}/complete': ({ params }) => changeStatus(params.id, 'completed'),
    'POST /maintenance-requests/{id}/cancel': ({ params, body }) =>
      changeStatus(params.id, 'cancelled', {}, body.reason),
    'POST /maintenance-requests/{id}/notes': ({ params, body }) => {
      const request = findRecord(requests, params.id);
      request.staffNotes.push({ ...body, id: createId(), authorId: null, authorName: null, at: SAMPLE_INSTANT });
      return request;
    },
  } satisfies Partial<FakeRoutes>;

  return { records: { requests }, routes };
}
