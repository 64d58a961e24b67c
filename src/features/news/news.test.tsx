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
