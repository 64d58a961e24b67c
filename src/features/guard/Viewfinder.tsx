import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import type { PermissionState } from '@/services/scanner';
import { brand, radius, spacing } from '@/theme';

const FRAME_SIZE = 190;
const FRAME_CORNERS = 'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

/** Read again on returning to the app, because the guard may have been to Settings. */
function useCameraPermission() {
  const { scanner } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    if (isAppActive) void scanner.getPermission().then(setPermission);
  }, [scanner, isAppActive]);

  return { permission, requestPermission: () => scanner.requestPermission().then(setPermission) };
}

export function Viewfinder({ isChecking, onCode }: { isChecking: boolean; onCode(payload: string): void }) {
  const { scanner, links } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission === 'askable' || permission === 'blocked') {
    const action =
      permission === 'askable'
        ? { label: t('guard.allowCamera'), onPress: requestPermission }
        : { label: t('common.openSettings'), onPress: links.openSettings };
    return (
      <ScrollView>
        <Card>
          <EmptyState
            icon="camera"
            tone="warning"
            title={t('guard.cameraTitle')}
            message={t('guard.cameraMessage')}
            action={action}
          />
        </Card>
      </ScrollView>
    );
  }
  return (
    <View style={styles.camera}>
      {permission === 'granted' && isFocused && <scanner.View isTorchOn={isTorchOn} onCode={onCode} />}
      <Column gap="lg" style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.guide]}>
        <View style={layoutStyles.centered}>
          <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
            <Path d={FRAME_CORNERS} fill="none" stroke={brand.yellow} strokeWidth={2.5} strokeLinecap="round" />
          </Svg>
          {isChecking && (
            <ActivityIndicator
              size="large"
              color={brand.white}
              aria-label={t('guard.checking')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <AppText variant="label" color={brand.white} isCentered style={styles.hint}>
          {t(isChecking ? 'guard.checking' : 'guard.scanHint')}
        </AppText>
      </Column>
      <View style={styles.torch}>
        <RoundButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'yellow' : 'onBand'}
          label={t(isTorchOn ? 'guard.torchOff' : 'guard.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: brand.black },
  guide: { padding: spacing.lg, pointerEvents: 'none' },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: brand.backdrop,
  },
  torch: { position: 'absolute', top: spacing.lg, end: spacing.lg },
});
