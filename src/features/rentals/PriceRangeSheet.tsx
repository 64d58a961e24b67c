import * as z from 'zod/mini';

import { Button } from '@/components/Button/Button';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { TextField } from '@/components/Form/TextField';
import { Sheet } from '@/components/Sheet/Sheet';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { convertDigits, joinDetails, trimText } from '@/utils/text';

import { formatRent, getPeriodOptions, PERIODS } from './listingDisplay';

/** Each price is a whole amount, and is absent when that end is open. */
export interface PriceRange {
  period: (typeof PERIODS)[number];
  minPrice?: string;
  maxPrice?: string;
}

const WHOLE_AMOUNT = /^\d{0,10}$/;

const normalizeAmount = (text: string) => convertDigits(trimText(text)).replaceAll(',', '');

const limitSchema = z
  .string()
  .check(
    z.refine((text) => WHOLE_AMOUNT.test(normalizeAmount(text)), { error: () => t('rentals.filter.amountError') }),
  );

const priceRangeSchema = z
  .object({ period: z.enum(PERIODS), minPrice: limitSchema, maxPrice: limitSchema })
  .check(
    z.refine(
      ({ minPrice, maxPrice }) => !(Number(normalizeAmount(minPrice)) > Number(normalizeAmount(maxPrice) || Infinity)),
      { path: ['maxPrice'], error: () => t('rentals.filter.rangeError') },
    ),
  );

export function formatPriceRange({ period, minPrice, maxPrice }: PriceRange): string {
  return joinDetails(
    t(`rentals.periods.${period}`),
    minPrice && t('rentals.filter.from', { price: formatRent(`${minPrice}.00`) }),
    maxPrice && t('rentals.filter.upTo', { price: formatRent(`${maxPrice}.00`) }),
  );
}

interface PriceRangeSheetProps {
  value?: PriceRange;
  onChange(range: PriceRange | undefined): void;
  onClose(): void;
}

export function PriceRangeSheet({ value, onChange, onClose }: PriceRangeSheetProps) {
  function applyRange(range: PriceRange | undefined) {
    onChange(range);
    onClose();
  }

  const form = useSubmitForm({
    schema: priceRangeSchema,
    defaultValues: {
      period: value?.period ?? 'month',
      minPrice: value?.minPrice ?? '',
      maxPrice: value?.maxPrice ?? '',
    },
    onSubmit: async ({ body }) =>
      applyRange({
        period: body.period,
        minPrice: normalizeAmount(body.minPrice) || undefined,
        maxPrice: normalizeAmount(body.maxPrice) || undefined,
      }),
  });
  const { control } = form;

  return (
    <Sheet title={t('rentals.filter.price')} onClose={onClose}>
      <ChoiceField control={control} name="period" label={t('rentals.period')} options={getPeriodOptions()} />
      <TextField
        control={control}
        name="minPrice"
        kind="digits"
        icon="cash-outline"
        label={t('rentals.filter.minPrice')}
      />
      <TextField
        control={control}
        name="maxPrice"
        kind="digits"
        icon="cash-outline"
        label={t('rentals.filter.maxPrice')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('rentals.filter.apply')} />
      {value && <Button variant="text" label={t('rentals.filter.clear')} onPress={() => applyRange(undefined)} />}
    </Sheet>
  );
}
