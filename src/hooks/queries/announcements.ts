import {
  fetchAnnouncement,
  fetchAnnouncements,
  publishAnnouncement,
  readAnnouncement,
  updateAnnouncement,
  withdrawAnnouncement,
} from '@/api/services/announcements';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useAnnouncementsQuery = () => useListQuery('announcements', {}, fetchAnnouncements);

export const useAnnouncementQuery = (id: string) => useDetailQuery('announcements', id, fetchAnnouncement);

/** Reading offline is no error: the item just stays unread. */
export const useReadAnnouncementMutation = () =>
  useWriteMutation(['announcements'], readAnnouncement, { hasOwnErrorUi: true });

export const usePublishAnnouncementMutation = () => useWriteMutation(['announcements'], publishAnnouncement);

export const useUpdateAnnouncementMutation = () => useWriteMutation(['announcements'], updateAnnouncement);

export const useWithdrawAnnouncementMutation = () => useWriteMutation(['announcements'], withdrawAnnouncement);
