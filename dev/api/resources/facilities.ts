import type { Booking } from '@/api/services/bookings';
import type { Facility, Slot } from '@/api/services/facilities';

import { addRecord, createId, createPage, type FakeRoutes, findRecord, removeRecord, updateRecord } from '../records';

import { SAMPLE_UNIT } from './account';

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: createId(),
    name: 'Aqua park',
    kind: 'pool',
    capacityPerSlot: 20,
    slotMinutes: 120,
    openTime: '15:00',
    closeTime: '17:00',
    active: true,
    closures: [],
    ...overrides,
  };
}

function buildSlotTimes(date: string) {
  return {
    slotStart: '15:00',
    startsAt: `${date}T15:00:00+02:00`,
    endsAt: `${date}T17:00:00+02:00`,
    cancellableUntil: `${date}T13:00:00+02:00`,
  };
}

function buildSlot(date: string): Slot {
  return { ...buildSlotTimes(date), bookedGuests: 9, freeCapacity: 11, availability: 'open' };
}

export function buildBooking({ date = '2027-01-12', ...overrides }: Partial<Booking> = {}): Booking {
  return {
    id: createId(),
    facilityId: createId(),
    facilityName: 'Aqua park',
    facilityKind: 'pool',
    unitId: SAMPLE_UNIT.id,
    unitLabel: SAMPLE_UNIT.label,
    ownerName: 'Mona Adel',
    date,
    ...buildSlotTimes(date),
    guests: 2,
    status: 'confirmed',
    isCancelledByStaff: false,
    ...overrides,
  };
}

export function createFacilitiesResource() {
  const facilities: Facility[] = [];
  const bookings: Booking[] = [];
  const week = { weeklyBookingCount: 0, weeklyBookingLimit: 2 };

  const routes = {
    'GET /facilities': () => createPage(facilities),
    'POST /facilities': ({ body }) => addRecord(facilities, buildFacility(body)),
    'GET /facilities/{id}': ({ params }) => findRecord(facilities, params.id),
    'PATCH /facilities/{id}': ({ params, body }) => updateRecord(facilities, params.id, body),
    'GET /facilities/{id}/slots': ({ query }) => ({ results: [buildSlot(query.date)], ...week }),
    'GET /facilities/{id}/affected-bookings': () => ({ count: bookings.length }),
    'POST /facilities/{id}/closures': ({ params, body }) => {
      const facility = findRecord(facilities, params.id);
      addRecord(facility.closures, { id: createId(), ...body });
      return facility;
    },
    'DELETE /facilities/{id}/closures/{closure_id}': ({ params }) =>
      removeRecord(findRecord(facilities, params.id).closures, params.closure_id),
    'GET /bookings': () => createPage(bookings),
    'POST /bookings': ({ body }) => addRecord(bookings, buildBooking(body)),
    'GET /bookings/{id}': ({ params }) => findRecord(bookings, params.id),
    'POST /bookings/{id}/cancel': ({ params }) => updateRecord(bookings, params.id, { status: 'cancelled' }),
  } satisfies Partial<FakeRoutes>;

  return { records: { facilities, bookings, week }, routes };
}
