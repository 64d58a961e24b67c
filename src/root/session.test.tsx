import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPermit } from '../../dev/api/resources/gate';
import { advanceTime, chooseOption, createTestApp, pressButton, screen } from '../../dev/testing/renderApp';

async function readStorage() {
  await advanceTime(1_000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test.each([
  ['owner', /Good evening/],
  ['guard', 'Scan a pass'],
  ['staff', 'Management'],
] as const)('the %s role opens its own home', async (role, heading) => {
  await createTestApp({ role }).open();

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test("a link to another role's screen opens the own home", async () => {
  await createTestApp({ role: 'guard' }).open('/staff/registrations');

  expect(await screen.findByText('Scan a pass')).toBeOnTheScreen();
});

test('an offline restart shows the cached list under a banner', async () => {
  const app = createTestApp();
  app.api.gate.permits.push(buildPermit());
  await app.open('/gate');
  await app.setOnline(false);

  await app.restart('/gate');

  expect(await screen.findByText('Karim Fathy')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Showing what was saved.')).toBeOnTheScreen();
});

test('a list whose refetch failed is still there after a restart', async () => {
  const app = createTestApp();
  app.api.gate.permits.push(buildPermit());
  await app.open('/gate');
  app.api.failRoute('GET /passes', 'unreachable');
  await advanceTime(31_000);
  await app.restart('/gate');
  await advanceTime(5_000);

  await app.restart('/gate');

  expect(await screen.findByText('Karim Fathy')).toBeOnTheScreen();
});

test('a network error does not sign out', async () => {
  const app = createTestApp();
  await app.open();
  app.api.failRoute('GET /me', 'unreachable');

  await app.restart();

  expect(await screen.findByText(/Good evening/)).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const app = createTestApp();
  await app.open();
  app.api.failRoute('GET /me', { status: 401, code: 'unauthenticated' });

  await app.restart();

  expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
});

test('a token that survived a reinstall is deleted', async () => {
  const app = createTestApp(null);
  app.phone.token = 'earlier-token';

  await app.open();

  expect(app.phone.token).toBeNull();
});

test('signing out leaves nothing of the account on the phone', async () => {
  const app = createTestApp();
  await app.open('/profile');
  expect(await readStorage()).toContain('Mona');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await readStorage()).not.toContain('Mona');
  expect(app.phone.token).toBeNull();
});

test('choosing Arabic restarts the app right to left and in Arabic', async () => {
  const app = createTestApp();
  await app.open('/more');

  await pressButton(/Language/);
  await chooseOption('العربية');
  expect(app.services.locale.setLayoutRtl).toHaveBeenLastCalledWith(true);
  expect(app.services.locale.restartApp).toHaveBeenCalledTimes(1);
  await app.restart();

  expect(await screen.findByText(/مساء الخير/)).toBeOnTheScreen();
});

test("the phone's language is saved to the account", async () => {
  const app = createTestApp();
  app.phone.language = 'ar';

  await app.open();

  expect(app.api.account.me.language).toBe('ar');
});
