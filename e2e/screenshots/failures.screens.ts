import { getText } from '../support/fixtures';
import { getStack } from '../support/stack';

import { captureScreen } from './captureScreen';

captureScreen('start-failure', {
  beforeLoad: (page) => page.addInitScript(() => localStorage.setItem('fakeKeychain', 'locked')),
});
captureScreen('crash', {
  login: 'owner',
  path: '/facilities',
  async beforeLoad(page) {
    // The fixture fails on a logged error, and React logs the one that this state is about.
    page.removeAllListeners('console');
    const malformedPage = { next: null, results: [{ id: 'malformed', active: true }] };
    await page.route(`${getStack().apiUrl}/facilities*`, (route) => route.fulfill({ json: malformedPage }));
  },
  prepare: (page, { common }) => getText(page, common.crashTitle).waitFor(),
});
