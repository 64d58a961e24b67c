import { sendRequest } from '../client';
import type { RouteQuery, Schemas } from '../types';

export type InboxEntry = Schemas['Notification'];
export type NotificationKind = InboxEntry['kind'];

export const fetchNotifications = (query: RouteQuery<'GET /notifications'>) =>
  sendRequest('GET /notifications', { query });

export const readNotification = (id: string) => sendRequest('POST /notifications/{id}/read', { params: { id } });

export const readAllNotifications = () => sendRequest('POST /notifications/read-all');

export const fetchNotificationSettings = () => sendRequest('GET /notification-settings');

export const saveNotificationSettings = (body: Schemas['NotificationSettingsRequest']) =>
  sendRequest('PUT /notification-settings', { body });

export const registerDevice = (body: Schemas['DeviceRequest']) => sendRequest('POST /devices', { body });
