import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { Screen } from '@/components/Screen/Screen';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useAccount } from '@/hooks/useAccount';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { OwnerCodeView } from './OwnerCodeView';

const MAX_QR_SIZE = 380;

/** iOS keeps an app's brightness after leaving it, so it is restored in the background too. */
function useBrightScreen(): void {
  const { display } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const brightening = display.brightenScreen();
    return () => void brightening.then((restoreScreen) => restoreScreen());
  }, [display, isAppActive]);
}

export function MyPassScreen() {
  const { fullName, compoundName } = useAccount();
  const size = Math.min(useWindowDimensions().width - spacing.lg * 4 - spacing.md, MAX_QR_SIZE);
  useBrightScreen();

  return (
    <UnitRequired title={t('gate.myPass.title')}>
      {(unit) => (
        <Screen title={t('gate.myPass.title')} trailing={<UnitPill />}>
          <Card>
            <Column gap="xs" style={layoutStyles.centered}>
              <InitialsAvatar name={fullName} size={sizes.dialogIcon} />
              <AppText variant="title" isCentered>
                {fullName}
              </AppText>
              <AppText tone="neutral" isCentered>
                {joinDetails(t('account.roles.owner'), compoundName)}
              </AppText>
            </Column>
            <OwnerCodeView
              unitId={unit.id}
              size={size}
              footer={<Note icon="scan" text={t('gate.myPass.instruction')} />}
            />
          </Card>
        </Screen>
      )}
    </UnitRequired>
  );
}
