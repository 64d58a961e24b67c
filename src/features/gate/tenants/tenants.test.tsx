import { fireEvent } from '@testing-library/react-native';

import { parseWallTime } from '@/utils/compoundTime';

import { buildTenant } from '../../../../dev/api/resources/gate';
import { createTestApp, pressButton, screen, typeText } from '../../../../dev/testing/renderApp';

async function openTenant() {
  const app = createTestApp();
  app.api.gate.tenants.push(buildTenant());
  await app.open('/tenants');
  await pressButton(/Yasmin Raouf/);
  return app;
}

async function saveLeaseEnd(day: string) {
  await pressButton('Edit tenant');
  await pressButton(/^Lease end/);
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', parseWallTime(day));
  await pressButton('Save');
}

test('a new tenant gets a year by default', async () => {
  const app = createTestApp();
  await app.open('/tenants/new');

  await typeText('Tenant’s name', 'Yasmin Raouf');
  await typeText('Phone number', '01225550109');
  await pressButton('Save');

  expect(await screen.findByText('9 Jan 2028')).toBeOnTheScreen();
});

test('a new lease end shows on the pass', async () => {
  await openTenant();

  await saveLeaseEnd('2027-06-30');

  expect(await screen.findByText('30 Jun 2027')).toBeOnTheScreen();
});

test('new lease dates prompt the owner until the new pass is shared', async () => {
  const { services } = await openTenant();
  await saveLeaseEnd('2027-06-30');
  expect(await screen.findByText(/The earlier pass no longer opens the gate/)).toBeOnTheScreen();

  await pressButton('Share new pass');

  expect(services.sharing.shareViewImage).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/The earlier pass no longer opens the gate/)).not.toBeOnTheScreen();
});

test('a removed tenant leaves the list', async () => {
  await openTenant();

  await pressButton('Remove');
  await pressButton('Remove');

  expect(await screen.findByText('No tenants yet')).toBeOnTheScreen();
});
