import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { getErrorMessage } from '@/api/errors';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import type { QueryStatus } from '@/components/QueryState/QueryFallback';
import { OWNER_CODE_REFRESH_MS, useOwnerCodeQuery } from '@/hooks/queries/passes';
import { useIsNowBetween, useSecondsUntil } from '@/hooks/useClock';
import { t } from '@/i18n';
import { radius, sizes, spacing, useAppTheme } from '@/theme';
import { formatPassId, joinDetails } from '@/utils/text';

import { QrCode } from '../QrCode';

/** The ID and countdown below the QR code, so that the card keeps its height while there is no code. */
const CAPTION_HEIGHT = 80;

interface CountdownProps {
  receivedAt: number;
  expiresAt: number;
  hint?: string;
}

/** Counts down to the refresh and then, if no new code came, to the expiry. */
function Countdown({ receivedAt, expiresAt, hint }: CountdownProps) {
  const { palette } = useAppTheme();
  const secondsToRefresh = useSecondsUntil(receivedAt + OWNER_CODE_REFRESH_MS);
  const secondsToExpiry = useSecondsUntil(expiresAt);
  const isOverdue = secondsToRefresh === 0;
  const seconds = isOverdue ? secondsToExpiry : secondsToRefresh;
  const fill = {
    width: `${(seconds * 1000 * 100) / OWNER_CODE_REFRESH_MS}%` as const,
    backgroundColor: palette.tones[isOverdue ? 'warning' : 'primary'].color,
  };

  return (
    <>
      <View style={[styles.track, { backgroundColor: palette.divider }]}>
        <View style={[styles.fill, fill]} />
      </View>
      <AppText variant="caption" tone="neutral" isCentered>
        {joinDetails(t(isOverdue ? 'gate.myPass.validFor' : 'gate.myPass.newCodeIn', { seconds }), hint)}
      </AppText>
    </>
  );
}

function MissingCode({ query, size }: { query: QueryStatus; size: number }) {
  const hasFailed = query.isPaused || query.error !== null;

  return (
    <Column style={[layoutStyles.centered, { minHeight: size + CAPTION_HEIGHT }]}>
      {hasFailed ? (
        <>
          <IconTile icon="cloud-offline" tone="warning" size={sizes.dialogIcon} isRound />
          <AppText tone="neutral" isCentered>
            {query.isPaused ? t('gate.myPass.unavailable') : getErrorMessage(query.error)}
          </AppText>
          <AppText variant="row" isCentered>
            {t('gate.myPass.askGuard')}
          </AppText>
        </>
      ) : (
        <ActivityIndicator size="large" aria-label={t('common.loading')} />
      )}
      {hasFailed && !query.isPaused && (
        <Button isCompact label={t('common.retry')} isBusy={query.isFetching} onPress={query.refetch} />
      )}
    </Column>
  );
}

interface OwnerCodeViewProps {
  unitId: string;
  size: number;
  hint?: string;
  /** Shown below a valid code. */
  footer?: ReactNode;
  onPress?(): void;
}

/** The owner's rotating QR code. Its age is measured on the phone's own clock, which need not be right. */
export function OwnerCodeView({ unitId, size, hint, footer, onPress }: OwnerCodeViewProps) {
  const query = useOwnerCodeQuery(unitId, useIsFocused());
  const { data: code, dataUpdatedAt: receivedAt } = query;
  const expiresAt = receivedAt + (code?.expiresInSeconds ?? 0) * 1000;
  const isValid = useIsNowBetween(receivedAt, expiresAt);
  if (!code || !isValid) return <MissingCode query={query} size={size} />;

  const content = (
    <Column gap="sm">
      <QrCode payload={code.payload} size={size} />
      <AppText variant="code" isCentered>
        {formatPassId(code.temporaryId)}
      </AppText>
      <Countdown receivedAt={receivedAt} expiresAt={expiresAt} hint={hint} />
      {footer}
    </Column>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" aria-label={t('gate.myPass.openFullScreen')} onPress={onPress}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'center', width: '66%', height: spacing.xs, overflow: 'hidden', borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
});
