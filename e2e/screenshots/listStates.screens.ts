import { getButton, getText } from '../support/fixtures';

import { breakRoute, captureScreen } from './captureScreen';

/** `name` is the list's tile on Services and its path. */
const LISTS = [
  { name: 'maintenance', apiPath: '/maintenance-requests' },
  { name: 'feedback', apiPath: '/feedback' },
  { name: 'facilities', apiPath: '/facilities' },
  { name: 'rentals', apiPath: '/listings' },
] as const;

for (const { name, apiPath } of LISTS) {
  captureScreen(`${name}-loading`, {
    login: 'owner',
    path: `/${name}`,
    beforeLoad: breakRoute(apiPath, 'hang'),
    prepare: (page) => page.getByRole('progressbar').waitFor(),
    isLoading: true,
  });
  captureScreen(`${name}-offline`, {
    login: 'owner',
    async prepare(page, { common, home, news }) {
      await getText(page, news.latest).waitFor();
      await page.context().setOffline(true);
      await getButton(page, home.tiles[name]).click();
      await getText(page, common.offlineTitle).waitFor();
    },
  });
}
