import { router } from 'expo-router';

import { Button, type ButtonProps } from '@/components/Button/Button';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { useFeedbackListQuery } from '@/hooks/queries/feedback';
import { t } from '@/i18n';

import { FeedbackCard } from './FeedbackCard';

export function FeedbackListScreen() {
  const query = useFeedbackListQuery();
  const action: ButtonProps = { icon: 'add', label: t('feedback.new'), onPress: () => router.push('/feedback/new') };

  return (
    <ListScreen title={t('feedback.title')} footer={query.data?.length !== 0 && <Button {...action} />}>
      <QueryList
        hasOverlap
        query={query}
        empty={{
          icon: 'chatbubbles',
          tone: 'warning',
          title: t('feedback.emptyTitle'),
          message: t('feedback.emptyMessage'),
          action,
        }}
        renderRow={(feedback) => (
          <FeedbackCard feedback={feedback} onPress={() => router.push(`/feedback/${feedback.id}`)} />
        )}
      />
    </ListScreen>
  );
}
