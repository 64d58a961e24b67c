import { buildRegistration } from '../../../dev/api/resources/account';
import { buildManagedUnit } from '../../../dev/api/resources/administration';
import { advanceTime, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

const UNIT_WITH_CONTACT = { id: 'unit-9', contactName: 'Hany Lotfy', contactPhone: '+201005550114' };

async function openQueue(registration = buildRegistration()) {
  const app = createTestApp({ role: 'staff' });
  app.api.account.registrations.push(registration);
  await app.open();
  return app;
}

test('signing up shows Pending approval', async () => {
  await createTestApp({ status: 'pending', fullName: '', phone: '', units: [] }).open();

  await typeText('Full name', 'Omar Hassan');
  await typeText('Phone number', '01005550104');
  await typeText('Building', 'B7');
  await typeText('Unit number', '12');
  await pressButton('Send for approval');

  expect(await screen.findByText('Pending approval')).toBeOnTheScreen();
});

test('approval opens Home without a restart', async () => {
  const app = createTestApp({ status: 'pending', latestRegistration: buildRegistration() });
  await app.open();

  app.api.account.me.status = 'approved';
  await advanceTime(6_000);

  expect(await screen.findByText(/Good evening/)).toBeOnTheScreen();
});

test('a disabled account cannot register', async () => {
  await createTestApp({ status: 'disabled', latestRegistration: buildRegistration() }).open();

  expect(await screen.findByText('Account disabled')).toBeOnTheScreen();
  expect(screen.queryByText('Correct my details')).not.toBeOnTheScreen();
});

test.each(['pending', 'rejected', 'disabled'] as const)('a %s account can call management', async (status) => {
  const app = createTestApp({ status, latestRegistration: buildRegistration(), managementNumber: '19123' });
  await app.open();

  await pressButton('Call management');

  expect(app.services.links.openDialer).toHaveBeenCalledWith('19123');
});

test('a further unit is listed as pending', async () => {
  await createTestApp().open('/units');

  await pressButton('Add a unit');
  await typeText('Building', 'B7');
  await typeText('Unit number', '12');
  await pressButton('Send for approval');

  expect(await screen.findByText('Waiting for management')).toBeOnTheScreen();
});

test('approving empties the queue', async () => {
  await openQueue();

  await pressButton('Approve');

  expect(await screen.findByText('No registrations waiting')).toBeOnTheScreen();
});

test('approving an owned unit warns first', async () => {
  const { api } = await openQueue(buildRegistration({ ownerNames: ['Tarek Aziz'] }));

  await pressButton('Approve');

  expect(screen.getByText('Add a co-owner?')).toBeOnTheScreen();
  expect(api.listRequests('POST /registrations/{id}/approve')).toEqual([]);
});

test('a phone that differs from the record is flagged, with a call to the contact', async () => {
  const { services } = await openQueue(buildRegistration({ unit: UNIT_WITH_CONTACT }));
  expect(await screen.findByText('Phone differs from the record')).toBeOnTheScreen();

  await pressButton('Call Hany Lotfy');

  expect(services.links.openDialer).toHaveBeenCalledWith('+201005550114');
});

test('a phone that differs from the record is approved only after a confirmation', async () => {
  const { api } = await openQueue(buildRegistration({ unit: UNIT_WITH_CONTACT }));
  await pressButton('Approve');
  expect(api.account.registrations[0].status).toBe('pending');

  await pressButton('Approve anyway');

  expect(api.account.registrations[0].status).toBe('approved');
});

test("a sale leads to the seller's ownership and back to the buyer's registration", async () => {
  const unit = buildManagedUnit();
  const { api } = await openQueue(buildRegistration({ unit, ownerNames: ['Tarek Aziz'] }));
  api.administration.units.push(unit);

  await pressButton('Approve');
  await pressButton('The unit was sold');
  await pressButton('End ownership, Tarek Aziz');
  await pressButton('End ownership');
  await pressButton('End ownership');
  await pressButton(/^Back to approve/);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('rejecting sends the reason', async () => {
  const { api } = await openQueue();

  await pressButton('Reject');
  await typeText('Reason', 'No such unit');
  await pressButton('Reject');

  expect(api.account.registrations[0]).toMatchObject({ status: 'rejected', rejectionReason: 'No such unit' });
});

test('a queue that failed to load offers Retry', async () => {
  const app = createTestApp({ role: 'staff' });
  app.api.failRoute('GET /registrations', 'timeout');
  await app.open();
  app.api.restoreRoute('GET /registrations');

  await pressButton('Retry');

  expect(await screen.findByText('No registrations waiting')).toBeOnTheScreen();
});
