import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useCompoundNow } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { radius } from '@/theme';
import {
  DATE_FORMAT,
  DATE_TIME_FORMAT,
  formatClock,
  formatDay,
  parseWallTime,
  type WallTime,
} from '@/utils/compoundTime';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Column, layoutStyles, Row } from '../Layout/Layout';

import { FieldFrame, type FieldProps, useFieldBoxStyle } from './FieldFrame';

interface PickerButtonProps extends Omit<DateTimePickerProps, 'onCancel'> {
  text: string;
  hasError: boolean;
}

export function PickerButton({ text, hasError, onPick, ...pickerProps }: PickerButtonProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pickValue(value: WallTime) {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${pickerProps.title}, ${text}`}
        onPress={openPicker}
        style={{ borderRadius: radius.card }}
      >
        <View style={useFieldBoxStyle({ hasError })}>
          <Icon name={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'} />
          <AppText variant="input" style={layoutStyles.shrinkable}>
            {text}
          </AppText>
        </View>
      </TouchableRipple>
      {isOpen && <DateTimePicker {...pickerProps} onPick={pickValue} onCancel={() => setIsOpen(false)} />}
    </>
  );
}

type DateFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Pick<DateTimePickerProps, 'minimum' | 'maximum'>;

/** The value is a date in DATE_FORMAT. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChange,
  ...limits
}: DateFieldProps<Values> & { onChange?(date: string): void }) {
  const { field, fieldState } = useController({ control, name });
  const now = useCompoundNow();

  function saveDay(day: WallTime) {
    const date = day.format(DATE_FORMAT);
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        {...limits}
        mode="date"
        title={label}
        text={formatDay(field.value, now)}
        value={parseWallTime(field.value)}
        hasError={fieldState.invalid}
        onPick={saveDay}
      />
    </FieldFrame>
  );
}

/** The value is compound time in DATE_TIME_FORMAT. It has no offset; the server applies the one of that date. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...limits
}: DateFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const now = useCompoundNow();
  const isInline = !useHasLargeText();
  const Container = isInline ? Row : Column;
  const value = parseWallTime(field.value);
  const saveValue = (day: WallTime, clock: WallTime) =>
    field.onChange(day.hour(clock.hour()).minute(clock.minute()).format(DATE_TIME_FORMAT));

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Container gap="sm">
        <View style={isInline && layoutStyles.flexible}>
          <PickerButton
            {...limits}
            mode="date"
            title={t('common.time.date', { label })}
            text={formatDay(field.value, now)}
            value={value}
            hasError={fieldState.invalid}
            onPick={(day) => saveValue(day, value)}
          />
        </View>
        <PickerButton
          mode="time"
          title={t('common.time.clock', { label })}
          text={formatClock(field.value)}
          value={value}
          hasError={fieldState.invalid}
          onPick={(clock) => saveValue(value, clock)}
        />
      </Container>
    </FieldFrame>
  );
}
