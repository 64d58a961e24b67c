import { sendRequest } from '../client';
import type { Schemas } from '../types';

export type Scan = Schemas['Scan'];
export type ScanInput = Schemas['CreateScanRequest'];
export type Direction = Schemas['RecordDirectionRequest']['direction'];

// A queue of cars cannot wait for the usual timeout.
const GATE_TIMEOUT_MS = 5_000;

export const createScan = (body: ScanInput) => sendRequest('POST /scans', { body, timeout: GATE_TIMEOUT_MS });

export const recordDirection = ({ id, direction }: { id: string; direction: Direction }) =>
  sendRequest('POST /scans/{id}/record', { params: { id }, body: { direction }, timeout: GATE_TIMEOUT_MS });
