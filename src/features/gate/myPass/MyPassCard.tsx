import { router } from 'expo-router';

import type { Unit } from '@/api/services/account';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { OwnerCodeView } from './OwnerCodeView';

const QR_SIZE = 228;

export function MyPassCard({ unit }: { unit: Unit }) {
  const { fullName } = useAccount();

  return (
    <Card>
      <Column gap="xxs">
        <AppText variant="section" role="heading" isCentered>
          {t('gate.myPass.title')}
        </AppText>
        <AppText variant="caption" tone="neutral" isCentered>
          {joinDetails(isolateName(fullName), isolateLtr(unit.label))}
        </AppText>
      </Column>
      <OwnerCodeView
        unitId={unit.id}
        size={QR_SIZE}
        hint={t('gate.myPass.tapForFullScreen')}
        onPress={() => router.push('/my-pass')}
      />
    </Card>
  );
}
