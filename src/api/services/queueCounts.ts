import { sendRequest } from '../client';

export const fetchQueueCounts = () => sendRequest('GET /queue-counts');
