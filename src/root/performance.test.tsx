import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPermit } from '../../dev/api/resources/gate';
import { buildAnnouncement } from '../../dev/api/resources/news';
import { advanceTime, createTestApp, screen, typeText } from '../../dev/testing/renderApp';

import { serializeWithinLimit } from './queryPersistence';

const mockRenderedTexts = jest.fn();

// Every visible word goes through AppText, so its renders show which parts of a screen re-rendered.
jest.mock('@/components/AppText/AppText', () => {
  const { AppText } = jest.requireActual('@/components/AppText/AppText');
  return {
    AppText: (props: { children: string }) => {
      mockRenderedTexts(props.children);
      return <AppText {...props} />;
    },
  };
});

async function listTextsRenderedDuring(action: () => Promise<void>): Promise<string[]> {
  await advanceTime(1_000);
  mockRenderedTexts.mockClear();
  await action();
  return [...new Set<string>(mockRenderedTexts.mock.calls.flat())];
}

async function restartWithPendingResponses(path: string) {
  const app = createTestApp();
  app.api.news.announcements.push(buildAnnouncement());
  await app.open(path);
  app.api.requests.length = 0;
  app.api.holdResponses();
  await app.restart(path);
  return app;
}

test('launch makes five requests, none of which waits for another', async () => {
  const { api } = await restartWithPendingResponses('/');

  expect(api.requests.map(({ route }) => route).sort()).toEqual([
    'GET /announcements',
    'GET /emergency-contacts',
    'GET /maintenance-requests',
    'GET /me',
    'GET /notifications',
  ]);
});

test('Services draws from the cache before any response', async () => {
  await restartWithPendingResponses('/');

  expect(screen.getByText('Water off on Friday')).toBeOnTheScreen();
});

test('My pass draws from the cache before any response', async () => {
  await restartWithPendingResponses('/my-pass');

  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
});

test('the countdown re-renders only itself', async () => {
  await createTestApp().open('/my-pass');

  const texts = await listTextsRenderedDuring(() => advanceTime(3_000));

  expect(texts.filter((text) => !text.startsWith('New code in'))).toEqual([]);
  expect(texts).not.toEqual([]);
});

test('typing re-renders only its field', async () => {
  await createTestApp().open('/permits/new');
  await typeText('Visitor’s name', 'K');

  const texts = await listTextsRenderedDuring(() => typeText('Visitor’s name', 'Ka'));

  expect(texts).toEqual(['Visitor’s name']);
});

test('a list of 1,000 rows mounts only those near the screen', async () => {
  const app = createTestApp();
  app.api.gate.permits.push(...Array.from({ length: 1000 }, () => buildPermit()));

  await app.open('/gate');
  await advanceTime(1_000);

  expect(screen.getAllByText('Karim Fathy').length).toBeLessThan(30);
});

test('a year of opened records stays under 1 MB and keeps the account', async () => {
  const app = createTestApp();
  await app.open();
  await advanceTime(1_000);
  const client = JSON.parse(JSON.parse(JSON.parse((await AsyncStorage.getItem('persist:offlineCache'))!).snapshot));
  const [storedQuery] = client.clientState.queries;
  for (let index = 0; index < 365 * 10; index += 1) {
    const state = { ...storedQuery.state, data: buildAnnouncement({ body: 'نص '.repeat(300) }) };
    client.clientState.queries.unshift({
      queryKey: ['announcements', 'detail', index],
      state,
      meta: { persistence: 'recent' },
    });
  }

  const snapshot = serializeWithinLimit(client);

  // The store encodes the snapshot twice more on its way to storage.
  expect(Buffer.byteLength(JSON.stringify(JSON.stringify(snapshot)))).toBeLessThan(1_000_000);
  expect(snapshot).toContain('Mona Adel');
});
