import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Account } from '@/api/services/account';
import { usePushRegistrationQuery, useReadNotificationMutation } from '@/hooks/queries/notifications';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useRuntime';

import { InboxReadMarker } from './InboxReadMarker';
import { getRecordPath } from './topics';

const INBOX_PATH = '/notifications';

/** Only owners are notified, and the first notification is the decision on their registration. */
export function expectsPushes({ role, status, latestRegistration }: Account): boolean {
  return role === 'owner' && (status === 'approved' || (status !== 'disabled' && latestRegistration !== null));
}

/** Registers the phone, opens the record of a tapped push, and marks an opened record's notifications as read. */
export function PushReceiver() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isApproved = useAccount().status === 'approved';
  const { mutateAsync: readNotification } = useReadNotificationMutation();
  usePushRegistrationQuery();

  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({ queryKey: ['notifications'] })),
    [push, queryClient],
  );

  useEffect(() => {
    // An unapproved account has one screen. The tap is kept, and opens its record after the approval.
    if (!isApproved) return;
    return push.onOpen((notificationId) => {
      readNotification(notificationId).then(
        (entry) => router.push(getRecordPath(entry) ?? INBOX_PATH),
        () => router.push(INBOX_PATH),
      );
    });
  }, [push, isApproved, readNotification]);

  return isApproved ? <InboxReadMarker /> : null;
}
