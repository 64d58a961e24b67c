import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Icon } from '@/components/Icon/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { brand, radius, shadows, sizes, spacing } from '@/theme';

export function MyPassShortcut() {
  const isStacked = useHasLargeText();

  return (
    <View style={[styles.card, !isStacked && styles.inlineCard]}>
      <TouchableRipple
        borderless
        role="button"
        onPress={() => router.push('/my-pass')}
        style={[styles.passButton, !isStacked && styles.inlinePassButton]}
      >
        <Row>
          <View style={[layoutStyles.centered, styles.tile]}>
            <Icon name="qr-code" color={brand.white} />
          </View>
          <Column gap="xxs" isFlexible>
            <AppText variant="row" color={brand.white}>
              {t('gate.myPass.title')}
            </AppText>
            <AppText variant="caption" color={brand.white}>
              {t('home.myPassHint')}
            </AppText>
          </Column>
        </Row>
      </TouchableRipple>
      <Button
        variant="onBand"
        isCompact
        icon="person-add"
        label={t('home.invite')}
        onPress={() => router.push('/permits/new')}
        style={isStacked && styles.stackedInvite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: brand.blue, boxShadow: shadows.raised },
  inlineCard: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
  passButton: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  inlinePassButton: { flex: 1, paddingEnd: spacing.xs },
  stackedInvite: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
    backgroundColor: brand.overlay,
  },
});
