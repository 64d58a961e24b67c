import { fireEvent } from '@testing-library/react-native';

import { parseWallTime } from '@/utils/compoundTime';

import { buildManagedUnit, buildPerson } from '../../../dev/api/resources/administration';
import { buildGateEvent, buildManualEntry } from '../../../dev/api/resources/gate';
import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../dev/testing/renderApp';

const ACTIVE_PASS = { status: 'active', validTo: null, isInside: false, isOverstaying: false } as const;

async function openAsStaff(path: string, event = buildGateEvent()) {
  const app = createTestApp({ role: 'staff' });
  app.api.gate.events.push(event);
  app.api.administration.units.push(buildManagedUnit());
  app.api.administration.people.push(buildPerson({ id: 'guard-1' }));
  await app.open(path);
  return { ...app, getLatestQuery: () => app.api.listRequests('GET /gate-events').at(-1)?.query };
}

async function openWithManualEntry(path: string) {
  const app = createTestApp({ role: 'guard' });
  app.api.gate.events.push(buildManualEntry());
  await app.open(path);
  return app;
}

async function sendManualEntry() {
  await typeText('Visitor’s name', 'Mahmoud Fawzy');
  await typeText('Building', 'B12');
  await typeText('Unit number', '4');
  await typeText('Reason for the visit', 'Delivery');
  await pressButton('Record entry');
}

test('the filters combine', async () => {
  const { getLatestQuery } = await openAsStaff('/staff/gate-log');

  await pressButton('Unit');
  await pressButton('B12 · 4');
  await pressButton('Guard');
  await pressButton('Sayed Mahmoud');
  await pressButton('Result');
  await chooseOption('Denied');

  expect(getLatestQuery()).toMatchObject({ unitId: 'unit-1', guardId: 'guard-1', result: 'denied' });
});

test('the log lists only entries on request', async () => {
  const { getLatestQuery } = await openAsStaff('/staff/gate-log');

  await pressButton('Entry or exit');
  await chooseOption('Entry');

  expect(getLatestQuery()).toMatchObject({ direction: 'in' });
});

test('picking one day applies it at once', async () => {
  const { getLatestQuery } = await openAsStaff('/staff/gate-log');

  await pressButton('Dates');
  await pressButton(/^One day,/);
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', parseWallTime('2027-01-05'));
  await advanceTime(50);

  expect(getLatestQuery()).toMatchObject({ dateFrom: '2027-01-05', dateTo: '2027-01-05' });
});

test('a last day before the first day selects that one day', async () => {
  const { getLatestQuery } = await openAsStaff('/staff/gate-log');

  await pressButton('Dates');
  await pressButton(/^To,/);
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', parseWallTime('2027-01-05'));
  await advanceTime(50);
  await pressButton('Show these dates');

  expect(getLatestQuery()).toMatchObject({ dateFrom: '2027-01-05', dateTo: '2027-01-05' });
});

test('the export carries the filters and the session token', async () => {
  const { services } = await openAsStaff('/staff/gate-log');
  await pressButton('Dates');
  await chooseOption('Yesterday');

  await pressButton('Export');

  expect(services.documents.shareCsvDownload).toHaveBeenCalledWith({
    url: 'http://127.0.0.1/gate-events/export?search=&dateFrom=2027-01-09&dateTo=2027-01-09',
    headers: { Authorization: 'Bearer token' },
    fileName: 'gate-log_2027-01-09.csv',
  });
});

test('a failed export says so', async () => {
  const { services } = await openAsStaff('/staff/gate-log');
  services.documents.shareCsvDownload.mockRejectedValue(new Error('The download failed.'));

  await pressButton('Export');

  expect(await screen.findByText(/Could not export the log/)).toBeOnTheScreen();
});

test('staff revoke a pass from its event', async () => {
  await openAsStaff('/staff/gate-log', buildGateEvent({ gatePass: { ...ACTIVE_PASS } }));
  await pressButton(/Karim Fathy/);

  await pressButton('Revoke pass');
  await pressButton('Revoke pass');
  await pressButton(/Karim Fathy/);

  expect(await screen.findByText('This pass is revoked.')).toBeOnTheScreen();
});

test("an owner's own pass cannot be revoked from the log", async () => {
  await openAsStaff('/staff/gate-log', buildGateEvent({ holderKind: 'owner', gatePass: ACTIVE_PASS }));

  await pressButton(/Karim Fathy/);

  expect(await screen.findByText('QR code')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke pass')).toBeNull();
});

test.each([
  ['with a permit', buildGateEvent()],
  ['with no pass', buildManualEntry({ holderName: 'Karim Fathy' })],
])('a visitor %s who is marked as left is no longer inside', async (_, entry) => {
  await openAsStaff('/staff/visitors-inside', entry);
  await pressButton(/Karim Fathy/);

  await pressButton('Mark as left');
  await pressButton('Mark as left');

  expect(await screen.findByText('No visitors inside')).toBeOnTheScreen();
});

test("a guard's manual entry is marked in today's log", async () => {
  await createTestApp({ role: 'guard' }).open();
  await pressButton('Manual entry');

  await sendManualEntry();
  fireEvent.press(await screen.findByText('Today'));

  expect(await screen.findByText(/· manual · inside$/)).toBeOnTheScreen();
});

test('a manual entry for an unknown unit keeps what was typed', async () => {
  const app = createTestApp({ role: 'guard' });
  app.api.failRoute('POST /gate-events', { status: 422, code: 'unknown_unit', fields: { unitNumber: 'unknown_unit' } });
  await app.open('/guard/manual-entry');

  await sendManualEntry();

  expect(await screen.findAllByText(/There is no such unit/)).not.toHaveLength(0);
  expect(screen.getByDisplayValue('Mahmoud Fawzy')).toBeOnTheScreen();
});

test('a manual exit takes the visitor off the list', async () => {
  await openWithManualEntry('/guard/scan');
  await pressButton('Manual exit');

  await pressButton(/Mahmoud Fawzy/);
  await pressButton('Record exit');

  expect(await screen.findByText('Nobody inside without a pass')).toBeOnTheScreen();
});

test("a manual exit is recorded from today's log", async () => {
  await openWithManualEntry('/guard/today');

  await pressButton(/Mahmoud Fawzy/);
  await pressButton('Record exit');

  expect(await screen.findByText('Exit')).toBeOnTheScreen();
});
