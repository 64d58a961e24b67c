import { fireEvent } from '@testing-library/react-native';

import { buildGateEvent, buildManualEntry } from '../../../dev/api/resources/gate';
import { advanceTime, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

const USED_SCAN = { result: 'denied', reason: 'already_used', canRecordEntry: false } as const;
const INSIDE = { isInside: true, lastEntryAt: '2027-01-10T09:53:00+02:00' };

async function openScanner() {
  const app = createTestApp({ role: 'guard' });
  await app.open();
  return app;
}

async function showCode(callbackCount = 1) {
  const camera = await screen.findByTestId('camera');
  for (let index = 0; index < callbackCount; index += 1) fireEvent(camera, 'code', 'payload');
  await advanceTime(50);
}

test('five camera callbacks send one request', async () => {
  const { api } = await openScanner();

  await showCode(5);

  expect(api.listRequests('POST /scans')).toHaveLength(1);
});

test('one tap admits the visitor and returns to the camera', async () => {
  const { api } = await openScanner();
  await showCode();

  await pressButton('Record entry');

  expect(api.gate.events[0].direction).toBe('in');
  expect(screen.queryByText('Karim Fathy')).not.toBeOnTheScreen();
});

test('a recorded code that stays in view is not scanned again', async () => {
  const { api } = await openScanner();
  await showCode();
  await pressButton('Record entry');

  for (let second = 0; second < 5; second += 1) {
    await showCode();
    await advanceTime(1_000);
  }

  expect(api.listRequests('POST /scans')).toHaveLength(1);
});

test('a used pass offers an exit and no entry', async () => {
  const { api } = await openScanner();
  Object.assign(api.gate.nextScan, USED_SCAN);

  await showCode();

  expect(screen.getByRole('button', { name: 'Record exit' })).toBeOnTheScreen();
  expect(screen.queryByText('Record entry')).not.toBeOnTheScreen();
});

test.each([
  ['a used permit', { ...USED_SCAN, ...INSIDE }, 'Inside since 09:53'],
  ['a valid permit', { multiEntry: true, ...INSIDE }, 'Inside since 09:53'],
  [
    'an entry on an earlier day',
    { ...INSIDE, lastEntryAt: '2027-01-07T21:00:00+02:00' },
    'Inside since Thu 7 Jan, 21:00',
  ],
])('the result of %s says since when the holder is inside', async (_, scan, expected) => {
  const { api } = await openScanner();
  Object.assign(api.gate.nextScan, scan);

  await showCode();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a holder who has left is not shown as inside', async () => {
  const { api } = await openScanner();
  Object.assign(api.gate.nextScan, INSIDE, { isInside: false });

  await showCode();

  expect(screen.getByText('Karim Fathy')).toBeOnTheScreen();
  expect(screen.queryByText(/Inside since/)).not.toBeOnTheScreen();
});

test('a valid pass that is inside still admits in one tap', async () => {
  const { api } = await openScanner();
  Object.assign(api.gate.nextScan, INSIDE);
  await showCode();

  await pressButton('Record entry');

  expect(api.gate.events[0].direction).toBe('in');
});

test("a tenant pass shows the lease's dates", async () => {
  const { api } = await openScanner();
  const window = { validFrom: '2027-01-01T00:00:00+02:00', validTo: '2027-07-01T00:00:00+03:00' };
  Object.assign(api.gate.nextScan, { holderKind: 'tenant', ...window });

  await showCode();

  expect(screen.getByText('1 Jan 2027 – 30 Jun 2027')).toBeOnTheScreen();
});

test.each([
  [{}, 'success'],
  [USED_SCAN, 'error'],
])('the result %j vibrates as %s', async (scan, signal) => {
  const { api, services } = await openScanner();
  Object.assign(api.gate.nextScan, scan);

  await showCode();

  expect(services.haptics.playSignal).toHaveBeenCalledWith(signal);
});

test('an entry that another gate won turns red', async () => {
  const { api } = await openScanner();
  api.failRoute('POST /scans/{id}/record', { status: 409, code: 'already_used' });
  await showCode();

  await pressButton('Record entry');

  expect(screen.getByRole('heading', { name: 'Already used' })).toBeOnTheScreen();
});

test.each(['timeout', { status: 503, code: 'service_unavailable' }] as const)(
  '%j cannot be verified',
  async (failure) => {
    const { api } = await openScanner();
    api.failRoute('POST /scans', failure);

    await showCode();

    expect(screen.getByText('Cannot verify – call management')).toBeOnTheScreen();
  },
);

test('an offline scan is not sent after reconnecting', async () => {
  const app = await openScanner();
  await app.setOnline(false);
  await showCode();

  await app.setOnline(true);

  expect(app.api.listRequests('POST /scans')).toEqual([]);
});

test('without the camera a pass ID can be typed', async () => {
  const app = createTestApp({ role: 'guard' });
  app.phone.cameraPermission = 'blocked';
  await app.open();

  await pressButton('Type pass ID');
  await typeText('Pass ID', '٤٨٢٠١ ٧٣٦٥٩');
  await pressButton('Check pass');

  expect(app.api.listRequests('POST /scans')[0].body).toEqual({ passId: '4820173659' });
});

test('the torch button switches the torch', async () => {
  await openScanner();

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('the Today log shows a new entry when it is opened again', async () => {
  await openScanner();
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  await screen.findByText('No scans today');
  fireEvent.press(screen.getByRole('tab', { name: 'Scan' }));
  await showCode();
  await pressButton('Record entry');

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(await screen.findByText('Entry')).toBeOnTheScreen();
});

test('the Today log is searched by name', async () => {
  const app = createTestApp({ role: 'guard' });
  app.api.gate.events.push(buildGateEvent(), buildManualEntry());
  await app.open('/guard/today');

  await typeText('Search by name', 'Fawzy');
  await advanceTime(500);

  expect(await screen.findByText('Mahmoud Fawzy')).toBeOnTheScreen();
  expect(screen.queryByText('Karim Fathy')).not.toBeOnTheScreen();
});
