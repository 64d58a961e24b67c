import { Button } from '@/components/Button/Button';
import { CallManagementButton } from '@/features/emergency';
import { t } from '@/i18n';

import { VerdictLayout } from './VerdictLayout';

interface CannotVerifyProps {
  /** A record that got no answer may still have reached the server. */
  wasRecording: boolean;
  onRetry(): void;
  onClose(): void;
}

export function CannotVerify({ wasRecording, onRetry, onClose }: CannotVerifyProps) {
  const buttons = (
    <>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <CallManagementButton />
      <Button variant="text" icon="scan" label={t('guard.scanAnother')} onPress={onClose} />
    </>
  );

  return (
    <VerdictLayout
      verdict="unverified"
      title={t('guard.cannotVerify')}
      subtitle={t(wasRecording ? 'guard.recordUnconfirmed' : 'guard.nothingRecorded')}
      buttons={buttons}
      onClose={onClose}
    />
  );
}
