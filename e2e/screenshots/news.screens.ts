import { buildAnnouncement } from '../../dev/api/resources/news';
import { createOwner } from '../support/api';
import { getButton, getField } from '../support/fixtures';
import { getStack } from '../support/stack';

import { captureScreen } from './captureScreen';

captureScreen('news', { login: 'owner', path: '/news' });
captureScreen('news-empty', {
  login: 'owner',
  path: '/news',
  beforeLoad: (page) =>
    page.route(`${getStack().apiUrl}/announcements*`, (route) => route.fulfill({ json: { next: null, results: [] } })),
});
captureScreen('news-event', {
  login: 'coOwner',
  path: '/news',
  prepare: (page) => getButton(page, /film night/).click(),
});
captureScreen('news-links', {
  login: 'owner',
  path: '/announcements/links',
  beforeLoad(page) {
    const body = 'للحجز اتصل على 0100 555 0101 أو سجّل في www.example.com/swim.';
    const json = buildAnnouncement({ title: 'دروس السباحة', body, isRead: true });
    return page.route(`${getStack().apiUrl}/announcements/links`, (route) => route.fulfill({ json }));
  },
});
captureScreen('services-alert', { login: async () => (await createOwner()).token });
captureScreen('inbox', { login: 'owner', path: '/notifications' });
captureScreen('notification-settings-denied', {
  login: 'owner',
  path: '/notification-settings',
  beforeLoad: (page) => page.addInitScript(() => localStorage.setItem('fakePushPermission', 'blocked')),
});
captureScreen('staff-announcements', { login: 'staff', path: '/staff/announcements' });
captureScreen('staff-announcement-edit', {
  login: 'staff',
  path: '/staff/announcements',
  prepare: (page) => getButton(page, /film night/).click(),
});
captureScreen('staff-announcement-alert', {
  login: 'staff',
  path: '/staff/news/new',
  async prepare(page, { news }) {
    await page.getByRole('radio', { name: news.types.alert }).click();
    await getField(page, news.editor.title).fill('Main gate closed tonight');
    await getField(page, news.editor.body).fill('Use the north gate.');
    await getButton(page, news.editor.publish).click();
  },
});
