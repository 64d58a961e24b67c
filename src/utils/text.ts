import { isRtl, t } from '@/i18n';

const NON_ASCII_DIGITS = /[٠-٩۰-۹０-９]/g;
const ARABIC_LETTER = /[\u0600-\u06ff]/;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EGYPTIAN_MOBILE = /^\+20(1\d{2})(\d{3})(\d{4})$/;
/** Words that form one name with the next word, or with the previous one. */
const NAME_PREFIX = /^(عبد|[أا]بو|[أا]م|abd|abd[eu]l|abo?u|abo|umm?|om|[ae]l)$/i;
const NAME_SUFFIX = /^(الدين|الله|allah|[ae]l-?d(in|een))$/i;
const ENGLISH_TITLE = /^(dr|eng|prof|mrs?|ms|miss|hajj?|sheikh)\.?$/i;
const ARABIC_TITLE = /^((ال)?(دكتور|مهندس|[أا]ستاذ|حاج|شيخ)ة?|مدام|[دمأا][./]?)$/;

export function trimText(text: string): string {
  return text.replace(DIRECTION_MARKS, '').trim();
}

/** Arabic-Indic, Persian and full-width digits start at a multiple of 16, so the last hexadecimal digit is the value. */
export function convertDigits(text: string): string {
  return text
    .replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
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

/** Keeps a title and every word of a compound name, such as "Dr. Abd El Rahman" or "Nour Eldin". */
export function getFirstName(fullName: string): string {
  const words = fullName.split(' ');
  const lastIndex = words.findIndex((word, index) => {
    const needsNextWord = [NAME_PREFIX, ENGLISH_TITLE, ARABIC_TITLE].some((pattern) => pattern.test(word));
    return !needsNextWord && !NAME_SUFFIX.test(words[index + 1] ?? '');
  });
  return lastIndex === -1 ? fullName : words.slice(0, lastIndex + 1).join(' ');
}

/** Arabic letters would join into a word, so an Arabic name gives one initial. */
export function getInitials(fullName: string): string {
  const initials = fullName.split(' ').map((word) => [...word][0] ?? '');
  const initialCount = ARABIC_LETTER.test(fullName) ? 1 : 2;
  // A lone ه reads as the digit ٥, so it takes its conventional joining stroke.
  return initials.slice(0, initialCount).join('').toUpperCase().replace('ه', 'هـ');
}
