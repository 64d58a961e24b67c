import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';

import { CountInput } from './CountInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface StepperFieldProps<Values extends FieldValues> extends FieldProps<Values, number> {
  min: number;
  max: number;
  /** For a range too wide to step through. A typed number is clamped to `min` and `max`. */
  isTypeable?: boolean;
}

export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  min,
  max,
  isTypeable,
}: StepperFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const count: number = field.value;
  const hasLargeText = useHasLargeText();
  // Large text leaves room for the input or the buttons, but not for both.
  const hasButtons = !(isTypeable && hasLargeText);

  return (
    <FieldFrame error={fieldState.error?.message}>
      <Row gap="sm">
        <Column gap="xxs" isFlexible>
          <AppText variant="label">{label}</AppText>
          {hint ? (
            <AppText variant="caption" tone="neutral">
              {hint}
            </AppText>
          ) : null}
        </Column>
        {hasButtons && (
          <RoundButton
            icon="remove"
            variant="neutral"
            label={t('common.decrease', { label })}
            isDisabled={count <= min}
            onPress={() => field.onChange(count - 1)}
          />
        )}
        {isTypeable ? (
          <CountInput
            label={label}
            count={count}
            min={min}
            max={max}
            hasError={fieldState.invalid}
            onChange={field.onChange}
          />
        ) : (
          <AppText variant="section" aria-live="polite" isCentered style={styles.count}>
            {count}
          </AppText>
        )}
        {hasButtons && (
          <RoundButton
            icon="add"
            label={t('common.increase', { label })}
            isDisabled={count >= max}
            onPress={() => field.onChange(count + 1)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ count: { minWidth: spacing.xxl } });
