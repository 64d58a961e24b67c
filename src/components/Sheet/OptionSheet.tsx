import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { Option } from '../FilterChips/FilterChips';
import { Icon } from '../Icon/Icon';
import { Column, layoutStyles, Row } from '../Layout/Layout';

import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** Closes when an option is chosen. `children` follow the options. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: PropsWithChildren<OptionSheetProps<Value>>) {
  const { palette } = useAppTheme();

  function chooseOption(option: Option<Value>) {
    onClose();
    if (option.value !== value) onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {options.map((option) => {
          const isSelected = option.value === value;
          const tone = isSelected ? 'primary' : 'neutral';
          return (
            <TouchableRipple
              key={option.label}
              borderless
              role="radio"
              aria-checked={isSelected}
              onPress={() => chooseOption(option)}
              style={[styles.option, { backgroundColor: palette.tones[tone].tint }]}
            >
              <Row>
                <AppText variant="row" style={layoutStyles.flexible}>
                  {option.label}
                </AppText>
                <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} />
              </Row>
            </TouchableRipple>
          );
        })}
      </Column>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
});
