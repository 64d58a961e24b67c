import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { brand, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap="sm" style={[layoutStyles.centered, styles.banner]}>
      <Icon name="cloud-offline" size={sizes.smallIcon} color={brand.navy} />
      <AppText variant="captionStrong" color={brand.navy} style={layoutStyles.shrinkable}>
        {t('common.offlineBanner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: brand.yellow,
  },
});
