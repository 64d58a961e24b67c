import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { t } from '@/i18n';
import { brand, radius, spacing } from '@/theme';

const QUIET_ZONE_MODULES = 4;
/** A payload needs at least QR version 4, which is 33 modules wide. A larger version gets a wider margin. */
const MIN_MODULE_COUNT = 33;

/** Black on white in every theme, because scanners read inverted codes badly. */
export function QrCode({ payload, size }: { payload: string; size: number }) {
  return (
    <View accessible role="img" aria-label={t('gate.qrCode')} style={styles.frame}>
      <QRCode
        value={payload}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULES) / MIN_MODULE_COUNT}
        color={brand.black}
        backgroundColor={brand.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: spacing.xs, borderRadius: radius.tile, backgroundColor: brand.white },
});
