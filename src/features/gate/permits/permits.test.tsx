import { fireEvent } from '@testing-library/react-native';

import { parseWallTime } from '@/utils/compoundTime';

import { SAMPLE_UNIT, SECOND_UNIT } from '../../../../dev/api/resources/account';
import { buildPermit } from '../../../../dev/api/resources/gate';
import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../../dev/testing/renderApp';

async function fillPermitForm(app = createTestApp()) {
  await app.open();
  await pressButton('Invite');
  await typeText('Visitor’s name', 'Karim Fathy');
  return app;
}

async function openPermit(permit = buildPermit()) {
  const app = createTestApp();
  app.api.gate.permits.push(permit);
  await app.open(`/permits/${permit.id}`);
  return app;
}

test('a permit for tonight reaches the share sheet in three taps and a name', async () => {
  const { services } = await fillPermitForm();

  await pressButton('Create permit');
  await pressButton('Share');

  expect(services.sharing.shareViewImage).toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining('Valid Sun 10 Jan, 18:00 – Sun 10 Jan, midnight'),
  );
});

test('a double tap sends one request', async () => {
  const { api } = await fillPermitForm();
  const button = screen.getByRole('button', { name: 'Create permit' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(50);

  expect(api.listRequests('POST /passes')).toHaveLength(1);
});

test('Retry after a timeout reuses the idempotency key', async () => {
  const { api } = await fillPermitForm();
  api.failRoute('POST /passes', 'timeout');

  await pressButton('Create permit');
  await pressButton('Retry');

  const [first, second] = api.listRequests('POST /passes');
  expect(second.idempotencyKey).toEqual(expect.stringMatching(first.idempotencyKey!));
});

test('an offline write fails at once and keeps the form', async () => {
  const app = await fillPermitForm();
  await app.setOnline(false);

  await pressButton('Create permit');

  expect(screen.getByText('You are offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visitor’s name')).toHaveDisplayValue('Karim Fathy');
});

test('an owner of two units chooses the unit', async () => {
  const { api } = await fillPermitForm(createTestApp({ units: [SAMPLE_UNIT, SECOND_UNIT] }));

  await chooseOption(SECOND_UNIT.label);
  await pressButton('Create permit');

  expect(api.gate.permits[0].unitId).toBe(SECOND_UNIT.id);
});

test('the Gate tab shows a permit that was just made for the other unit', async () => {
  await createTestApp({ units: [SAMPLE_UNIT, SECOND_UNIT] }).open('/gate');
  await pressButton('New permit');
  await typeText('Visitor’s name', 'Karim Fathy');
  await chooseOption(SECOND_UNIT.label);
  await pressButton('Create permit');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Karim Fathy/ })).toBeOnTheScreen();
});

test("the Gate tab's unit pill switches to the other unit's permits", async () => {
  const app = createTestApp({ units: [SAMPLE_UNIT, SECOND_UNIT] });
  app.api.gate.permits.push(buildPermit({ unitId: SECOND_UNIT.id }));
  await app.open('/gate');

  await pressButton(/Switch unit/);
  await chooseOption(SECOND_UNIT.label);

  expect(await screen.findByText('Karim Fathy')).toBeOnTheScreen();
});

test('a heading separates earlier permits from those that are active or inside', async () => {
  const app = createTestApp();
  app.api.gate.permits.push(
    buildPermit({ status: 'used', isInside: true }),
    buildPermit(),
    buildPermit({ status: 'revoked' }),
    buildPermit({ status: 'used' }),
  );
  await app.open('/gate');

  const labels = await screen.findAllByText(/^(Inside|Active|Earlier|Revoked|Used)$/);

  expect(labels.map(({ props }) => props.children)).toEqual(['Inside', 'Active', 'Earlier', 'Revoked', 'Used']);
});

async function pickDay(buttonName: RegExp, day: string) {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', parseWallTime(day));
  await advanceTime(50);
}

test('moving the start to a later day moves the end and clears the preset', async () => {
  await fillPermitForm();

  await pickDay(/^From: date/, '2027-01-14');

  expect(screen.getByText(/^Ends Thu 14 Jan, midnight/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Today' })).not.toBeChecked();
});

test('moving the start keeps a later end that the owner chose', async () => {
  await fillPermitForm();
  await pickDay(/^Until: date/, '2027-01-13');

  await pickDay(/^From: date/, '2027-01-11');

  expect(screen.getByText(/^Ends Tue 12 Jan, midnight/)).toBeOnTheScreen();
});

test('a chosen preset stays selected while the clock advances', async () => {
  await fillPermitForm();
  await chooseOption('Tomorrow');
  await chooseOption('3 days');

  await advanceTime(16 * 60_000);

  expect(screen.getByRole('radio', { name: '3 days' })).toBeChecked();
});

test('leaving a filled form asks first', async () => {
  await fillPermitForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('revoking needs a confirmation and then shows Revoked', async () => {
  await openPermit();

  await pressButton('Revoke');
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test.each(['active', 'used'] as const)(
  'Invite again starts from the visitor of a permit that is %s',
  async (status) => {
    await openPermit(buildPermit({ status }));

    await pressButton('Invite again');

    expect(await screen.findByLabelText('Visitor’s name')).toHaveDisplayValue('Karim Fathy');
  },
);

test('a cached permit reads Expired once its window has passed', async () => {
  await openPermit(buildPermit({ validTo: '2027-01-10T18:01:00+02:00' }));

  await advanceTime(120_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});
