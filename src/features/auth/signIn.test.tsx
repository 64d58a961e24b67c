import { fireEvent } from '@testing-library/react-native';

import { advanceTime, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

async function openCodeScreen() {
  const app = createTestApp(null);
  await app.open();
  await typeText('E-mail address', 'mona@example.com');
  await pressButton('Send me a code');
  return app;
}

test('the sixth digit signs in and opens Home', async () => {
  await openCodeScreen();

  await typeText('Sign-in code', '042917');

  expect(await screen.findByText(/Good evening,\sMona/)).toBeOnTheScreen();
});

test('a code typed in Arabic digits is sent as Latin digits', async () => {
  const { api } = await openCodeScreen();

  await typeText('Sign-in code', '٠٤٢٩١٧');

  expect(api.listRequests('POST /auth/verify')[0].body).toEqual({ email: 'mona@example.com', code: '042917' });
});

async function typeWrongCode() {
  const { api } = await openCodeScreen();
  api.failRoute('POST /auth/verify', {
    status: 401,
    code: 'wrong_sign_in_code',
    fields: { code: 'wrong_sign_in_code' },
  });
  await typeText('Sign-in code', '111111');
  api.restoreRoute('POST /auth/verify');
}

const appendToCode = (text: string) =>
  typeText('Sign-in code', screen.getByLabelText('Sign-in code').props.value + text);

const listShownDigits = () =>
  screen.queryAllByText(/^\d$/, { includeHiddenElements: true }).map(({ props }) => props.children);

test('a wrong code is explained beside the field and stays shown', async () => {
  await typeWrongCode();

  expect(await screen.findByRole('alert', { name: /That code is not right/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(listShownDigits()).toEqual([...'111111']);
});

test('a digit typed after a wrong code starts a new code', async () => {
  await typeWrongCode();

  await appendToCode('4');

  expect(listShownDigits()).toEqual(['4']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Backspace clears a wrong code', async () => {
  await typeWrongCode();

  fireEvent(screen.getByLabelText('Sign-in code'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  await advanceTime(50);

  expect(listShownDigits()).toEqual([]);
});

test('a code pasted after a wrong code signs in', async () => {
  await typeWrongCode();

  await appendToCode('042917');

  expect(await screen.findByText(/Good evening,\sMona/)).toBeOnTheScreen();
});

test('a code that cannot be sent stays typed', async () => {
  const { api } = await openCodeScreen();
  api.failRoute('POST /auth/verify', 'unreachable');

  await typeText('Sign-in code', '111111');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('111111');
});

test('a code that cannot be sent is reported in a toast', async () => {
  const { api } = await openCodeScreen();
  api.failRoute('POST /auth/verify', 'unreachable');

  await typeText('Sign-in code', '111111');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/Could not reach the server/);
});

test('a toast that has timed out is hidden from screen readers', async () => {
  const { api } = await openCodeScreen();
  api.failRoute('POST /auth/verify', 'unreachable');
  await typeText('Sign-in code', '111111');
  await screen.findByTestId('toast');

  await advanceTime(6_000);

  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a new code can be sent after a minute', async () => {
  const { api } = await openCodeScreen();

  await advanceTime(61_000);
  await pressButton('Send a new code');

  expect(api.listRequests('POST /auth/code')).toHaveLength(2);
});

test('a timeout keeps the address and offers Retry', async () => {
  const app = createTestApp(null);
  app.api.failRoute('POST /auth/code', 'timeout');
  await app.open();

  await typeText('E-mail address', 'mona@example.com');
  await pressButton('Send me a code');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mona@example.com');
});

test('a malformed address is not sent', async () => {
  const app = createTestApp(null);
  await app.open();

  await typeText('E-mail address', 'mona');
  await pressButton('Send me a code');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(app.api.requests).toEqual([]);
});
