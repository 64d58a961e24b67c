import { useLocalSearchParams } from 'expo-router';

import { ListScreen } from '@/components/Screen/ListScreen';
import { t } from '@/i18n';
import { formatWeekday } from '@/utils/compoundTime';

import { BookingList } from '../BookingList';

export function SlotBookingsScreen() {
  const { id, date, slotStart } = useLocalSearchParams<{ id: string; date: string; slotStart: string }>();

  return (
    <ListScreen title={t('common.time.dayAndTime', { day: formatWeekday(date), time: slotStart })}>
      <BookingList
        hasOverlap
        filter={{ facilityId: id, date, slotStart, status: 'confirmed' }}
        empty={{
          icon: 'ticket',
          title: t('facilities.staff.noBookingsTitle'),
          message: t('facilities.staff.noBookingsMessage'),
        }}
      />
    </ListScreen>
  );
}
