import { advanceTime, createTestApp, pressButton, screen } from '../../../../dev/testing/renderApp';

async function openMyPass() {
  const app = createTestApp();
  await app.open();
  await pressButton(/My pass/);
  return app;
}

test('My pass opens in one tap at full brightness', async () => {
  const { services } = await openMyPass();

  expect(await screen.findByLabelText('QR code')).toBeOnTheScreen();
  expect(services.display.brightenScreen).toHaveBeenCalledTimes(1);
});

test('the code refreshes every 60 seconds', async () => {
  const { api } = await openMyPass();

  await advanceTime(61_000);
  await advanceTime(61_000);

  expect(api.listRequests('GET /passes/owner')).toHaveLength(3);
});

test('the code does not refresh while it is not shown', async () => {
  const { api } = await openMyPass();

  await pressButton('Back');
  await advanceTime(130_000);

  expect(api.listRequests('GET /passes/owner')).toHaveLength(1);
});

test('a valid code survives an offline restart', async () => {
  const app = await openMyPass();
  await app.setOnline(false);
  await advanceTime(70_000);

  await app.restart('/my-pass');

  expect(screen.getByText('Valid for 19 s more')).toBeOnTheScreen();
});

test('an expired code is not shown offline', async () => {
  const app = await openMyPass();
  await app.setOnline(false);

  await advanceTime(92_000);

  expect(screen.queryByLabelText('QR code')).not.toBeOnTheScreen();
  expect(screen.getByText('Your pass needs a connection to get a new code.')).toBeOnTheScreen();
});

test('without a code the owner is told to ask for a manual entry', async () => {
  const app = await openMyPass();
  await app.setOnline(false);

  await advanceTime(92_000);

  expect(screen.getByText('At the gate, ask the guard for a manual entry.')).toBeOnTheScreen();
  expect(screen.queryByText(/Hold the code up/)).not.toBeOnTheScreen();
});
