import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { brand, radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';

interface FilterPillProps {
  label: string;
  /** The chosen value, which replaces the label. */
  value?: string;
  onPress(): void;
}

/** Opens the choices of one filter. */
export function FilterPill({ label, value, onPress }: FilterPillProps) {
  const { palette } = useAppTheme();
  const color = value ? brand.white : palette.text;
  const surface = {
    backgroundColor: value ? brand.blue : palette.card,
    borderColor: value ? brand.blue : palette.divider,
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={[styles.pill, surface]}
    >
      <Row gap="xs">
        <AppText variant="label" color={color} numberOfLines={1} style={layoutStyles.shrinkable}>
          {value ?? label}
        </AppText>
        <Icon name="chevron-down" size={sizes.smallIcon} color={color} />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
