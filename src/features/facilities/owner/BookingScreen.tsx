import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import type { Booking } from '@/api/services/bookings';
import type { Facility, Slot } from '@/api/services/facilities';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { StepperField } from '@/components/Form/StepperField';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useCreateBookingMutation } from '@/hooks/queries/bookings';
import { useFacilityQuery, useSlotsQuery } from '@/hooks/queries/facilities';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { DATE_FORMAT, parseWallTime } from '@/utils/compoundTime';

import { DayPicker } from '../DayPicker';
import { isClosedOn } from '../facilityDisplay';
import { SlotGrid, SlotTile } from '../SlotGrid';

import { BookingConfirmation, CancellationNote } from './BookingConfirmation';

const bookingSchema = z.object({ date: z.string(), slotStart: z.string(), guests: z.number() });

interface SlotChoicesProps {
  slots: Slot[];
  isClosed: boolean;
  selectedSlot?: Slot;
  onSelect(slot: Slot): void;
}

function SlotChoices({ slots, isClosed, selectedSlot, onSelect }: SlotChoicesProps) {
  if (isClosed || slots.length === 0) {
    const state = isClosed ? 'closedDay' : 'noSlots';
    return (
      <Card>
        <EmptyState
          icon={isClosed ? 'lock-closed' : 'moon'}
          tone="warning"
          title={t(`facilities.${state}`)}
          message={t('facilities.chooseAnotherDay')}
        />
      </Card>
    );
  }
  return (
    <SlotGrid role="radiogroup" label={t('facilities.chooseTime')}>
      {slots.map((slot) => (
        <SlotTile
          key={slot.slotStart}
          slot={slot}
          caption={
            slot.availability === 'open'
              ? t('facilities.placesLeft', { count: slot.freeCapacity })
              : t(`facilities.availability.${slot.availability}`)
          }
          isSelected={slot === selectedSlot}
          isDisabled={slot.availability !== 'open'}
          onPress={() => onSelect(slot)}
        />
      ))}
    </SlotGrid>
  );
}

function BookingForm({ facility, unitId }: { facility: Facility; unitId: string }) {
  const now = useCompoundNow();
  const hasSeveralUnits = useAccount().units.length > 1;
  const creation = useCreateBookingMutation();
  const [newBooking, setNewBooking] = useState<Booking>();
  const form = useSubmitForm({
    schema: bookingSchema,
    defaultValues: { date: now.format(DATE_FORMAT), slotStart: '', guests: 1 },
    async onSubmit({ body, idempotencyKey }) {
      // The number pad on iOS has no key that closes it.
      Keyboard.dismiss();
      setNewBooking(await creation.mutateAsync({ body: { ...body, facilityId: facility.id, unitId }, idempotencyKey }));
    },
  });
  const [date, slotStart, guests] = useWatch({ control: form.control, name: ['date', 'slotStart', 'guests'] });
  const query = useSlotsQuery(facility.id, { date, unitId });
  const day = query.data;
  const slots = day?.results.filter((slot) => parseWallTime(slot.startsAt).isAfter(now));
  const selectedSlot = slots?.find((slot) => slot.slotStart === slotStart && slot.availability === 'open');
  const isClosed = isClosedOn(facility, date);
  const isAtLimit = day !== undefined && day.weeklyBookingCount >= day.weeklyBookingLimit;

  function chooseSlot(choice: { date: string; slotStart: string }) {
    form.clearErrors();
    form.setValue('date', choice.date);
    form.setValue('slotStart', choice.slotStart);
  }

  function closeConfirmation() {
    setNewBooking(undefined);
    chooseSlot({ date, slotStart: '' });
  }

  const submitLabel = selectedSlot
    ? t('facilities.book', { day: parseWallTime(selectedSlot.startsAt).format('ddd'), time: slotStart, guests })
    : t('facilities.chooseTime');
  const footer = (
    <>
      {!isClosed && slots?.length !== 0 && (
        <StepperField
          control={form.control}
          name="guests"
          label={t('facilities.guests')}
          hint={t('facilities.guestsHint')}
          min={1}
          max={facility.capacityPerSlot}
          isTypeable
        />
      )}
      {isAtLimit && <Note icon="alert-circle" tone="warning" text={t('errors.weekly_limit_exceeded')} />}
      <SubmitButton form={form} label={submitLabel} isDisabled={!selectedSlot || isAtLimit} />
    </>
  );
  return (
    <Screen title={facility.name} trailing={hasSeveralUnits && <UnitPill />} footer={footer} onRefresh={query.refetch}>
      <DayPicker
        facility={facility}
        value={date}
        onChange={(newDate) => chooseSlot({ date: newDate, slotStart: '' })}
      />
      <Row gap="xs" style={[layoutStyles.wrapping, { justifyContent: 'space-between' }]}>
        <AppText variant="section" role="heading">
          {t('facilities.chooseTime')}
        </AppText>
        {day && (
          <AppText variant="caption" tone={isAtLimit ? 'warning' : 'neutral'}>
            {t('facilities.weeklyUse', { used: day.weeklyBookingCount, limit: day.weeklyBookingLimit })}
          </AppText>
        )}
      </Row>
      {slots ? (
        <SlotChoices
          slots={slots}
          isClosed={isClosed}
          selectedSlot={selectedSlot}
          onSelect={(slot) => chooseSlot({ date, slotStart: slot.slotStart })}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {selectedSlot && <CancellationNote cancellableUntil={selectedSlot.cancellableUntil} />}
      {newBooking && <BookingConfirmation booking={newBooking} onClose={closeConfirmation} />}
    </Screen>
  );
}

export function BookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('facilities.title')} query={useFacilityQuery(id)}>
      {(facility) => (
        <UnitRequired title={facility.name}>
          {(unit) => <BookingForm facility={facility} unitId={unit.id} />}
        </UnitRequired>
      )}
    </RecordLoader>
  );
}
