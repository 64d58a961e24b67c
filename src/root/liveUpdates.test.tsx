import { buildRegistration } from '../../dev/api/resources/account';
import { advanceTime, createTestApp, screen } from '../../dev/testing/renderApp';

async function openConsole() {
  const app = createTestApp({ role: 'staff' });
  await app.open();
  app.sockets[0].accept();
  await advanceTime(1_000);
  return app;
}

test('the token is the first message and is not in the URL', async () => {
  const { sockets } = await openConsole();

  expect(sockets[0]).toMatchObject({ url: 'ws://127.0.0.1/ws', sentMessages: ['token'] });
});

test('an event refreshes the open list', async () => {
  const { api, sockets } = await openConsole();
  api.account.registrations.push(buildRegistration());

  sockets[0].announce(['registrations']);
  await advanceTime(1_000);

  expect(screen.getByText('Omar Hassan')).toBeOnTheScreen();
});

test('a burst of events causes one refetch', async () => {
  const { api, sockets } = await openConsole();

  for (let index = 0; index < 10; index += 1) sockets[0].announce(['registrations']);
  await advanceTime(1_000);

  expect(api.listRequests('GET /registrations')).toHaveLength(2);
});

test('a change made while the socket was down shows after it reconnects', async () => {
  const { api, sockets } = await openConsole();
  sockets[0].close();
  api.account.registrations.push(buildRegistration());
  await advanceTime(2_000);

  sockets[1].accept();

  expect(await screen.findByText('Omar Hassan')).toBeOnTheScreen();
});

test('each failed connection waits longer', async () => {
  const { sockets } = await openConsole();
  sockets[0].close();
  await advanceTime(2_000);

  sockets[1].close();
  await advanceTime(1_999);

  expect(sockets).toHaveLength(2);
});
