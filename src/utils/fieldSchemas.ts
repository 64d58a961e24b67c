/** Checks that save a round trip. The server normalizes each value and validates it again. */
import * as z from 'zod/mini';

import { t } from '@/i18n';

import { convertDigits, extractDigits, trimText } from './text';

const MIN_PHONE_DIGIT_COUNT = 8;
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/;

function createStringSchema(findError: (text: string) => string | false) {
  return z.string().check(
    z.superRefine((value, context) => {
      const text = trimText(value);
      const message = text === '' ? t('common.validation.required') : findError(text);
      if (message) context.addIssue(message);
    }),
  );
}

export function createTextSchema(minLength: number, maxLength: number) {
  return createStringSchema((text) => {
    const length = [...text].length;
    if (length < minLength) return t('common.validation.minLength', { limit: minLength });
    return length > maxLength && t('common.validation.maxLength', { limit: maxLength });
  });
}

export function createDigitsSchema(length: number) {
  return createStringSchema(
    (text) => extractDigits(text).length !== length && t('common.validation.digits', { limit: length }),
  );
}

export const fullNameSchema = createTextSchema(2, 100);
export const unitLabelSchema = createTextSchema(1, 20);
export const emailSchema = createStringSchema((text) => !/^\S+@\S+\.\S+$/.test(text) && t('common.validation.email'));
export const phoneSchema = createStringSchema(
  (text) => extractDigits(text).length < MIN_PHONE_DIGIT_COUNT && t('common.fieldErrors.invalid_phone'),
);
export const amountSchema = createStringSchema((text) => {
  const amount = convertDigits(text);
  return !(AMOUNT_PATTERN.test(amount) && /[1-9]/.test(amount)) && t('common.validation.amount');
});
