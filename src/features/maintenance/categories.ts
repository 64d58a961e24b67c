import type { MaintenanceCategory } from '@/api/services/maintenance';
import type { IconName } from '@/components/Icon/Icon';
import type { Tone } from '@/theme';

export const CATEGORIES = ['plumbing', 'electricity', 'cleaning', 'irrigation', 'other'] as const;

export const CATEGORY_ICONS: Record<MaintenanceCategory, { icon: IconName; tone: Tone }> = {
  plumbing: { icon: 'water', tone: 'primary' },
  electricity: { icon: 'flash', tone: 'warning' },
  cleaning: { icon: 'sparkles', tone: 'violet' },
  irrigation: { icon: 'leaf', tone: 'success' },
  other: { icon: 'construct', tone: 'neutral' },
};
