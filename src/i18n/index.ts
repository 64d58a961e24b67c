import 'intl-pluralrules';
import 'dayjs/locale/ar';

import dayjs from 'dayjs';
import i18next from 'i18next';

import { collectMessages, type Language } from './resources';

export type { Language };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof collectMessages> };
  }
}

/**
 * The language is fixed for one run of the app, because a change of layout direction needs a restart.
 * So `t` is a plain function. Call it while rendering, never at module level.
 */
export const t = i18next.t;

export async function initializeLanguage(language: Language): Promise<void> {
  dayjs.locale(language);
  await i18next.init({
    lng: language,
    resources: { [language]: { translation: collectMessages(language) } },
    interpolation: { escapeValue: false },
  });
}

export function getLanguage(): Language {
  return i18next.language as Language;
}

export function isRtl(): boolean {
  return getLanguage() === 'ar';
}
