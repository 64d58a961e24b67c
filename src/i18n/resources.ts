import { account } from './messages/account';
import { administration } from './messages/administration';
import { common } from './messages/common';
import { emergency } from './messages/emergency';
import { facilities } from './messages/facilities';
import { feedback } from './messages/feedback';
import { gate } from './messages/gate';
import { guard } from './messages/guard';
import { home } from './messages/home';
import { maintenance } from './messages/maintenance';
import { map } from './messages/map';
import { news } from './messages/news';
import { notifications } from './messages/notifications';
import { photos } from './messages/photos';
import { rentals } from './messages/rentals';
import { staff } from './messages/staff';

export type Language = 'en' | 'ar';

export function collectMessages(language: Language) {
  return {
    account: account[language],
    administration: administration[language],
    common: common[language],
    emergency: emergency[language],
    facilities: facilities[language],
    feedback: feedback[language],
    gate: gate[language],
    guard: guard[language],
    home: home[language],
    maintenance: maintenance[language],
    map: map[language],
    news: news[language],
    notifications: notifications[language],
    photos: photos[language],
    rentals: rentals[language],
    staff: staff[language],
    errors: {
      ...account[language].errors,
      ...administration[language].errors,
      ...common[language].errors,
      ...emergency[language].errors,
      ...facilities[language].errors,
      ...feedback[language].errors,
      ...gate[language].errors,
      ...guard[language].errors,
      ...maintenance[language].errors,
      ...news[language].errors,
      ...photos[language].errors,
      ...rentals[language].errors,
    },
  };
}
