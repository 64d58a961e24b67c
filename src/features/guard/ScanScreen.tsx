import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { ListScreen } from '@/components/Screen/ListScreen';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { CannotVerify } from './CannotVerify';
import { ScanResult } from './ScanResult';
import { TypedIdSheet } from './TypedIdSheet';
import { useScanFlow } from './useScanFlow';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { state, checkPass, checkCameraCode, recordScan, returnToCamera } = useScanFlow();
  const [isTyping, setIsTyping] = useState(false);
  const isChecking = state.step === 'checking';

  return (
    <ListScreen title={t('guard.scanTitle')} hasBackButton={false}>
      <Column gap="sm" isFlexible style={styles.content}>
        <Viewfinder isChecking={isChecking} onCode={(payload) => !isTyping && checkCameraCode(payload)} />
        <Button
          variant="secondary"
          icon="keypad"
          label={t('guard.typeId')}
          isBusy={isChecking}
          onPress={() => setIsTyping(true)}
        />
        <Row gap="sm">
          <Button
            variant="text"
            isCompact
            label={t('guard.manual.title')}
            onPress={() => router.push('/guard/manual-entry')}
            style={layoutStyles.flexible}
          />
          <Button
            variant="text"
            isCompact
            label={t('guard.manualExit.title')}
            onPress={() => router.push('/guard/manual-exit')}
            style={layoutStyles.flexible}
          />
        </Row>
      </Column>
      {isTyping && <TypedIdSheet onCheck={(passId) => checkPass({ passId })} onClose={() => setIsTyping(false)} />}
      {state.step === 'result' && (
        <ScanResult
          scan={state.scan}
          recordingDirection={state.recordingDirection}
          onRecord={(direction) => recordScan(state.scan, direction)}
          onClose={returnToCamera}
        />
      )}
      {state.step === 'unverified' && (
        <CannotVerify wasRecording={state.wasRecording} onRetry={state.retry} onClose={returnToCamera} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingBottom: spacing.sm } });
