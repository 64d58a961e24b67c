import type { PropsWithChildren } from 'react';
import { Divider } from 'react-native-paper';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { RecordPhotos } from '@/components/Photo/PhotoGrid';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { sizes } from '@/theme';
import { formatDay, formatDayAndTime } from '@/utils/compoundTime';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { Timeline } from './Timeline';

interface SectionProps {
  request: MaintenanceRequest;
}

function SectionCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function ProgressSection({ request }: SectionProps) {
  return (
    <SectionCard title={t('maintenance.detail.progress')}>
      <Timeline request={request} />
    </SectionCard>
  );
}

export function DescriptionSection({ request, title }: SectionProps & { title: string }) {
  const day = formatDay(request.preferredDate, useCompoundNow());

  return (
    <SectionCard title={title}>
      {request.description ? (
        <AppText isUserText selectable>
          {request.description}
        </AppText>
      ) : (
        <AppText tone="neutral">{t('maintenance.detail.erased')}</AppText>
      )}
      <RecordPhotos photoKeys={request.photoKeys} />
      <Divider />
      <Row gap="sm">
        <Icon name="calendar-outline" size={sizes.smallIcon} />
        <AppText variant="caption" tone="neutral" style={layoutStyles.flexible}>
          {t('maintenance.detail.visit', { day, unit: isolateLtr(request.unitLabel) })}
        </AppText>
      </Row>
    </SectionCard>
  );
}

export function NotesSection({ title, notes }: { title: string; notes: MaintenanceRequest['staffNotes'] }) {
  const now = useCompoundNow();
  if (notes.length === 0) return null;

  return (
    <SectionCard title={title}>
      {notes.map(({ id, text, authorName, at }) => (
        <Column key={id} gap="xxs">
          <AppText isUserText selectable>
            {text}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {joinDetails(authorName && isolateName(authorName), formatDayAndTime(at, now))}
          </AppText>
        </Column>
      ))}
    </SectionCard>
  );
}
