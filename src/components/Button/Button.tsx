import { use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { brand, COMPACT_FONT_SCALE_LIMIT, type Palette, radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';
import { IsInTitleBarContext } from '../Screen/TitleBarContext';

function getVariants({ text, fieldBorder, tones }: Palette) {
  const clear = brand.transparent;
  return {
    primary: { fill: brand.blue, label: brand.white, border: clear },
    success: { fill: brand.green, label: brand.white, border: clear },
    danger: { fill: brand.red, label: brand.white, border: clear },
    secondary: { fill: clear, label: text, border: fieldBorder },
    dangerOutline: { fill: clear, label: tones.danger.color, border: tones.danger.color },
    text: { fill: clear, label: tones.primary.color, border: clear },
    dangerText: { fill: clear, label: tones.danger.color, border: clear },
    onBand: { fill: brand.white, label: brand.blue, border: clear },
  };
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof ReturnType<typeof getVariants>;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = getVariants(useAppTheme().palette)[variant];
  const isInTitleBar = use(IsInTitleBarContext);
  const hasLargeLabel = useHasLargeText() && !isInTitleBar;
  // A single word cannot wrap, so it takes the padding, and then shrinks if it still does not fit.
  const isLargeWord = hasLargeLabel && !label.includes(' ');
  const surface = {
    minHeight: isCompact ? sizes.touchTarget : sizes.control,
    backgroundColor: colors.fill,
    borderColor: colors.border,
  };

  // Paper's own Button cuts a long label short and spaces its icon for left-to-right only.
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        surface,
        hasLargeLabel && styles.largeLabel,
        isLargeWord && styles.largeWord,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row gap="sm" style={layoutStyles.centered}>
        {isBusy ? (
          <ActivityIndicator aria-label={t('common.loading')} size={sizes.buttonIcon} color={colors.label} />
        ) : (
          icon && !hasLargeLabel && <Icon name={icon} size={sizes.buttonIcon} color={colors.label} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'row'}
          color={colors.label}
          isCentered
          numberOfLines={isLargeWord ? 1 : undefined}
          adjustsFontSizeToFit={isLargeWord}
          maxFontSizeMultiplier={isInTitleBar ? COMPACT_FONT_SCALE_LIMIT : undefined}
          style={layoutStyles.shrinkable}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  // Two buttons in a row share it, so that neither label breaks inside a word.
  largeLabel: { minWidth: '45%', flexShrink: 1 },
  largeWord: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.4 },
});
