import { t } from '@/i18n';
import { formatPhone } from '@/utils/text';
import { showErrorToast } from '@/utils/toasts';

import { useServices } from './useRuntime';

export function useDialer(): (phoneNumber: string) => void {
  const { links } = useServices();
  return (phoneNumber) => {
    links
      .openDialer(phoneNumber)
      .catch(() => showErrorToast(t('common.callFailed', { number: formatPhone(phoneNumber) })));
  };
}
