import { fireEvent, waitFor } from '@testing-library/react-native';

import { buildPermit } from '../../../dev/api/resources/gate';
import { buildInboxEntry } from '../../../dev/api/resources/notifications';
import { advanceTime, createTestApp, pressButton, screen } from '../../../dev/testing/renderApp';

function createAppWithArrival() {
  const app = createTestApp();
  const permit = buildPermit();
  const entry = buildInboxEntry({ recordId: permit.id });
  app.api.gate.permits.push(permit);
  app.api.notifications.inbox.push(entry);
  return { ...app, entry };
}

test('the handle is sent once, not at every launch', async () => {
  const app = createTestApp();
  await app.open();

  await app.restart();

  expect(app.api.listRequests('POST /devices').map(({ body }) => body)).toEqual([
    { platform: 'android', pushHandle: 'push-handle' },
  ]);
});

test('the permission is asked for once', async () => {
  const app = createTestApp();
  app.phone.pushPermission = 'askable';
  await app.open();

  await app.restart();

  expect(app.services.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a received push updates the bell', async () => {
  const { api, phone, open } = createTestApp();
  await open();
  api.notifications.inbox.push(buildInboxEntry());

  phone.receivePush();

  expect(await screen.findByRole('button', { name: 'Notifications · 1 unread' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the record', async () => {
  const { phone, entry, open } = createAppWithArrival();
  phone.launchNotificationId = entry.id;

  await open();

  expect(await screen.findByText('Visitor permit')).toBeOnTheScreen();
});

test('an inbox row opens its record and is marked as read', async () => {
  const { entry, open } = createAppWithArrival();
  await open('/notifications');

  await pressButton(/Your visitor is here/);

  expect(await screen.findByText('Visitor permit')).toBeOnTheScreen();
  expect(entry.isRead).toBe(true);
});

test('an inbox row without a screen is marked as read', async () => {
  const { entry, open } = createAppWithArrival();
  entry.kind = 'manual_entry';
  await open('/notifications');

  await pressButton(/Your visitor is here/);

  expect(entry.isRead).toBe(true);
});

test('opening a record marks all of its entries as read, and no other', async () => {
  const { api, entry, open } = createAppWithArrival();
  api.notifications.inbox.push(buildInboxEntry({ recordId: entry.recordId }), buildInboxEntry());

  await open(`/permits/${entry.recordId}`);

  await waitFor(() => expect(api.notifications.inbox.map(({ isRead }) => isRead)).toEqual([true, true, false]));
});

test('an entry that arrives while its record is open is marked as read', async () => {
  const { api, phone, entry, open } = createAppWithArrival();
  await open(`/permits/${entry.recordId}`);
  await waitFor(() => expect(entry.isRead).toBe(true));
  const newEntry = buildInboxEntry({ recordId: entry.recordId });
  api.notifications.inbox.push(newEntry);

  phone.receivePush();

  await waitFor(() => expect(newEntry.isRead).toBe(true));
});

test('a denied permission shows a banner that leads to Settings', async () => {
  const { phone, services, open } = createTestApp();
  phone.pushPermission = 'blocked';
  await open('/notification-settings');

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a phone that cannot get a handle shows a banner', async () => {
  const { services, open } = createTestApp();
  services.push.register.mockRejectedValue(new Error('No Firebase configuration'));

  await open('/notification-settings');

  expect(await screen.findByText('Notifications are not set up')).toBeOnTheScreen();
});

test('switching a topic off mutes all of its kinds', async () => {
  const { api, open } = createTestApp();
  await open('/notification-settings');

  fireEvent(await screen.findByLabelText('Visitors at the gate'), 'valueChange', false);
  await advanceTime(50);

  expect(api.notifications.settings.mutedKinds).toEqual([
    'permit_used',
    'permit_revoked',
    'tenant_pass_revoked',
    'manual_entry',
  ]);
});

test('signing out offline invalidates the handle', async () => {
  const app = createTestApp();
  await app.open('/profile');
  await app.setOnline(false);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(app.services.push.unregister).toHaveBeenCalled();
});
