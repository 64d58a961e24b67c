import type { ImportReport, ManagedUnit, OwnershipEffects } from '@/api/services/units';
import type { Person } from '@/api/services/users';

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

import { SAMPLE_UNIT } from './account';

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: createId(),
    email: 'guard@example.com',
    role: 'guard',
    status: 'approved',
    fullName: 'Sayed Mahmoud',
    phone: '+201115550103',
    createdAt: SAMPLE_INSTANT,
    units: [],
    ...overrides,
  };
}

export function buildManagedUnit(overrides: Partial<ManagedUnit> = {}): ManagedUnit {
  return {
    ...SAMPLE_UNIT,
    contactName: '',
    contactPhone: '',
    owners: [
      { id: 'owner-1', fullName: 'Tarek Aziz', phone: '+201005550102', status: 'approved', since: SAMPLE_INSTANT },
    ],
    tenants: [],
    ...overrides,
  };
}

export function createAdministrationResource() {
  const people: Person[] = [];
  const units: ManagedUnit[] = [];
  const importReport: ImportReport = {
    newUnits: [{ label: 'B7 · 12', contactName: 'Omar Hassan', contactPhone: '+201005550104' }],
    updatedUnits: [],
    unchangedCount: 0,
    badRows: [],
    ignoredColumns: [],
  };

  const ownershipEffects: OwnershipEffects = {
    ownerName: 'Tarek Aziz',
    unitLabel: SAMPLE_UNIT.label,
    successorName: null,
    permitCount: 2,
    listingCount: 0,
    tenantCount: 1,
    bookingCount: 0,
    requestCount: 0,
    hasContact: false,
  };

  const routes = {
    'DELETE /me': () => undefined,
    'POST /auth/sign-out-others': () => undefined,
    'GET /users': ({ query }) => createPage(people.filter(({ role }) => role === (query.role ?? role))),
    'POST /users/{id}/disable': ({ params }) => updateRecord(people, params.id, { status: 'disabled' }),
    'POST /users/{id}/enable': ({ params }) => updateRecord(people, params.id, { status: 'approved' }),
    'GET /units': () => createPage(units),
    'POST /units': ({ body }) =>
      addRecord(
        units,
        buildManagedUnit({ ...body, id: createId(), label: `${body.building} · ${body.number}`, owners: [] }),
      ),
    'GET /units/{id}': ({ params }) => findRecord(units, params.id),
    'PATCH /units/{id}': ({ params, body }) => {
      const { building, number } = updateRecord(units, params.id, body);
      return updateRecord(units, params.id, { label: `${building} · ${number}` });
    },
    'GET /units/{id}/owners/{userId}': () => ownershipEffects,
    'DELETE /units/{id}/owners/{userId}': ({ params }) =>
      removeRecord(findRecord(units, params.id).owners, params.userId),
    'POST /units/import': () => importReport,
  } satisfies Partial<FakeRoutes>;

  return { records: { people, units, importReport, ownershipEffects }, routes };
}
