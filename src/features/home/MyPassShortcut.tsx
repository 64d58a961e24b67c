import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Icon } from '@/components/Icon/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { t } from '@/i18n';
import { brand, radius, shadows, sizes, spacing } from '@/theme';

export function MyPassShortcut() {
  return (
    <Row gap="xs" style={styles.card}>
      <TouchableRipple borderless role="button" onPress={() => router.push('/my-pass')} style={styles.passButton}>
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
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: spacing.lg, borderRadius: radius.card, backgroundColor: brand.blue, boxShadow: shadows.raised },
  passButton: { flex: 1, paddingStart: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
    backgroundColor: brand.overlay,
  },
});
