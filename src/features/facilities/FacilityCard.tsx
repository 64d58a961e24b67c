import type { Facility } from '@/api/services/facilities';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, Row } from '@/components/Layout/Layout';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { sizes } from '@/theme';

import { formatClosureDates, formatSlotLength, KIND_APPEARANCES } from './facilityDisplay';

function getNotice({ active, closures: [nextClosure] }: Facility): StatusChipProps | undefined {
  if (!active) return { tone: 'neutral', label: t('facilities.inactive') };
  return (
    nextClosure && { tone: 'warning', label: t('facilities.closedOn', { dates: formatClosureDates(nextClosure) }) }
  );
}

export function FacilityCard({ facility, onPress }: { facility: Facility; onPress(): void }) {
  const notice = getNotice(facility);

  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile {...KIND_APPEARANCES[facility.kind]} size={sizes.control} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{facility.name}</AppText>
          <AppText>{t('common.time.window', { start: facility.openTime, end: facility.closeTime })}</AppText>
          <AppText variant="caption" tone="neutral">
            {t('facilities.slotSummary', {
              length: formatSlotLength(facility.slotMinutes),
              people: t('common.people', { count: facility.capacityPerSlot }),
            })}
          </AppText>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      {notice && (
        <Row>
          <StatusChip {...notice} />
        </Row>
      )}
    </Card>
  );
}
