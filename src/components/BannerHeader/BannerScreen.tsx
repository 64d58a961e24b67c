import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { brand, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Column } from '../Layout/Layout';

import { BannerHeader } from './BannerHeader';
import { StatusBarBackdrop } from './StatusBarBackdrop';

const BANNER_HEIGHT_SHARE = 0.35;
const MIN_BANNER_HEIGHT = 240;

/** The app's name on the skyline, above a centred title and `children`. */
export function BannerScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const { palette } = useAppTheme();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <KeyboardAwareScrollView
        bounces={false}
        // Keeps the button below the field visible too.
        bottomOffset={sizes.control * 2}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: palette.card }}
      >
        <BannerHeader minHeight={Math.max(MIN_BANNER_HEIGHT, height * BANNER_HEIGHT_SHARE)}>
          <Column gap="xxs" style={styles.brand}>
            <AppText variant="display" color={brand.white} isCentered allowFontScaling={false}>
              {t('common.appName')}
            </AppText>
            <AppText variant="input" color={brand.white} isCentered allowFontScaling={false}>
              {t('common.tagline')}
            </AppText>
          </Column>
        </BannerHeader>
        <Column gap="lg" style={[styles.content, { paddingBottom: bottom + spacing.xl }]}>
          <AppText variant="title" role="heading" isCentered style={styles.title}>
            {title}
          </AppText>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      <StatusBarBackdrop />
    </>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.xl },
  content: { padding: spacing.xl },
  title: { marginBottom: -spacing.md },
});
