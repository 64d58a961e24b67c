import { type FieldValues, useController } from 'react-hook-form';

import { FilterChips, type Option } from '../FilterChips/FilterChips';

import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, unknown> {
  options: Option<string | number | boolean>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <FilterChips
        isWrapping
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
