import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Facility = Schemas['Facility'];
export type Closure = Schemas['Closure'];
export type Slot = Schemas['Slot'];
export type SlotFilter = RouteQuery<'GET /facilities/{id}/slots'>;
export type ScheduleChange = RouteQuery<'GET /facilities/{id}/affected-bookings'>;

export const fetchFacilities = (query: RouteQuery<'GET /facilities'>) => sendRequest('GET /facilities', { query });

export const fetchFacility = (id: string) => sendRequest('GET /facilities/{id}', { params: { id } });

export const fetchSlots = (id: string, query: SlotFilter) =>
  sendRequest('GET /facilities/{id}/slots', { params: { id }, query });

export const fetchAffectedBookings = ({ id, ...query }: { id: string } & ScheduleChange) =>
  sendRequest('GET /facilities/{id}/affected-bookings', { params: { id }, query });

export const createFacility = (submission: Submission<Schemas['CreateFacilityRequest']>) =>
  sendRequest('POST /facilities', submission);

export const updateFacility = ({ id, ...body }: { id: string } & Schemas['PatchedUpdateFacilityRequest']) =>
  sendRequest('PATCH /facilities/{id}', { params: { id }, body });

export const createClosure = ({ id, ...submission }: { id: string } & Submission<Schemas['CreateClosureRequest']>) =>
  sendRequest('POST /facilities/{id}/closures', { params: { id }, ...submission });

export const removeClosure = ({ id, closureId }: { id: string; closureId: string }) =>
  sendRequest('DELETE /facilities/{id}/closures/{closure_id}', { params: { id, closure_id: closureId } });
