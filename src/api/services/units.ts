import type { PickedDocument } from '@/services/documents';

import { sendRequest } from '../client';
import { ApiError } from '../errors';
import type { RouteParams, RouteQuery, Schemas, Submission } from '../types';

export type ManagedUnit = Schemas['ManagedUnit'];
export type ImportReport = Schemas['ImportReport'];
export type OwnershipEffects = Schemas['OwnershipEffects'];
export type OwnershipKey = RouteParams<'GET /units/{id}/owners/{userId}'>;

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 120_000;

export const fetchUnits = (query: RouteQuery<'GET /units'>) => sendRequest('GET /units', { query });

export const fetchUnit = (id: string) => sendRequest('GET /units/{id}', { params: { id } });

export const createUnit = (submission: Submission<Schemas['CreateUnitRequest']>) =>
  sendRequest('POST /units', submission);

export const updateUnit = ({ id, ...body }: { id: string } & Schemas['PatchedUpdateUnitRequest']) =>
  sendRequest('PATCH /units/{id}', { params: { id }, body });

export const fetchOwnershipEffects = (params: OwnershipKey) =>
  sendRequest('GET /units/{id}/owners/{userId}', { params });

export const endOwnership = (params: OwnershipKey) => sendRequest('DELETE /units/{id}/owners/{userId}', { params });

export async function importUnits({ file, isDryRun }: { file: PickedDocument; isDryRun: boolean }) {
  // The server closes the connection on an oversized body, which a phone would report as a network failure.
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ApiError('import_too_large', 413);
  const body = new FormData();
  body.append('file', file.content);
  body.append('dryRun', String(isDryRun));
  return sendRequest('POST /units/import', { body, timeout: IMPORT_TIMEOUT_MS });
}
