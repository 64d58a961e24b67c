import { sendRequest } from '../client';
import type { RouteQuery, Schemas } from '../types';

export type GateEvent = Schemas['GateEvent'];

export const fetchGateEvents = (query: RouteQuery<'GET /gate-events'>) => sendRequest('GET /gate-events', { query });
