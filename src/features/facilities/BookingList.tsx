import { useState } from 'react';

import type { Booking, BookingFilter } from '@/api/services/bookings';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { IconTile } from '@/components/IconTile/IconTile';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { QueryList, type QueryListProps } from '@/components/QueryList/QueryList';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip/StatusChip';
import { useBookingsQuery, useCancelBookingMutation } from '@/hooks/queries/bookings';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow, useIsNowBetween } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime, formatWindow } from '@/utils/compoundTime';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { KIND_APPEARANCES } from './facilityDisplay';

function getStatusChip({ status, isCancelledByStaff }: Booking, hasEnded: boolean): StatusChipProps {
  if (isCancelledByStaff) return { tone: 'danger', label: t('facilities.bookings.cancelledByStaff') };
  if (status === 'cancelled') return { tone: 'neutral', label: t('facilities.bookings.cancelled') };
  if (hasEnded) return { tone: 'neutral', label: t('facilities.bookings.ended') };
  return { tone: 'success', label: t('facilities.bookings.confirmed') };
}

function BookingCard({ booking, isStaff, onCancel }: { booking: Booking; isStaff: boolean; onCancel(): void }) {
  const now = useCompoundNow();
  const hasEnded = !useIsNowBetween(0, Date.parse(booking.endsAt));
  const isBeforeDeadline = useIsNowBetween(0, Date.parse(booking.cancellableUntil));
  const isUpcoming = booking.status === 'confirmed' && !hasEnded;
  const ownerName = booking.ownerName ?? t('facilities.bookings.formerOwner');

  return (
    <Card>
      <Row>
        {isStaff ? <InitialsAvatar name={ownerName} /> : <IconTile {...KIND_APPEARANCES[booking.facilityKind]} />}
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{isStaff ? ownerName : booking.facilityName}</AppText>
          <AppText>{formatWindow(booking.startsAt, booking.endsAt, now)}</AppText>
          <AppText variant="caption" tone="neutral">
            {joinDetails(t('common.people', { count: booking.guests }), isolateLtr(booking.unitLabel))}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" style={[layoutStyles.wrapping, { justifyContent: 'space-between' }]}>
        <StatusChip {...getStatusChip(booking, hasEnded)} />
        {isUpcoming && (isStaff || isBeforeDeadline) && (
          <Button isCompact variant="dangerOutline" label={t('facilities.bookings.cancel')} onPress={onCancel} />
        )}
        {isUpcoming && !isStaff && !isBeforeDeadline && (
          <AppText variant="caption" tone="neutral">
            {t('facilities.bookings.tooLateToCancel')}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

interface BookingListProps extends Pick<QueryListProps<Booking>, 'empty' | 'header' | 'hasOverlap'> {
  filter: BookingFilter;
}

export function BookingList({ filter, ...listProps }: BookingListProps) {
  const now = useCompoundNow();
  const isStaff = useAccount().role === 'staff';
  const query = useBookingsQuery(filter);
  const cancellation = useCancelBookingMutation();
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();

  return (
    <>
      <QueryList
        {...listProps}
        query={query}
        renderRow={(booking) => (
          <BookingCard booking={booking} isStaff={isStaff} onCancel={() => setBookingToCancel(booking)} />
        )}
      />
      {bookingToCancel && (
        <ConfirmedAction
          icon="calendar-clear"
          title={t('facilities.bookings.cancelTitle')}
          message={t(isStaff ? 'facilities.bookings.staffCancelMessage' : 'facilities.bookings.cancelMessage', {
            facility: isolateName(bookingToCancel.facilityName),
            time: formatDayAndTime(bookingToCancel.startsAt, now),
          })}
          confirmLabel={t('facilities.bookings.cancel')}
          cancelLabel={t('facilities.bookings.keep')}
          successMessage={t('facilities.bookings.cancelledToast')}
          onConfirm={() => cancellation.mutateAsync(bookingToCancel.id)}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </>
  );
}
