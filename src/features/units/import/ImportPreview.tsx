import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/api/services/units';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card/Card';
import { ExplanationRow } from '@/components/ExplanationRow/ExplanationRow';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { Column } from '@/components/Layout/Layout';
import { CardRow, ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { BandExtension } from '@/components/Screen/TitleBar';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatPhone, isolateLtr, isolateName, joinDetails } from '@/utils/text';

type PreviewItem =
  { kind: 'bad'; badRow: Schemas['BadRow'] } | { kind: 'new' | 'updated'; unit: Schemas['ImportedUnit'] };

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function isImportable({ badRows, newUnits, updatedUnits }: ImportReport): boolean {
  return badRows.length === 0 && newUnits.length + updatedUnits.length > 0;
}

/** What needs attention comes first. */
function listItems({ badRows, updatedUnits, newUnits }: ImportReport): PreviewItem[] {
  return [
    ...badRows.map((badRow) => ({ kind: 'bad', badRow }) as const),
    ...updatedUnits.map((unit) => ({ kind: 'updated', unit }) as const),
    ...newUnits.map((unit) => ({ kind: 'new', unit }) as const),
  ];
}

function getVerdict(report: ImportReport) {
  if (report.badRows.length > 0) return { tone: 'danger', subtitle: t('administration.import.fixRows') } as const;
  if (isImportable(report)) return { tone: 'success', subtitle: t('administration.import.ready') } as const;
  return { tone: 'neutral', subtitle: t('administration.import.upToDate') } as const;
}

function ImportSummary({ fileName, report }: ImportPreviewProps) {
  const counts = [
    ['bad', report.badRows.length],
    ['new', report.newUnits.length],
    ['updated', report.updatedUnits.length],
    ['unchanged', report.unchangedCount],
  ] as const;
  const ignoredNames = report.ignoredColumns.map(isolateName).join(t('common.listSeparator'));

  return (
    <Column>
      <BandExtension />
      <RowGroup>
        <ListRow icon="document-text" title={isolateName(fileName)} {...getVerdict(report)} />
        {counts
          .filter(([kind, count]) => count > 0 || kind === 'new')
          .map(([kind, count]) => (
            <LabelledValue key={kind} label={t(`administration.import.counts.${kind}`)} value={formatCount(count)} />
          ))}
      </RowGroup>
      {ignoredNames !== '' && (
        <Note
          icon="information-circle"
          tone="warning"
          text={t('administration.import.ignoredColumns', { names: ignoredNames })}
        />
      )}
    </Column>
  );
}

function BadRowCard({ badRow }: { badRow: Schemas['BadRow'] }) {
  const { rowNumber, column, cause, value } = badRow;

  return (
    <Card isFlush>
      <ExplanationRow
        icon="alert-circle"
        tone="danger"
        title={joinDetails(
          t('administration.import.row', { number: rowNumber }),
          t(`administration.import.columns.${column}`),
        )}
        detail={t(`administration.import.causes.${cause}`, { value: isolateName(value) })}
      />
    </Card>
  );
}

function PreviewRow({ item }: { item: PreviewItem }) {
  if (item.kind === 'bad') return <BadRowCard badRow={item.badRow} />;
  const { label, contactName, contactPhone } = item.unit;
  const tone = item.kind === 'new' ? 'success' : 'warning';

  return (
    <CardRow
      icon="home"
      tone={tone}
      title={isolateLtr(label)}
      subtitle={[contactName, contactPhone && formatPhone(contactPhone)].filter(Boolean).join('\n')}
      chip={<StatusChip tone={tone} label={t(`administration.import.${item.kind}Chip`)} />}
    />
  );
}

interface ImportPreviewProps {
  fileName: string;
  report: ImportReport;
}

export function ImportPreview({ fileName, report }: ImportPreviewProps) {
  return (
    <FlashList
      data={listItems(report)}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PreviewRow item={item} />
        </View>
      )}
      ListHeaderComponent={<ImportSummary fileName={fileName} report={report} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  row: { paddingTop: spacing.md },
});
