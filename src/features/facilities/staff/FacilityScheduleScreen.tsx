import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Facility } from '@/api/services/facilities';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useFacilityQuery, useSlotsQuery } from '@/hooks/queries/facilities';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { DATE_FORMAT } from '@/utils/compoundTime';

import { DayPicker } from '../DayPicker';
import { SlotGrid, SlotTile } from '../SlotGrid';

import { FacilityControls } from './FacilityControls';

function FacilitySchedule({ facility }: { facility: Facility }) {
  const now = useCompoundNow();
  const [date, setDate] = useState(now.format(DATE_FORMAT));
  const query = useSlotsQuery(facility.id, { date });
  const inactiveChip = !facility.active && <StatusChip tone="neutral" label={t('facilities.inactive')} />;

  return (
    <Screen title={facility.name} trailing={inactiveChip} onRefresh={query.refetch}>
      <DayPicker facility={facility} value={date} onChange={setDate} />
      <SectionTitle title={t('facilities.staff.bookings')} />
      {query.data ? (
        <SlotGrid role="group" label={t('facilities.staff.bookings')}>
          {query.data.results.map((slot) => (
            <SlotTile
              key={slot.slotStart}
              slot={slot}
              caption={
                slot.availability === 'closed'
                  ? t('facilities.availability.closed')
                  : t('facilities.staff.booked', { booked: slot.bookedGuests, capacity: facility.capacityPerSlot })
              }
              onPress={() =>
                router.push({
                  pathname: '/staff/facilities/[id]/bookings',
                  params: { id: facility.id, date, slotStart: slot.slotStart },
                })
              }
            />
          ))}
        </SlotGrid>
      ) : (
        <QueryFallback query={query} />
      )}
      <SectionTitle title={t('facilities.staff.manage')} />
      <FacilityControls facility={facility} date={date} />
    </Screen>
  );
}

export function FacilityScheduleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('facilities.title')} query={useFacilityQuery(id)}>
      {(facility) => <FacilitySchedule facility={facility} />}
    </RecordLoader>
  );
}
