import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { brand, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';
import { Overlay } from '../Sheet/Overlay';

interface FullScreenPhotoLayoutProps {
  title: string;
  controls: ReactNode;
  onClose(): void;
}

/** The black full-screen frame of the viewer and the camera. */
export function FullScreenPhotoLayout({
  title,
  controls,
  onClose,
  children,
}: PropsWithChildren<FullScreenPhotoLayoutProps>) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <AppText variant="row" role="heading" aria-live="polite" color={brand.white} style={layoutStyles.flexible}>
            {title}
          </AppText>
          <RoundButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={styles.content}>{children}</View>
        <Row gap="xxl" style={[styles.bar, layoutStyles.centered]}>
          {controls}
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: brand.black },
  bar: { padding: spacing.lg },
  content: { flex: 1, overflow: 'hidden' },
});
