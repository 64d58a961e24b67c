import { Redirect, Stack } from 'expo-router';
import { useEffect } from 'react';

import type { Account } from '@/api/services/account';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { OverlayHost } from '@/components/Sheet/OverlayHost';
import { EmergencyContactsPrefetch } from '@/features/emergency';
import { expectsPushes, PushReceiver } from '@/features/notifications';
import { useAccountQuery, useUpdateAccountMutation } from '@/hooks/queries/account';
import { AccountContext, useAccount } from '@/hooks/useAccount';
import { getLanguage, t } from '@/i18n';

import { useLiveUpdates } from './useLiveUpdates';

const HOME_PATHS = { unapproved: '/status', owner: '/services', guard: '/guard/scan', staff: '/staff/registrations' };

function getMode(account: Account): keyof typeof HOME_PATHS {
  return account.status === 'approved' ? account.role : 'unapproved';
}

/** The server writes pushes in the account's language. */
function useLanguageSync(account: Account | undefined): void {
  const { mutate: saveAccount, isIdle } = useUpdateAccountMutation({ isSilent: true });
  // At most once per launch, or two phones of one account would keep overwriting each other.
  const shouldSave = isIdle && account !== undefined && account.language !== getLanguage();

  useEffect(() => {
    if (shouldSave) saveAccount({ language: getLanguage() });
  }, [shouldSave, saveAccount]);
}

export function HomeRedirect() {
  return <Redirect href={HOME_PATHS[getMode(useAccount())]} />;
}

export function StackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Opens the one group of screens that the account's role and status allow. */
export function AccountLayout() {
  const accountQuery = useAccountQuery();
  const account = accountQuery.data;
  useLanguageSync(account);
  useLiveUpdates(account !== undefined && account.status !== 'disabled');

  if (!account) {
    return (
      <Screen title={t('common.appName')} hasBackButton={false} hasOverlap={false}>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  return (
    <AccountContext value={account}>
      {account.status === 'approved' && <EmergencyContactsPrefetch />}
      {expectsPushes(account) && <PushReceiver />}
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          {Object.keys(HOME_PATHS).map((mode) => (
            <Stack.Protected key={mode} guard={mode === getMode(account)}>
              <Stack.Screen name={`(${mode})`} options={{ animation: 'fade' }} />
            </Stack.Protected>
          ))}
        </Stack>
      </OverlayHost>
    </AccountContext>
  );
}
