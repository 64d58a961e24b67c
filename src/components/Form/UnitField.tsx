import type { FieldValues } from 'react-hook-form';

import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';

import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldFrame';

/** Renders nothing for an owner of one unit. */
export function UnitField<Values extends FieldValues>(props: Pick<FieldProps<Values, unknown>, 'control' | 'name'>) {
  const { units } = useAccount();
  if (units.length < 2) return null;

  const options = units.map((unit) => ({ value: unit.id, label: isolateLtr(unit.label) }));
  return <ChoiceField {...props} label={t('common.unit')} options={options} />;
}
