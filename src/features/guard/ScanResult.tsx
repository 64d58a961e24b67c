import type { Direction, Scan } from '@/api/services/scans';
import { Button } from '@/components/Button/Button';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { RowGroup } from '@/components/ListRow/ListRow';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { formatLeaseWindow, formatPermitWindow } from '@/features/gate';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatClock, formatDayAndTime, parseWallTime, type WallTime } from '@/utils/compoundTime';
import { isolateLtr, joinDetails } from '@/utils/text';

import { VerdictLayout } from './VerdictLayout';

function getInsideNotice({ isInside, lastEntryAt }: Scan, now: WallTime): string | undefined {
  if (!isInside || !lastEntryAt) return undefined;
  const isToday = parseWallTime(lastEntryAt).isSame(now, 'day');
  return t('guard.insideSince', { time: isToday ? formatClock(lastEntryAt) : formatDayAndTime(lastEntryAt, now) });
}

function getSubtitle(scan: Scan, now: WallTime): string | undefined {
  if (scan.isInside && scan.canRecordEntry) return t('guard.checkHolder');
  if (scan.isInside && scan.canRecordExit) return t('guard.exitOnly');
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
  const formatValidity = scan.holderKind === 'tenant' ? formatLeaseWindow : formatPermitWindow;
  return (
    <RowGroup>
      <LabelledValue label={t('guard.holder')} value={scan.holderName ?? ''} />
      <LabelledValue label={t('guard.type')} value={type} />
      {scan.holderKind === 'visitor' && <LabelledValue label={t('guard.people')} value={String(scan.partySize)} />}
      <LabelledValue label={t('common.unit')} value={isolateLtr(scan.unitLabel ?? '')} />
      {scan.validFrom && scan.validTo && (
        <LabelledValue label={t('guard.validity')} value={formatValidity(scan.validFrom, scan.validTo, now)} />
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

function ResultButtons({ scan, recordingDirection, onRecord, onClose }: ScanResultProps) {
  const getRecordProps = (direction: Direction) => ({
    isBusy: recordingDirection === direction,
    isDisabled: recordingDirection !== undefined && recordingDirection !== direction,
    onPress: () => onRecord(direction),
  });
  const exitProps = { icon: 'exit', label: t('guard.recordExit'), ...getRecordProps('out') } as const;
  const closeProps = { label: t('guard.scanAnother'), onPress: onClose };

  if (scan.canRecordEntry) {
    return (
      <>
        <Button variant="success" icon="enter" label={t('guard.recordEntry')} {...getRecordProps('in')} />
        <Row gap="sm">
          <Button variant="secondary" {...exitProps} style={layoutStyles.flexible} />
          <RoundButton icon="close" variant="neutral" {...closeProps} />
        </Row>
      </>
    );
  }
  if (scan.canRecordExit) {
    return (
      <>
        <Button {...exitProps} />
        <Button variant="secondary" icon="scan" {...closeProps} />
      </>
    );
  }
  return <Button icon="scan" {...closeProps} />;
}

export function ScanResult(props: ScanResultProps) {
  const { scan, recordingDirection, onClose } = props;
  const now = useCompoundNow();
  // Leaving mid-record would let its answer land on the next visitor's scan.
  const closeResult = () => recordingDirection === undefined && onClose();

  return (
    <VerdictLayout
      verdict={scan.reason ? 'denied' : 'valid'}
      title={scan.reason ? t(`guard.reasons.${scan.reason}`) : t('guard.valid')}
      notice={getInsideNotice(scan, now)}
      subtitle={getSubtitle(scan, now)}
      buttons={<ResultButtons {...props} onClose={closeResult} />}
      onClose={closeResult}
    >
      <HolderDetails scan={scan} />
    </VerdictLayout>
  );
}
