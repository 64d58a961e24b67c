import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';

export interface ExplanationRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** A row of a RowGroup whose text, unlike a ListRow's, is never cut short. */
export function ExplanationRow({ icon, tone, title, detail }: ExplanationRowProps) {
  return (
    <Row accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="xxs" isFlexible>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
