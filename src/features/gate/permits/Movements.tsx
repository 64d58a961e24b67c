import { Button } from '@/components/Button/Button';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useMovementsQuery } from '@/hooks/queries/passes';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';

export function Movements({ passId }: { passId: string }) {
  const now = useCompoundNow();
  const { data: movements, hasNextPage, isFetchingNextPage, fetchNextPage } = useMovementsQuery(passId);
  if (!movements?.length) return null;

  return (
    <>
      <SectionTitle title={t('gate.permits.movements')} />
      <RowGroup>
        {movements.map(({ id, direction, at }) => (
          <ListRow
            key={id}
            icon={direction === 'in' ? 'enter' : 'exit'}
            tone={direction === 'in' ? 'success' : 'neutral'}
            title={t(direction === 'in' ? 'gate.permits.directions.in' : 'gate.permits.directions.out')}
            subtitle={formatDayAndTime(at, now)}
          />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button
          variant="text"
          isCompact
          label={t('gate.permits.showEarlier')}
          isBusy={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}
