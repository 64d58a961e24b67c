import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Registration = Schemas['Registration'];
export type RegistrationFilter = RouteQuery<'GET /registrations'>;

export const fetchRegistrations = (query: RegistrationFilter) => sendRequest('GET /registrations', { query });

export const createRegistration = (submission: Submission<Schemas['CreateRegistrationRequest']>) =>
  sendRequest('POST /registrations', submission);

export const approveRegistration = (id: string) => sendRequest('POST /registrations/{id}/approve', { params: { id } });

export const rejectRegistration = ({ id, ...body }: { id: string } & Schemas['RejectionRequest']) =>
  sendRequest('POST /registrations/{id}/reject', { params: { id }, body });
