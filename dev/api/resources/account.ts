import type { Account, Unit } from '@/api/services/account';
import type { Registration } from '@/api/services/registrations';

import { addRecord, createId, createPage, type FakeRoutes, SAMPLE_INSTANT, updateRecord } from '../records';

export const SAMPLE_UNIT: Unit = { id: 'unit-1', building: 'B12', number: '4', label: 'B12 · 4' };
export const SECOND_UNIT: Unit = { id: 'unit-2', building: 'A3', number: '1', label: 'A3 · 1' };
export const SAMPLE_USER_ID = 'user-1';

export function buildRegistration(overrides: Partial<Registration> = {}): Registration {
  return {
    id: createId(),
    fullName: 'Omar Hassan',
    phone: '+201005550104',
    building: 'B7',
    unitNumber: '12',
    unitLabel: 'B7 · 12',
    status: 'pending',
    rejectionReason: '',
    createdAt: SAMPLE_INSTANT,
    isUnitOnRecord: true,
    isPhoneMatching: false,
    unit: { id: createId(), contactName: '', contactPhone: '' },
    ownerNames: [],
    ...overrides,
  };
}

export function createAccountResource() {
  const me: Account = {
    id: SAMPLE_USER_ID,
    email: 'mona@example.com',
    role: 'owner',
    status: 'approved',
    fullName: 'Mona Adel',
    phone: '+201005550101',
    createdAt: SAMPLE_INSTANT,
    language: 'en',
    units: [SAMPLE_UNIT],
    latestRegistration: null,
    managementNumber: null,
    compoundName: 'Palm Court',
    utcOffsetMinutes: 120,
  };
  const registrations: Registration[] = [];

  const routes = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/code': () => undefined,
    'POST /auth/verify': () => ({ token: 'token', user: me }),
    'POST /auth/sign-out': () => undefined,
    'GET /me': () => me,
    'PATCH /me': ({ body }) => Object.assign(me, body),
    'GET /registrations': ({ query }) =>
      createPage(registrations.filter(({ status }) => status === (query.status ?? status))),
    'POST /registrations': ({ body }) => {
      const registration = addRecord(registrations, buildRegistration(body));
      Object.assign(me, { latestRegistration: registration });
      return registration;
    },
    'POST /registrations/{id}/approve': ({ params }) => updateRecord(registrations, params.id, { status: 'approved' }),
    'POST /registrations/{id}/reject': ({ params, body }) =>
      updateRecord(registrations, params.id, { status: 'rejected', ...body }),
    'GET /queue-counts': () => ({
      registrations: registrations.filter(({ status }) => status === 'pending').length,
      maintenance: 0,
      feedback: 0,
      rentals: 0,
    }),
    'POST /users': ({ body }) => ({
      id: createId(),
      status: 'approved',
      createdAt: SAMPLE_INSTANT,
      phone: '',
      ...body,
    }),
  } satisfies Partial<FakeRoutes>;

  return { records: { me, registrations }, routes };
}
