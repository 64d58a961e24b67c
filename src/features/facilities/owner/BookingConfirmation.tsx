import { router } from 'expo-router';

import type { Booking } from '@/api/services/bookings';
import { Button } from '@/components/Button/Button';
import { IconTile } from '@/components/IconTile/IconTile';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import { RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { Sheet } from '@/components/Sheet/Sheet';
import { useCompoundNow, useIsNowBetween } from '@/hooks/useClock';
import { t } from '@/i18n';
import { sizes } from '@/theme';
import { formatDayAndTime, formatWindow } from '@/utils/compoundTime';

export function CancellationNote({ cancellableUntil }: { cancellableUntil: string }) {
  const time = formatDayAndTime(cancellableUntil, useCompoundNow());
  const isCancellable = useIsNowBetween(0, Date.parse(cancellableUntil));

  if (isCancellable) return <Note text={t('facilities.cancelUntil', { time })} />;
  return <Note tone="warning" text={t('facilities.notCancellable')} />;
}

export function BookingConfirmation({ booking, onClose }: { booking: Booking; onClose(): void }) {
  const now = useCompoundNow();

  function openBookings() {
    onClose();
    router.replace('/bookings');
  }

  return (
    <Sheet title={t('facilities.confirmation.title')} onClose={onClose}>
      <Column style={layoutStyles.centered}>
        <IconTile icon="checkmark" tone="success" size={sizes.dialogIcon} isRound />
      </Column>
      <RowGroup>
        <LabelledValue label={t('facilities.confirmation.facility')} value={booking.facilityName} />
        <LabelledValue
          label={t('facilities.confirmation.time')}
          value={formatWindow(booking.startsAt, booking.endsAt, now)}
        />
        <LabelledValue label={t('facilities.guests')} value={t('common.people', { count: booking.guests })} />
      </RowGroup>
      <CancellationNote cancellableUntil={booking.cancellableUntil} />
      <Button label={t('facilities.bookings.title')} onPress={openBookings} />
    </Sheet>
  );
}
