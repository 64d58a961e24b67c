import { buildPerson } from '../../../dev/api/resources/administration';
import { chooseOption, createTestApp, pressButton, screen } from '../../../dev/testing/renderApp';

async function openPeople(...people: ReturnType<typeof buildPerson>[]) {
  const app = createTestApp({ role: 'staff' });
  app.api.administration.people.push(...people);
  await app.open('/staff/menu');
  await pressButton(/^People/);
  return app;
}

async function disableSayed() {
  await pressButton(/Sayed Mahmoud/);
  await pressButton('Disable account');
  await pressButton('Disable account');
}

test('the Guards filter leaves out owners', async () => {
  await openPeople(buildPerson(), buildPerson({ role: 'owner', fullName: 'Dina Lotfy' }));
  await screen.findByText('Dina Lotfy');

  await chooseOption('Guards');

  expect(await screen.findByText('Sayed Mahmoud')).toBeOnTheScreen();
  expect(screen.queryByText('Dina Lotfy')).toBeNull();
});

test('a disabled guard can be enabled again', async () => {
  await openPeople(buildPerson());
  await disableSayed();

  await pressButton(/Sayed Mahmoud/);
  await pressButton('Enable account');

  expect(await screen.findByText('Sayed Mahmoud has access again')).toBeOnTheScreen();
});

test('disabling the last staff account is refused with the reason', async () => {
  const { api } = await openPeople(buildPerson({ role: 'staff' }));
  api.failRoute('POST /users/{id}/disable', { status: 409, code: 'last_staff' });

  await disableSayed();

  expect(await screen.findByText(/only staff account/)).toBeOnTheScreen();
});
