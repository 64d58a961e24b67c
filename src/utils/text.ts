import { isRtl, t } from '@/i18n';

const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
const ARABIC_LETTER = /[\u0600-\u06ff]/;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EGYPTIAN_MOBILE = /^\+20(1\d{2})(\d{3})(\d{4})$/;

export function trimText(text: string): string {
  return text.replace(DIRECTION_MARKS, '').trim();
}

/** Both Arabic digit blocks start at a multiple of 16, so the last hexadecimal digit is the value. */
export function convertDigits(text: string): string {
  return text
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
}

export function extractDigits(text: string): string {
  return convertDigits(text).replace(/\D/g, '');
}

/** Keeps the groups of a number, phone or unit label in order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return isRtl() || ARABIC_LETTER.test(text) ? `\u2066${text}\u2069` : text;
}

/** Keeps a name in either script from reordering the text around it. */
export function isolateName(text: string): string {
  return isRtl() || ARABIC_LETTER.test(text) ? `\u2068${text}\u2069` : text;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatPhone(phone: string): string {
  return isolateLtr(phone.replace(EGYPTIAN_MOBILE, '+20 $1 $2 $3'));
}

export function formatPassId(passId: string): string {
  return isolateLtr(`${passId.slice(0, 5)} ${passId.slice(5)}`);
}

/** `amount` is the server's decimal string. It is never converted to a float. */
export function formatMoney(amount: string): string {
  return t('common.money', { amount: amount.replace(/\B(?=(\d{3})+\.)/g, ',') });
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? '';
}

/** Arabic letters would join into a word, so an Arabic name gives one initial. */
export function getInitials(fullName: string): string {
  const initials = fullName.split(' ').map((word) => [...word][0] ?? '');
  const initialCount = ARABIC_LETTER.test(fullName) ? 1 : 2;
  // A lone ه reads as the digit ٥, so it takes its conventional joining stroke.
  return initials.slice(0, initialCount).join('').toUpperCase().replace('ه', 'هـ');
}
