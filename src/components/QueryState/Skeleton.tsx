import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { radius, sizes, spacing, useAppTheme } from '@/theme';

import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';

export type SkeletonShape = 'rows' | 'detail' | 'photos';

const ROW_COUNTS = { rows: 4, detail: 2, photos: 2 };

export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const fill = { backgroundColor: useAppTheme().palette.field };

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {shape === 'detail' && (
        <Card>
          <View style={[styles.title, fill]} />
          <View style={[styles.block, fill]} />
        </Card>
      )}
      {Array.from({ length: ROW_COUNTS[shape] }, (_, index) => (
        <Card key={index}>
          {shape === 'photos' && <View style={[styles.block, fill]} />}
          <Row>
            {shape !== 'photos' && <View style={[styles.tile, fill]} />}
            <Column gap="sm" isFlexible>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tile },
  block: { height: sizes.stateIcon, borderRadius: radius.tile },
  title: { width: '55%', height: spacing.lg, borderRadius: radius.pill },
  subtitle: { width: '80%', height: spacing.md, borderRadius: radius.pill },
});
