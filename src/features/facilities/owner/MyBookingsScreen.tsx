import { router } from 'expo-router';
import { useState } from 'react';

import { FilterChips } from '@/components/FilterChips/FilterChips';
import { ListScreen } from '@/components/Screen/ListScreen';
import { t } from '@/i18n';

import { BookingList } from '../BookingList';

const PERIODS = ['upcoming', 'past'] as const;

export function MyBookingsScreen() {
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const options = PERIODS.map((value) => ({ value, label: t(`facilities.bookings.${value}.label`) }));

  return (
    <ListScreen title={t('facilities.bookings.title')}>
      <BookingList
        filter={{ period }}
        header={<FilterChips options={options} value={period} onChange={setPeriod} />}
        empty={{
          icon: 'ticket',
          title: t(`facilities.bookings.${period}.emptyTitle`),
          message: t(`facilities.bookings.${period}.emptyMessage`),
          action: { label: t('facilities.chooseFacility'), onPress: () => router.dismissTo('/facilities') },
        }}
      />
    </ListScreen>
  );
}
