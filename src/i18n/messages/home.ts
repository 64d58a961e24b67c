import { defineMessages } from '../defineMessages';

export const home = defineMessages(
  {
    tabs: { services: 'Services', gate: 'Gate', more: 'More' },
    greeting: {
      morning: 'Good morning,\n{{name}}',
      afternoon: 'Good afternoon,\n{{name}}',
      evening: 'Good evening,\n{{name}}',
    },
    switchUnit: 'Unit {{unit}}. Switch unit',
    myPassHint: 'Tap to show at the gate',
    invite: 'Invite',
    tiles: {
      maintenance: 'Maintenance',
      facilities: 'Facilities',
      rentals: 'Rentals',
      feedback: 'Complaints',
      emergency: 'Emergency',
      map: 'Map',
    },
    tenantsHint: 'Passes for the people who rent from you',
  },
  {
    tabs: { services: 'الخدمات', gate: 'البوابة', more: 'المزيد' },
    greeting: {
      morning: 'صباح الخير\nيا {{name}}',
      afternoon: 'مساء الخير\nيا {{name}}',
      evening: 'مساء الخير\nيا {{name}}',
    },
    switchUnit: 'الوحدة {{unit}}. تغيير الوحدة',
    myPassHint: 'اضغط لعرضه عند البوابة',
    invite: 'دعوة',
    tiles: {
      maintenance: 'الصيانة',
      facilities: 'المرافق',
      rentals: 'الإيجارات',
      feedback: 'الشكاوى',
      emergency: 'الطوارئ',
      map: 'الخريطة',
    },
    tenantsHint: 'تصاريح من يستأجرون منك',
  },
);
