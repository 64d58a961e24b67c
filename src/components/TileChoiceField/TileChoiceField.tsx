import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, sizes, spacing, type Tone, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { Option } from '../FilterChips/FilterChips';
import { FieldFrame, type FieldProps } from '../Form/FieldFrame';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, layoutStyles, Row } from '../Layout/Layout';

interface TileChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, unknown> {
  options: (Option<string> & { icon: IconName; tone: Tone })[];
}

/** A ChoiceField whose options have icons, up to three in a row. */
export function TileChoiceField<Values extends FieldValues>({
  label,
  options,
  ...props
}: TileChoiceFieldProps<Values>) {
  const { palette } = useAppTheme();
  const { field, fieldState } = useController(props);
  const { color, tint } = palette.tones.primary;
  const restingBorder = fieldState.invalid ? palette.tones.danger.color : palette.divider;

  return (
    <FieldFrame label={label} hint={props.hint} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap="sm" style={layoutStyles.wrapping}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          const colors = isSelected ? { borderColor: color, backgroundColor: tint } : { borderColor: restingBorder };
          return (
            <TouchableRipple
              key={option.value}
              borderless
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              style={[styles.tile, colors]}
            >
              <Column gap="xs" style={layoutStyles.centered}>
                <Icon name={option.icon} tone={option.tone} size={sizes.icon} />
                <AppText variant="captionStrong" isCentered>
                  {option.label}
                </AppText>
              </Column>
            </TouchableRipple>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: '30%',
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: spacing.xxs,
  },
});
