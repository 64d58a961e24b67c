import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchNotifications,
  fetchNotificationSettings,
  readAllNotifications,
  readNotification,
  registerDevice,
  saveNotificationSettings,
} from '@/api/services/notifications';
import { getLanguage } from '@/i18n';
import { markPushAsked } from '@/redux/slices/preferences';
import { savePushHandle } from '@/redux/slices/session';
import { useAppStore } from '@/redux/store';

import { useServices } from '../useRuntime';

import { useListQuery, useWriteMutation } from './shared';

const REGISTRATION_KEY = ['push-registration'];
const SETTINGS_KEY = ['notification-settings'];

export const useNotificationsQuery = () =>
  useListQuery('notifications', { language: getLanguage() }, fetchNotifications);

export const useReadNotificationMutation = () =>
  useWriteMutation(['notifications'], readNotification, { hasOwnErrorUi: true });

export const useReadAllNotificationsMutation = () => useWriteMutation(['notifications'], readAllNotifications);

export const useNotificationSettingsQuery = () =>
  useQuery({ queryKey: SETTINGS_KEY, queryFn: fetchNotificationSettings, meta: { persistence: 'recent' } });

export function useSaveNotificationSettingsMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveNotificationSettings,
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    // Saves run in order, so the last switch wins.
    scope: { id: 'notification-settings' },
  });
}

/**
 * Asks for the permission once, and gives the server this phone's handle when it has changed.
 * The data is the permission. It runs again on returning to the app, because the user may have been to Settings.
 */
export function usePushRegistrationQuery() {
  const { push } = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();

  async function registerPhone() {
    const shouldAsk = !store.getState().preferences.hasAskedForPush;
    store.dispatch(markPushAsked());
    const permission = await (shouldAsk ? push.requestPermission() : push.getPermission());
    if (permission !== 'granted') return permission;

    const pushHandle = await push.register();
    // Launch skips a known handle. The first return to the app sends it anyway, in case the server has lost it.
    const isFirstReturn = queryClient.getQueryState(REGISTRATION_KEY)?.dataUpdateCount === 1;
    if (isFirstReturn || pushHandle !== store.getState().session.pushHandle) {
      await registerDevice({ platform: push.platform, pushHandle });
      store.dispatch(savePushHandle(pushHandle));
    }
    return permission;
  }

  return useQuery({ queryKey: REGISTRATION_KEY, queryFn: registerPhone, staleTime: 0, retry: false });
}
