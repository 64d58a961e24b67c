import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Announcement = Schemas['Announcement'];

export const fetchAnnouncements = (query: RouteQuery<'GET /announcements'>) =>
  sendRequest('GET /announcements', { query });

export const fetchAnnouncement = (id: string) => sendRequest('GET /announcements/{id}', { params: { id } });

export const readAnnouncement = (id: string) => sendRequest('POST /announcements/{id}/read', { params: { id } });

export const publishAnnouncement = (submission: Submission<Schemas['CreateAnnouncementRequest']>) =>
  sendRequest('POST /announcements', submission);

export const updateAnnouncement = ({ id, ...body }: { id: string } & Schemas['PatchedUpdateAnnouncementRequest']) =>
  sendRequest('PATCH /announcements/{id}', { params: { id }, body });

export const withdrawAnnouncement = (id: string) => sendRequest('DELETE /announcements/{id}', { params: { id } });
