import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { brand, radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  accessibilityLabel?: string;
  /** Wraps onto further lines, as in a form. By default the chips scroll from edge to edge of the screen. */
  isWrapping?: boolean;
}

export function FilterChips<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isWrapping,
}: FilterChipsProps<Value>) {
  const { palette } = useAppTheme();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap="sm"
      style={isWrapping ? layoutStyles.wrapping : styles.scrollContent}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const colors = isSelected ? styles.selected : { backgroundColor: palette.card, borderColor: palette.divider };
        return (
          <TouchableRipple
            key={option.label}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, colors]}
          >
            <AppText variant="label" color={isSelected ? brand.white : palette.text}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </Row>
  );

  if (isWrapping) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  selected: { backgroundColor: brand.blue, borderColor: brand.blue },
});
