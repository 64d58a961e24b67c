import { type FieldValues, useController } from 'react-hook-form';

import { PickerButton } from '@/components/Form/DateTimeFields';
import { FieldFrame, type FieldProps } from '@/components/Form/FieldFrame';
import { parseWallTime } from '@/utils/compoundTime';

/** The picker needs a date; this one has no clock change. */
const REFERENCE_DATE = '2026-01-15';

/** The value is HH:mm. */
export function ClockField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values, string>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        mode="time"
        title={label}
        text={field.value}
        value={parseWallTime(`${REFERENCE_DATE}T${field.value}`)}
        hasError={fieldState.invalid}
        onPick={(clock) => field.onChange(clock.format('HH:mm'))}
      />
    </FieldFrame>
  );
}
