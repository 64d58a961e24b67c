import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { IconTile } from '@/components/IconTile/IconTile';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

/** `name` is also the tile's path. */
const TILES = [
  { name: 'maintenance', icon: 'construct', tone: 'primary' },
  { name: 'facilities', icon: 'calendar', tone: 'success' },
  { name: 'rentals', icon: 'key', tone: 'violet' },
  { name: 'feedback', icon: 'chatbubbles', tone: 'warning' },
  { name: 'emergency', icon: 'call', tone: 'danger' },
  { name: 'map', icon: 'map', tone: 'primary' },
] as const;
/** Below this width, at the phone's text size, three labels do not fit side by side. */
const THREE_COLUMN_WIDTH = 350;

export function ServiceTiles() {
  const { width, fontScale } = useWindowDimensions();
  const isList = useHasLargeText();
  const gridBasis = width / fontScale >= THREE_COLUMN_WIDTH ? '30%' : '45%';

  return (
    <Row style={[layoutStyles.wrapping, styles.grid]}>
      {TILES.map(({ name, icon, tone }) => (
        <Card
          key={name}
          onPress={() => router.push(`/${name}`)}
          style={{ flexBasis: isList ? '100%' : gridBasis, flexGrow: 1 }}
          contentStyle={isList ? styles.listTile : styles.tile}
        >
          <IconTile icon={icon} tone={tone} size={sizes.control} isAlwaysShown />
          <AppText variant="label" isCentered={!isList} style={layoutStyles.shrinkable}>
            {t(`home.tiles.${name}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  listTile: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  tile: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
