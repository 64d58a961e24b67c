import { useRef } from 'react';
import type { View } from 'react-native';

import type { GatePass } from '@/api/services/passes';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import { formatPassId, isolateLtr, isolateName } from '@/utils/text';
import { showErrorToast } from '@/utils/toasts';

import type { PassDetails } from './PassCard';

/** Attach `cardRef` to the PassCard that `sharePass` should send. */
export function useSharePass(pass: GatePass, details: PassDetails) {
  const { sharing } = useServices();
  const { compoundName } = useAccount();
  const cardRef = useRef<View>(null);

  function sharePass(): void {
    if (!cardRef.current) return;
    const message = t('gate.shareMessage', {
      name: isolateName(pass.holderName),
      compound: isolateName(compoundName),
      unit: isolateLtr(pass.unitLabel),
      window: t('common.time.window', { start: details.from, end: details.until }),
      id: formatPassId(pass.id),
    });
    sharing.shareViewImage(cardRef.current, message).catch(() => showErrorToast(t('gate.shareFailed')));
  }

  return { cardRef, sharePass };
}
