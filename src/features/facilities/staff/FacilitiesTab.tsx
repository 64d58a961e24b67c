import { router } from 'expo-router';

import { Button } from '@/components/Button/Button';
import { QueryList } from '@/components/QueryList/QueryList';
import { ScreenFooter } from '@/components/Screen/ScreenFooter';
import { useFacilitiesQuery } from '@/hooks/queries/facilities';
import { t } from '@/i18n';

import { FacilityCard } from '../FacilityCard';

export function FacilitiesTab() {
  return (
    <>
      <QueryList
        query={useFacilitiesQuery()}
        empty={{
          icon: 'calendar',
          tone: 'success',
          title: t('facilities.emptyTitle'),
          message: t('facilities.staff.emptyMessage'),
        }}
        renderRow={(facility) => (
          <FacilityCard facility={facility} onPress={() => router.push(`/staff/facilities/${facility.id}`)} />
        )}
      />
      <ScreenFooter>
        <Button icon="add" label={t('facilities.staff.add')} onPress={() => router.push('/staff/facilities/new')} />
      </ScreenFooter>
    </>
  );
}
