import { act, isHiddenFromAccessibility } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestApp, pressButton, screen } from '../../../dev/testing/renderApp';

test('signing out other devices replaces the saved owner code', async () => {
  const { api, open } = createTestApp();
  await open('/gate');
  await screen.findByText(/New code in/);
  act(() => router.push('/profile'));

  await pressButton(/Sign out other devices/);
  await pressButton('Sign out other devices');
  await screen.findByText('Other devices are signed out');
  await pressButton('Back');

  expect(api.listRequests('GET /passes/owner')).toHaveLength(2);
});

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete for good');
}

test('Delete account states its consequences before it sends anything', async () => {
  const { api, open } = createTestApp();
  await open('/profile');

  await pressButton(/Delete account/);

  expect(await screen.findByText(/permits stop working at once/)).toBeOnTheScreen();
  expect(api.listRequests('DELETE /me')).toEqual([]);
});

test('a deleted account leaves the phone signed out', async () => {
  const { phone, open } = createTestApp();
  await open('/profile/delete');

  await confirmDeletion();

  expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
  expect(phone.token).toBeNull();
});

test('a refused deletion keeps the session', async () => {
  const { api, phone, open } = createTestApp({ role: 'staff' });
  api.failRoute('DELETE /me', { status: 409, code: 'last_staff' });
  await open('/profile/delete');

  await confirmDeletion();

  expect(await screen.findByText(/only staff account/)).toBeOnTheScreen();
  expect(phone.token).toBe('token');
});

test('an open dialog hides the screen from screen readers', async () => {
  await createTestApp().open('/profile');

  await pressButton('Sign out');

  expect(isHiddenFromAccessibility(screen.getByText('Profile', { includeHiddenElements: true }))).toBe(true);
});

test('closing a dialog returns the screen to screen readers', async () => {
  await createTestApp().open('/profile');
  await pressButton('Sign out');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
