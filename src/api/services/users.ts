import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Person = Schemas['Person'];
export type PersonFilter = RouteQuery<'GET /users'>;

export const fetchPeople = (query: PersonFilter) => sendRequest('GET /users', { query });

export const createEmployee = (submission: Submission<Schemas['CreateEmployeeRequest']>) =>
  sendRequest('POST /users', submission);

export const disableUser = (id: string) => sendRequest('POST /users/{id}/disable', { params: { id } });

export const enableUser = (id: string) => sendRequest('POST /users/{id}/enable', { params: { id } });
