import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Row } from '@/components/Layout/Layout';
import { t } from '@/i18n';
import { radius, sizes, spacing, useAppTheme } from '@/theme';

const TABS = ['browse', 'mine'] as const;

export type RentalTab = (typeof TABS)[number];

export function RentalTabs({ value, onChange }: { value: RentalTab; onChange(tab: RentalTab): void }) {
  const { tint } = useAppTheme().palette.tones.primary;

  return (
    <Card isFlush>
      <Row role="tablist" gap="xs" style={styles.tabs}>
        {TABS.map((tab) => (
          <TouchableRipple
            key={tab}
            borderless
            role="tab"
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            style={[styles.tab, tab === value && { backgroundColor: tint }]}
          >
            <AppText variant="label" tone={tab === value ? 'primary' : 'neutral'} isCentered>
              {t(`rentals.tabs.${tab}`)}
            </AppText>
          </TouchableRipple>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.xs },
  tab: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radius.tile },
});
