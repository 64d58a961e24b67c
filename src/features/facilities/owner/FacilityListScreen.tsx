import { router } from 'expo-router';

import { CardRow } from '@/components/ListRow/ListRow';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useBookingsQuery } from '@/hooks/queries/bookings';
import { useFacilitiesQuery } from '@/hooks/queries/facilities';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime, parseWallTime } from '@/utils/compoundTime';
import { isolateName } from '@/utils/text';

import { FacilityCard } from '../FacilityCard';

function MyBookingsRow() {
  const now = useCompoundNow();
  const nextBooking = useBookingsQuery({ period: 'upcoming' }).data?.find(
    ({ status, endsAt }) => status === 'confirmed' && parseWallTime(endsAt).isAfter(now),
  );
  const subtitle = nextBooking
    ? t('facilities.bookings.next', {
        facility: isolateName(nextBooking.facilityName),
        time: formatDayAndTime(nextBooking.startsAt, now),
      })
    : t('facilities.bookings.summary');

  return (
    <CardRow
      icon="ticket"
      title={t('facilities.bookings.title')}
      subtitle={subtitle}
      onPress={() => router.push('/bookings')}
    />
  );
}

export function FacilityListScreen() {
  return (
    <ListScreen title={t('facilities.title')}>
      <QueryList
        hasOverlap
        query={useFacilitiesQuery()}
        header={
          <>
            <MyBookingsRow />
            <SectionTitle title={t('facilities.chooseFacility')} />
          </>
        }
        empty={{
          icon: 'calendar',
          tone: 'success',
          title: t('facilities.emptyTitle'),
          message: t('facilities.emptyMessage'),
        }}
        renderRow={(facility) => (
          <FacilityCard facility={facility} onPress={() => router.push(`/facilities/${facility.id}`)} />
        )}
      />
    </ListScreen>
  );
}
