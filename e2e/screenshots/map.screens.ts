import { getButton } from '../support/fixtures';

import { captureScreen } from './captureScreen';

captureScreen('map', { login: 'owner', path: '/map' });
captureScreen('map-search', {
  login: 'owner',
  path: '/map',
  prepare: (page) => page.getByRole('searchbox').fill('palm'),
});
captureScreen('map-no-match', {
  login: 'owner',
  path: '/map',
  prepare: (page) => page.getByRole('searchbox').fill('airport'),
});
captureScreen('map-place', {
  login: 'owner',
  path: '/map',
  async prepare(page) {
    await page.getByRole('searchbox').fill('B12');
    await getButton(page, /B12/).click();
  },
});
captureScreen('map-nearby', {
  login: 'owner',
  path: '/map',
  prepare: (page, { map }) => getButton(page, new RegExp(map.nearby)).click(),
});
