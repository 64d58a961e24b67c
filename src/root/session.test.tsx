import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { buildFacility } from '../../dev/api/resources/facilities';
import { buildPermit } from '../../dev/api/resources/gate';
import { advanceTime, chooseOption, createTestApp, pressButton, screen } from '../../dev/testing/renderApp';

import { AppLoader } from './AppLoader';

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

test("a change of the phone's language changes the app's", async () => {
  const app = createTestApp();
  await app.open();

  app.phone.language = 'ar';
  await app.restart();

  expect(await screen.findByText(/مساء الخير/)).toBeOnTheScreen();
});

test("the phone's language is saved to the account", async () => {
  const app = createTestApp();
  app.phone.language = 'ar';

  await app.open();

  expect(app.api.account.me.language).toBe('ar');
});

test('a sheet does not cover a screen that opens after it', async () => {
  await createTestApp().open('/more');
  await pressButton(/Language/);

  act(() => router.push('/emergency'));
  await advanceTime(50);

  expect(screen.getByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

describe('starting', () => {
  async function renderLoader({ services }: ReturnType<typeof createTestApp>) {
    render(
      <AppLoader services={services}>
        <Text>First screen</Text>
      </AppLoader>,
    );
    await advanceTime(50);
  }

  function createAppWithoutKeychain() {
    const app = createTestApp(null);
    jest.spyOn(app.services.tokenStorage, 'readToken').mockRejectedValue(new Error('The keychain is locked.'));
    return app;
  }

  test('shows the first screen when everything is readable', async () => {
    await renderLoader(createTestApp(null));

    expect(screen.getByText('First screen')).toBeOnTheScreen();
  });

  test('reports unreadable fonts', async () => {
    jest.mocked(loadAsync).mockRejectedValueOnce(new Error('The font file is missing.'));

    await renderLoader(createTestApp(null));

    expect(screen.getByRole('heading', { name: 'Geeran could not start' })).toBeOnTheScreen();
  });

  test('reports an unreadable keychain in Arabic when the layout is right to left', async () => {
    const app = createAppWithoutKeychain();
    app.phone.language = 'ar';

    await renderLoader(app);

    expect(screen.getByRole('heading', { name: 'تعذّر تشغيل جيران' })).toBeOnTheScreen();
  });

  test('restarts the app on Retry after a failure', async () => {
    const app = createAppWithoutKeychain();
    await renderLoader(app);

    await pressButton('Retry');

    expect(app.services.locale.restartApp).toHaveBeenCalledTimes(1);
  });
});

describe('a screen that throws', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function openMalformedFacility() {
    const app = createTestApp();
    const facility = buildFacility({ closures: undefined });
    app.api.facilities.facilities.push(facility);
    await app.open();
    await pressButton('Facilities');
    return facility;
  }

  test('is replaced by an explanation', async () => {
    await openMalformedFacility();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is drawn from a new response after Retry', async () => {
    const facility = await openMalformedFacility();
    await screen.findByText('Something went wrong');
    facility.closures = [];

    await pressButton('Retry');
    await pressButton('Facilities');

    expect(await screen.findByText(facility.name)).toBeOnTheScreen();
  });
});
