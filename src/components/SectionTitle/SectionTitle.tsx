import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', marginTop: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
