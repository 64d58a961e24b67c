import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Feedback = Schemas['Feedback'];
export type FeedbackFilter = RouteQuery<'GET /feedback'>;

export const fetchFeedbackList = (query: FeedbackFilter) => sendRequest('GET /feedback', { query });

export const fetchFeedback = (id: string) => sendRequest('GET /feedback/{id}', { params: { id } });

export const createFeedback = (submission: Submission<Schemas['CreateFeedbackRequest']>) =>
  sendRequest('POST /feedback', submission);

export const addReply = ({ id, ...submission }: { id: string } & Submission<Schemas['CreateReplyRequest']>) =>
  sendRequest('POST /feedback/{id}/replies', { params: { id }, ...submission });

export const closeFeedback = (id: string) => sendRequest('POST /feedback/{id}/close', { params: { id } });
