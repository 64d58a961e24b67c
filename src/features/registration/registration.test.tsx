import { buildRegistration } from '../../../dev/api/resources/account';
import { advanceTime, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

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
