import { useLocalSearchParams } from 'expo-router';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardEvents } from 'react-native-keyboard-controller';

import type { Feedback } from '@/api/services/feedback';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { OwnerContact } from '@/components/OwnerContact/OwnerContact';
import { RecordPhotos } from '@/components/Photo/PhotoGrid';
import { ListScreen } from '@/components/Screen/ListScreen';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { BandExtension } from '@/components/Screen/TitleBar';
import { useRefreshControl } from '@/components/Screen/useRefreshControl';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useCloseFeedbackMutation, useFeedbackQuery } from '@/hooks/queries/feedback';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatDayAndTime } from '@/utils/compoundTime';

import { getStatusChip, TYPE_ICONS } from './appearance';
import { ReplyBubble } from './ReplyBubble';
import { ReplyComposer } from './ReplyComposer';

function OpeningMessage({ feedback: { type, subject, body, photoKey, createdAt } }: { feedback: Feedback }) {
  const now = useCompoundNow();

  return (
    <Card>
      <Row>
        <IconTile {...TYPE_ICONS[type]} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row" role="heading">
            {subject}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {formatDayAndTime(createdAt, now)}
          </AppText>
        </Column>
      </Row>
      <AppText isUserText selectable>
        {body}
      </AppText>
      <RecordPhotos photoKeys={photoKey ? [photoKey] : []} />
    </Card>
  );
}

function CloseButton({ id }: { id: string }) {
  const closure = useCloseFeedbackMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('feedback.staff.close');

  return (
    <>
      <Button isCompact variant="text" icon="checkmark-done" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmedAction
          icon="checkmark-done"
          tone="primary"
          title={t('feedback.staff.closeTitle')}
          message={t('feedback.staff.closeMessage')}
          confirmLabel={label}
          successMessage={t('feedback.staff.closed')}
          onConfirm={() => closure.mutateAsync(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function Thread({ feedback, onRefresh }: { feedback: Feedback; onRefresh(): Promise<unknown> }) {
  const isStaff = useAccount().role === 'staff';
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const shownReplyCount = useRef(0);
  const { id, type, status, replies, ownerId } = feedback;
  const isClosed = status === 'closed';

  // The scroll view makes room for the keyboard, but does not scroll for the composer, which is outside it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => scrollView.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function revealNewReply() {
    if (replies.length > shownReplyCount.current) scrollView.current?.scrollToEnd();
    shownReplyCount.current = replies.length;
  }

  return (
    <ListScreen
      title={t(`feedback.types.${type}`)}
      trailing={<StatusChip {...getStatusChip(status)} />}
      footer={
        isClosed ? (
          <Note icon="lock-closed-outline" text={t('feedback.closedNote')} />
        ) : (
          <ReplyComposer feedbackId={id} />
        )
      }
    >
      <KeyboardAwareScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh, true)}
        onContentSizeChange={revealNewReply}
      >
        <Column style={styles.content}>
          <BandExtension />
          {isStaff && (
            <OwnerContact name={feedback.ownerName} phone={feedback.ownerPhone} unitLabels={feedback.unitLabels} />
          )}
          <OpeningMessage feedback={feedback} />
          {replies.map((reply) => (
            <ReplyBubble key={reply.id} reply={reply} ownerId={ownerId} />
          ))}
          {!isStaff && status === 'open' && <Note icon="notifications-outline" text={t('feedback.waitingNote')} />}
          {isStaff && !isClosed && <CloseButton id={id} />}
        </Column>
      </KeyboardAwareScrollView>
    </ListScreen>
  );
}

/** The thread, for its owner and for staff. */
export function FeedbackScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFeedbackQuery(id);

  return (
    <RecordLoader title={t('feedback.title')} query={query}>
      {(feedback) => <Thread key={id} feedback={feedback} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
