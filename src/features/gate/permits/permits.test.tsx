import { fireEvent } from '@testing-library/react-native';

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
    expect.stringContaining('Valid Sun 10 Jan, 18:00 – Mon 11 Jan, 00:00'),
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

test('Invite again starts from the earlier visitor', async () => {
  await openPermit(buildPermit({ status: 'used' }));

  await pressButton('Invite again');

  expect(await screen.findByLabelText('Visitor’s name')).toHaveDisplayValue('Karim Fathy');
});

test('a cached permit reads Expired once its window has passed', async () => {
  await openPermit(buildPermit({ validTo: '2027-01-10T18:01:00+02:00' }));

  await advanceTime(120_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});
