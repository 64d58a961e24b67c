import type { Direction, Scan } from '@/api/services/scans';
import { Button } from '@/components/Button/Button';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { RowGroup } from '@/components/ListRow/ListRow';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime, formatWindow, type WallTime } from '@/utils/compoundTime';
import { isolateLtr, joinDetails } from '@/utils/text';

import { VerdictLayout } from './VerdictLayout';

function getSubtitle(scan: Scan, now: WallTime): string | undefined {
  if (scan.reason === 'already_used' && scan.lastEntryAt) {
    return t('gate.permits.entered', { time: formatDayAndTime(scan.lastEntryAt, now) });
  }
  if (scan.reason === 'expired' && scan.holderKind === 'owner') return t('guard.refreshOwnerCode');
  if (scan.reason) return t(`errors.${scan.reason}`);
  if (scan.holderKind === 'visitor')
    return t(scan.multiEntry ? 'gate.permits.multipleEntry' : 'gate.permits.singleEntry');
  return scan.holderKind ? t(`guard.kinds.${scan.holderKind}`) : undefined;
}

function HolderDetails({ scan }: { scan: Scan }) {
  const now = useCompoundNow();
  if (!scan.holderKind) return null;

  const type = joinDetails(t(`guard.kinds.${scan.holderKind}`), scan.relation && t(`gate.relations.${scan.relation}`));
  return (
    <RowGroup>
      <LabelledValue label={t('guard.holder')} value={scan.holderName ?? ''} />
      <LabelledValue label={t('guard.type')} value={type} />
      {scan.holderKind === 'visitor' && <LabelledValue label={t('guard.people')} value={String(scan.partySize)} />}
      <LabelledValue label={t('common.unit')} value={isolateLtr(scan.unitLabel ?? '')} />
      {scan.validFrom && scan.validTo && (
        <LabelledValue label={t('guard.validity')} value={formatWindow(scan.validFrom, scan.validTo, now)} />
      )}
    </RowGroup>
  );
}

interface ScanResultProps {
  scan: Scan;
  recordingDirection?: Direction;
  onRecord(direction: Direction): void;
  onClose(): void;
}

export function ScanResult({ scan, recordingDirection, onRecord, onClose }: ScanResultProps) {
  const now = useCompoundNow();
  const getRecordProps = (direction: Direction) => ({
    isBusy: recordingDirection === direction,
    isDisabled: recordingDirection !== undefined && recordingDirection !== direction,
    onPress: () => onRecord(direction),
  });
  // Leaving mid-record would let its answer land on the next visitor's scan.
  const closeResult = () => recordingDirection === undefined && onClose();

  const buttons = (
    <>
      {scan.canRecordEntry ? (
        <Button variant="success" icon="enter" label={t('guard.recordEntry')} {...getRecordProps('in')} />
      ) : (
        <Button icon="scan" label={t('guard.scanAnother')} onPress={closeResult} />
      )}
      {scan.canRecordExit && (
        <Row gap="sm">
          <Button
            variant="secondary"
            icon="exit"
            label={t('guard.recordExit')}
            {...getRecordProps('out')}
            style={layoutStyles.flexible}
          />
          {scan.canRecordEntry && (
            <RoundButton icon="close" variant="neutral" label={t('guard.scanAnother')} onPress={closeResult} />
          )}
        </Row>
      )}
    </>
  );
  return (
    <VerdictLayout
      verdict={scan.reason ? 'denied' : 'valid'}
      title={scan.reason ? t(`guard.reasons.${scan.reason}`) : t('guard.valid')}
      subtitle={getSubtitle(scan, now)}
      buttons={buttons}
      onClose={closeResult}
    >
      <HolderDetails scan={scan} />
    </VerdictLayout>
  );
}
