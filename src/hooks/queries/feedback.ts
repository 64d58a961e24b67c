import {
  addReply,
  closeFeedback,
  createFeedback,
  type FeedbackFilter,
  fetchFeedback,
  fetchFeedbackList,
} from '@/api/services/feedback';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useFeedbackListQuery = (filter: FeedbackFilter = {}) =>
  useListQuery('feedback', filter, fetchFeedbackList);

export const useFeedbackQuery = (id: string) => useDetailQuery('feedback', id, fetchFeedback);

export const useCreateFeedbackMutation = () => useWriteMutation(['feedback'], createFeedback);

export const useAddReplyMutation = () => useWriteMutation(['feedback', 'queue-counts'], addReply);

export const useCloseFeedbackMutation = () => useWriteMutation(['feedback', 'queue-counts'], closeFeedback);
