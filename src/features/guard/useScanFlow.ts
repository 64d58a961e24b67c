import { useRef, useState } from 'react';

import { convertToApiError, type ErrorCode, getErrorMessage } from '@/api/errors';
import type { Direction, Scan, ScanInput } from '@/api/services/scans';
import { useRecordDirectionMutation, useScanMutation } from '@/hooks/queries/scans';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import { showErrorToast, showSuccessToast } from '@/utils/toasts';

/** The code that was just handled is usually still in view, so it must leave for this long before it scans again. */
const SAME_CODE_COOLDOWN_MS = 2_000;

export type ScanState =
  | { step: 'ready' }
  | { step: 'checking' }
  | { step: 'result'; scan: Scan; recordingDirection?: Direction }
  | { step: 'unverified'; wasRecording: boolean; retry(): void };

function isLateDenial(code: ErrorCode): code is 'already_used' | 'revoked' {
  return code === 'already_used' || code === 'revoked';
}

export function useScanFlow() {
  const { haptics } = useServices();
  const scanMutation = useScanMutation();
  const recordMutation = useRecordDirectionMutation();
  const [state, setState] = useState<ScanState>({ step: 'ready' });
  // A ref, because the camera repeats its callback faster than state updates.
  const camera = useRef({ isLocked: false, lastPayload: '', cooldownEnd: 0 });

  function returnToCamera(): void {
    camera.current = { ...camera.current, isLocked: false, cooldownEnd: Date.now() + SAME_CODE_COOLDOWN_MS };
    setState({ step: 'ready' });
  }

  function showResult(scan: Scan): void {
    void haptics.playSignal(scan.result === 'ok' ? 'success' : 'error');
    setState({ step: 'result', scan });
  }

  function showFailure(cause: unknown, wasRecording: boolean, retry: () => void): void {
    if (convertToApiError(cause).isTransient) {
      void haptics.playSignal('warning');
      setState({ step: 'unverified', wasRecording, retry });
    } else {
      showErrorToast(getErrorMessage(cause));
      returnToCamera();
    }
  }

  function checkPass(input: ScanInput): void {
    camera.current.isLocked = true;
    setState({ step: 'checking' });
    scanMutation.mutateAsync(input).then(showResult, (error) => showFailure(error, false, () => checkPass(input)));
  }

  function checkCameraCode(payload: string): void {
    const { isLocked, lastPayload, cooldownEnd } = camera.current;
    if (isLocked) return;
    if (payload === lastPayload && Date.now() < cooldownEnd) {
      camera.current.cooldownEnd = Date.now() + SAME_CODE_COOLDOWN_MS;
      return;
    }
    camera.current.lastPayload = payload;
    checkPass({ payload });
  }

  function recordScan(scan: Scan, direction: Direction): void {
    setState({ step: 'result', scan, recordingDirection: direction });
    recordMutation.mutateAsync({ id: scan.id, direction }).then(
      (event) => {
        showSuccessToast(t(`guard.recorded.${event.direction ?? direction}`));
        returnToCamera();
      },
      (error) => {
        const { code } = convertToApiError(error);
        if (isLateDenial(code)) {
          showResult({ ...scan, result: 'denied', reason: code, canRecordEntry: false, canRecordExit: false });
        } else {
          showFailure(error, code !== 'offline', () => recordScan(scan, direction));
        }
      },
    );
  }

  return { state, checkPass, checkCameraCode, recordScan, returnToCamera };
}
