import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { t } from '@/i18n';

import { TextField } from '../Form/TextField';
import { EqualColumns } from '../Layout/EqualColumns';

interface AddressFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  buildingName: FieldPathByValue<Values, string>;
  numberName: FieldPathByValue<Values, string>;
  onSubmit?(): void;
}

/** A unit's building and number. */
export function AddressFields<Values extends FieldValues>({
  control,
  buildingName,
  numberName,
  onSubmit,
}: AddressFieldsProps<Values>) {
  return (
    <EqualColumns>
      <TextField
        control={control}
        name={buildingName}
        kind="label"
        icon="business-outline"
        label={t('account.registration.building')}
        placeholder={t('account.registration.buildingHint')}
      />
      <TextField
        control={control}
        name={numberName}
        kind="label"
        icon="home-outline"
        label={t('account.registration.unitNumber')}
        placeholder={t('account.registration.unitNumberHint')}
        onSubmit={onSubmit}
      />
    </EqualColumns>
  );
}
