import { act } from '@testing-library/react-native';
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
