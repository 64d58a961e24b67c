import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';

/** A label and its value, for a RowGroup. A long value moves to a line of its own. */
export function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="xs" style={styles.row}>
      <AppText tone="neutral">{label}</AppText>
      <AppText variant="row" style={layoutStyles.shrinkable}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
