import { fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAnnouncement } from '../../../dev/api/resources/news';
import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../dev/testing/renderApp';

async function openWithNews(announcement = buildAnnouncement(), role: 'owner' | 'staff' = 'owner', path = '/') {
  const app = createTestApp({ role });
  app.api.news.announcements.push(announcement);
  await app.open(path);
  return app;
}

async function fillAnnouncement(type: string) {
  const app = createTestApp({ role: 'staff' });
  await app.open('/staff/announcements');
  await pressButton('New announcement');
  await chooseOption(type);
  await typeText('Title', 'Gate closed tonight');
  await typeText('Text', 'Use the north gate.');
  return app;
}

test('unread news is counted on Services and on the tab', async () => {
  await openWithNews();

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'News, 1' })).toBeOnTheScreen();
});

test('opening an item marks it as read', async () => {
  await openWithNews();

  await pressButton(/Water off/);
  await pressButton('Back');

  expect(await screen.findByText('See all')).toBeOnTheScreen();
});

test.each([
  ['a new unread alert is above', {}, ['Gate closed', 'Latest news', 'Pool rules']],
  ['a read alert is below', { isRead: true }, ['Latest news', 'Pool rules', 'Gate closed']],
  ['an old alert is below', { publishedAt: '2027-01-02T12:00:00+02:00' }, ['Latest news', 'Pool rules', 'Gate closed']],
])('%s a pinned item on Services', async (_name, overrides, expected) => {
  const { api, open } = createTestApp();
  api.news.announcements.push(
    buildAnnouncement({ title: 'Pool rules', pinned: true }),
    buildAnnouncement({ title: 'Gate closed', type: 'alert', ...overrides }),
  );

  await open();

  const texts = await screen.findAllByText(/Gate closed|Latest news|Pool rules/);
  expect(texts.map(({ props }) => props.children)).toEqual(expected);
});

test('a phone number in an announcement opens the dialer', async () => {
  const { services } = await openWithNews(buildAnnouncement({ body: 'Call ٠١٠٠٥٥٥٠١٠١ today.' }));
  await pressButton(/Water off/);

  fireEvent.press(screen.getByRole('link'));

  expect(services.links.openDialer).toHaveBeenCalledWith('01005550101');
});

test('a web address in an announcement opens the browser', async () => {
  await openWithNews(buildAnnouncement({ body: 'See www.example.com/water.' }));
  await pressButton(/Water off/);

  fireEvent.press(screen.getByRole('link'));
  await advanceTime(50);

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/water');
});

test('an event shows its date and place', async () => {
  await openWithNews(
    buildAnnouncement({ type: 'event', eventAt: '2027-01-15T19:30:00+02:00', place: 'Lawn' }),
    'owner',
    '/news',
  );

  expect(await screen.findByText('Fri 15 Jan, 19:30 · Lawn')).toBeOnTheScreen();
});

test('published news appears in the staff list', async () => {
  await fillAnnouncement('News');

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: /Gate closed tonight/ })).toBeOnTheScreen();
});

test('an alert is sent only after a confirmation', async () => {
  const { api } = await fillAnnouncement('Alert');

  await pressButton('Publish');
  expect(api.news.announcements).toEqual([]);
  await pressButton('Send alert');

  expect(api.news.announcements).toMatchObject([{ type: 'alert' }]);
});

test('a withdrawn announcement leaves the list', async () => {
  await openWithNews(buildAnnouncement(), 'staff', '/staff/announcements');
  await pressButton(/Water off/);

  await pressButton('Withdraw');
  await pressButton('Withdraw');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('a withdrawn announcement is not fetched again', async () => {
  const { api } = await openWithNews(buildAnnouncement(), 'staff', '/staff/announcements');
  await pressButton(/Water off/);
  await pressButton('Withdraw');
  api.requests.length = 0;

  await pressButton('Withdraw');

  expect(api.requests.map(({ route }) => route)).toEqual(['DELETE /announcements/{id}', 'GET /announcements']);
});

test("saving an edit keeps a colleague's change to another field", async () => {
  const { api, sockets } = await openWithNews(buildAnnouncement(), 'staff', '/staff/announcements');
  await pressButton(/Water off/);
  await typeText('Title', 'Water off on Saturday');
  Object.assign(api.news.announcements[0], { body: 'From 08:00.' });
  sockets[0].announce(['announcements']);
  await advanceTime(1_000);

  await pressButton('Save');

  expect(api.news.announcements[0]).toMatchObject({ title: 'Water off on Saturday', body: 'From 08:00.' });
});
