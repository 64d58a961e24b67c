import type { Feedback } from '@/api/services/feedback';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { SummaryCard } from '@/components/SummaryCard/SummaryCard';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatAge } from '@/utils/compoundTime';
import { joinDetails } from '@/utils/text';

import { getStatusChip, TYPE_ICONS } from './appearance';

interface FeedbackCardProps {
  feedback: Feedback;
  author?: string;
  onPress(): void;
}

/** Previews the latest message of the thread. */
export function FeedbackCard({ feedback, author, onPress }: FeedbackCardProps) {
  const now = useCompoundNow();
  const { type, subject, body, replies, photoKey, status, createdAt } = feedback;

  return (
    <SummaryCard
      {...TYPE_ICONS[type]}
      title={subject}
      author={author}
      details={joinDetails(t(`feedback.types.${type}`), formatAge(createdAt, now))}
      text={replies.at(-1)?.text ?? body}
      photoKey={photoKey}
      chip={<StatusChip {...getStatusChip(status)} />}
      remark={replies.length > 0 ? t('feedback.replyCount', { count: replies.length }) : undefined}
      onPress={onPress}
    />
  );
}
