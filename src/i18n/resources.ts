import { account } from './messages/account';
import { common } from './messages/common';
import { gate } from './messages/gate';
import { guard } from './messages/guard';
import { home } from './messages/home';
import { staff } from './messages/staff';

export type Language = 'en' | 'ar';

export function collectMessages(language: Language) {
  return {
    account: account[language],
    common: common[language],
    gate: gate[language],
    guard: guard[language],
    home: home[language],
    staff: staff[language],
    errors: {
      ...account[language].errors,
      ...common[language].errors,
      ...gate[language].errors,
      ...guard[language].errors,
    },
  };
}
