import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAccount, useSelectedUnit } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { selectUnit } from '@/redux/slices/session';
import { useAppDispatch } from '@/redux/store';
import { brand, COMPACT_FONT_SCALE_LIMIT, radius, sizes, spacing } from '@/theme';
import { isolateLtr } from '@/utils/text';

import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';
import { OptionSheet } from '../Sheet/OptionSheet';

/** Shows the selected unit on a band, and switches it. */
export function UnitPill() {
  const { units } = useAccount();
  const unit = useSelectedUnit();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  if (!unit) return null;

  function openRegistration() {
    setIsOpen(false);
    router.push('/units/new');
  }

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('home.switchUnit', { unit: unit.label })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <Row gap="sm">
          <AppText
            variant="label"
            color={brand.navy}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={layoutStyles.shrinkable}
          >
            {isolateLtr(unit.label)}
          </AppText>
          <Icon name="chevron-down" size={sizes.smallIcon} color={brand.navy} />
        </Row>
      </TouchableRipple>
      {isOpen && (
        <OptionSheet
          title={t('common.chooseUnit')}
          options={units.map(({ id, label }) => ({ value: id, label: isolateLtr(label) }))}
          value={unit.id}
          onChange={(unitId) => dispatch(selectUnit(unitId))}
          onClose={() => setIsOpen(false)}
        >
          <Button variant="text" icon="add" label={t('account.registration.furtherTitle')} onPress={openRegistration} />
        </OptionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: brand.white,
  },
});
