import { fireEvent } from '@testing-library/react-native';

import { buildContact } from '../../../dev/api/resources/emergency';
import { createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

function createAppWithContacts(role: 'owner' | 'guard' | 'staff') {
  const app = createTestApp({ role });
  app.api.emergency.contacts.push(
    buildContact({ isManagement: true }),
    buildContact({ label: 'Compound clinic', number: '+201005550122', order: 1 }),
  );
  return app;
}

test.each([
  [/^Call Ambulance/, '123'],
  [/^Call Compound clinic/, '+201005550122'],
])('check 11: after a cold start with no network and no earlier visit, %s opens the dialer', async (name, number) => {
  const app = createAppWithContacts('owner');
  await app.open();
  await app.setOnline(false);
  await app.restart();

  await pressButton(/Emergency/);
  await pressButton(name);

  expect(app.services.links.openDialer).toHaveBeenCalledWith(number);
});

test('the national numbers show when the list has never loaded', async () => {
  const app = createTestApp();
  app.phone.isOnline = false;

  await app.open('/emergency');

  expect(await screen.findAllByRole('button', { name: /^Call/ })).toHaveLength(7);
  expect(screen.getByText(/have not loaded yet/)).toBeOnTheScreen();
});

test('an offline guard calls management from Cannot verify', async () => {
  const app = createAppWithContacts('guard');
  await app.open();
  await app.setOnline(false);

  fireEvent(await screen.findByTestId('camera'), 'code', 'permit-payload');
  await pressButton('Call management');

  expect(app.services.links.openDialer).toHaveBeenCalledWith('+201005550120');
});

test('staff add a number', async () => {
  await createTestApp({ role: 'staff' }).open('/staff/emergency');

  await pressButton('Add number');
  await typeText('Name', 'Pharmacy');
  await typeText('Phone number', '19123');
  await pressButton('Save');

  expect(await screen.findByText('19123')).toBeOnTheScreen();
});

test('staff rename a number', async () => {
  await createAppWithContacts('staff').open('/staff/emergency');

  await pressButton('Edit Compound clinic');
  await typeText('Name', 'Night clinic');
  await pressButton('Save');

  expect(await screen.findByText('Night clinic')).toBeOnTheScreen();
});

test('staff move a number up', async () => {
  const app = createAppWithContacts('staff');
  await app.open('/staff/emergency');

  await pressButton('Move Compound clinic up');

  expect(app.api.listRequests('PATCH /emergency-contacts/{id}')).toMatchObject([{ body: { order: 0 } }]);
});

test('staff delete a number after confirming', async () => {
  await createAppWithContacts('staff').open('/staff/emergency');

  await pressButton('Delete Compound clinic');
  await pressButton('Delete');

  expect(screen.queryByText('Compound clinic')).toBeNull();
});
