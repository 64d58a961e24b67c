import { router } from 'expo-router';
import { useState } from 'react';

import type { Feedback } from '@/api/services/feedback';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { QueryList } from '@/components/QueryList/QueryList';
import { SearchField } from '@/components/SearchField/SearchField';
import { useFeedbackListQuery } from '@/hooks/queries/feedback';
import { t } from '@/i18n';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { FeedbackCard } from './FeedbackCard';

const STATUSES = ['open', 'answered', 'closed'] as const;

export function FeedbackQueue() {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Feedback['status']>('open');
  const options = STATUSES.map((value) => ({ value, label: t(`feedback.statuses.${value}`) }));

  return (
    <QueryList
      query={useFeedbackListQuery({ status, search })}
      header={
        <>
          <SearchField placeholder={t('feedback.staff.search')} onSearch={setSearch} />
          <FilterChips
            accessibilityLabel={t('feedback.staff.filter')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      isFiltered={search !== '' || status !== 'open'}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('feedback.staff.emptyTitle'),
        message: t('feedback.staff.emptyMessage'),
      }}
      renderRow={(feedback) => (
        <FeedbackCard
          feedback={feedback}
          author={joinDetails(...feedback.unitLabels.slice(0, 1).map(isolateLtr), isolateName(feedback.ownerName))}
          onPress={() => router.push(`/staff/feedback/${feedback.id}`)}
        />
      )}
    />
  );
}
