import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row style={styles.row}>
      <AppText variant="section" role="heading" style={layoutStyles.flexible}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
