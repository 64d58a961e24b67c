import { router } from 'expo-router';

import type { Announcement } from '@/api/services/announcements';
import { UnreadDot } from '@/components/UnreadDot/UnreadDot';

import { AnnouncementRow } from './AnnouncementRow';

export function NewsRow({ announcement }: { announcement: Announcement }) {
  return (
    <AnnouncementRow
      announcement={announcement}
      trailing={announcement.isRead ? undefined : <UnreadDot />}
      onPress={() => router.push(`/announcements/${announcement.id}`)}
    />
  );
}
