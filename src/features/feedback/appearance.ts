import type { Feedback } from '@/api/services/feedback';
import type { IconName } from '@/components/Icon/Icon';
import type { StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

export const TYPE_ICONS: Record<Feedback['type'], { icon: IconName; tone: Tone }> = {
  complaint: { icon: 'chatbubble-ellipses', tone: 'warning' },
  suggestion: { icon: 'bulb', tone: 'violet' },
};

const STATUS_TONES: Record<Feedback['status'], Tone> = { open: 'primary', answered: 'success', closed: 'neutral' };

export function getStatusChip(status: Feedback['status']): StatusChipProps {
  return { tone: STATUS_TONES[status], label: t(`feedback.statuses.${status}`) };
}
