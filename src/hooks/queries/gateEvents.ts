import { fetchGateEvents } from '@/api/services/gateEvents';

import { useListQuery } from './shared';

/** `day` only keys the cache, so that yesterday's log is never shown as today's. */
export const useTodayLogQuery = (day: string) =>
  useListQuery('gate-events', { day }, ({ cursor }) => fetchGateEvents({ cursor }));
