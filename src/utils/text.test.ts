import fc from 'fast-check';

import { initializeLanguage } from '@/i18n';

import { extractDigits, formatMoney, formatPhone, getFirstName, getInitials } from './text';

test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'])('digits typed as %s equal Latin digits', (digits) => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d+$/), (text) => {
      expect(extractDigits(text.replace(/\d/g, (digit) => digits[Number(digit)]))).toBe(text);
    }),
  );
});

test('a phone keeps its group order in Arabic', async () => {
  await initializeLanguage('ar');

  expect(formatPhone('+201001234567')).toBe('\u2066+20 100 123 4567\u2069');
});

test('money is grouped and keeps two places', () => {
  expect(formatMoney('1250000.50')).toBe('EGP\u00a01,250,000.50');
});

test('an amount cannot wrap away from its currency in Arabic', async () => {
  await initializeLanguage('ar');

  expect(formatMoney('350.00')).toBe('350.00\u00a0ج.م');
});

test.each([
  ['Mona Adel Hassan', 'MA'],
  ['منى عادل', 'م'],
  ['هالة مصطفى', 'هـ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Mona Adel', 'Mona'],
  ['Ahmed El Sayed', 'Ahmed'],
  ['محمد عبد الله', 'محمد'],
  ['عبد الرحمن سامي', 'عبد الرحمن'],
  ['أبو بكر حسن', 'أبو بكر'],
  ['ام كلثوم إبراهيم', 'ام كلثوم'],
  ['نور الدين علي', 'نور الدين'],
  ['منة الله طارق', 'منة الله'],
  ['د. عبد الله فتحي', 'د. عبد الله'],
  ['الحاجة فاطمة علي', 'الحاجة فاطمة'],
  ['Abdel Rahman Samy', 'Abdel Rahman'],
  ['Dr. Abd El Rahman Samy', 'Dr. Abd El Rahman'],
  ['Abu', 'Abu'],
])('the first name of %s is %s', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
