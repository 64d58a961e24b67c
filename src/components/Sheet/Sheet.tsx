import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { radius, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';

import { Overlay } from './Overlay';

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { palette } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          { marginTop: top + spacing.xl, backgroundColor: palette.card, borderColor: palette.divider },
        ]}
      >
        <Row style={styles.header}>
          <AppText variant="section" role="heading" style={layoutStyles.flexible}>
            {title}
          </AppText>
          <RoundButton icon="close" variant="neutral" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopWidth: 1, borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
