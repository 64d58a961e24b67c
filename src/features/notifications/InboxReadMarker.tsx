import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useNotificationsQuery, useReadNotificationMutation } from '@/hooks/queries/notifications';
import { useIsAppActive } from '@/hooks/useIsAppActive';

import { getRecordPath } from './topics';

/** Marks the inbox entries of the record on screen as read. Each write refetches the inbox, which yields the next. */
export function InboxReadMarker() {
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const entries = useNotificationsQuery().data;
  const { mutate: markRead } = useReadNotificationMutation();
  const unreadId = entries?.find((entry) => !entry.isRead && getRecordPath(entry) === pathname)?.id;

  useEffect(() => {
    if (unreadId && isAppActive) markRead(unreadId);
  }, [unreadId, isAppActive, markRead]);

  return null;
}
