import { StyleSheet } from 'react-native';

import type { Feedback } from '@/api/services/feedback';
import { AppText } from '@/components/AppText/AppText';
import { Column } from '@/components/Layout/Layout';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { brand, radius, spacing, useAppTheme } from '@/theme';
import { formatDayAndTime } from '@/utils/compoundTime';
import { isolateName, joinDetails } from '@/utils/text';

/** The reader's side of the thread, the owner or management, is at the end of the line. */
export function ReplyBubble({ reply, ownerId }: { reply: Feedback['replies'][number]; ownerId: string }) {
  const { palette } = useAppTheme();
  const account = useAccount();
  const now = useCompoundNow();
  const isFromOwner = reply.authorId === ownerId;
  const isOwnSide = isFromOwner === (account.id === ownerId);
  const author = joinDetails(reply.authorName && isolateName(reply.authorName), !isFromOwner && t('staff.title'));
  const otherSideColors = { backgroundColor: palette.card, borderColor: palette.divider };

  return (
    <Column
      accessible
      gap="xxs"
      style={[styles.bubble, isOwnSide ? styles.ownSide : [styles.otherSide, otherSideColors]]}
    >
      {reply.authorId !== account.id && (
        <AppText variant="captionStrong" tone="primary" color={isOwnSide ? brand.white : undefined}>
          {author}
        </AppText>
      )}
      <AppText isUserText selectable color={isOwnSide ? brand.white : undefined}>
        {reply.text}
      </AppText>
      <AppText variant="caption" tone="neutral" color={isOwnSide ? brand.white : undefined}>
        {formatDayAndTime(reply.at, now)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: spacing.md, borderRadius: radius.card, borderWidth: 1 },
  ownSide: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: spacing.xs,
    borderColor: brand.blue,
    backgroundColor: brand.blue,
  },
  otherSide: { alignSelf: 'flex-start', borderBottomStartRadius: spacing.xs },
});
