import { useQuery } from '@tanstack/react-query';

import { fetchQueueCounts } from '@/api/services/queueCounts';

export const useQueueCountsQuery = () =>
  useQuery({ queryKey: ['queue-counts'], queryFn: fetchQueueCounts, meta: { persistence: 'recent' } });
