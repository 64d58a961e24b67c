import Constants from 'expo-constants';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

export function AboutScreen() {
  const { compoundName } = useAccount();

  return (
    <Screen title={t('account.settings.about')}>
      <Card>
        <EmptyState icon="business" title={t('common.tagline')} message={t('account.settings.aboutText')} />
      </Card>
      <RowGroup>
        <LabelledValue label={t('account.settings.compound')} value={compoundName} />
        <LabelledValue label={t('account.settings.version')} value={Constants.expoConfig?.version ?? ''} />
      </RowGroup>
      <AppText variant="caption" tone="neutral" isCentered>
        {t('account.settings.privacy')}
      </AppText>
    </Screen>
  );
}
