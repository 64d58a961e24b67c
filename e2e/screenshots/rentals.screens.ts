import type { Page } from '@playwright/test';

import { callApi, createOwner } from '../support/api';
import { getButton, getField } from '../support/fixtures';

import { captureScreen, type Messages } from './captureScreen';

const findListingPath = (prefix: string, query: string) => async (token: string) => {
  const { id } = await callApi(token, 'GET /me');
  const { results } = await callApi(token, `GET /listings?${query.replace('{me}', id)}`);
  return `${prefix}/${results[0].id}`;
};
const openMyListings = (page: Page, { rentals }: Messages) =>
  page.getByRole('tab', { name: rentals.tabs.mine }).click();
const openPriceFilter = (page: Page, { rentals }: Messages) => getButton(page, rentals.filter.price).click();

captureScreen('rentals', { login: 'owner', path: '/rentals' });
captureScreen('rentals-price', { login: 'owner', path: '/rentals', prepare: openPriceFilter });
captureScreen('rentals-no-match', {
  login: 'owner',
  path: '/rentals',
  async prepare(page, messages) {
    await openPriceFilter(page, messages);
    await getField(page, messages.rentals.filter.maxPrice).fill('1000');
    await getButton(page, messages.rentals.filter.apply).click();
  },
});
captureScreen('rentals-mine', { login: 'coOwner', path: '/rentals', prepare: openMyListings });
captureScreen('rentals-mine-empty', {
  login: async () => (await createOwner()).token,
  path: '/rentals',
  prepare: openMyListings,
});
captureScreen('listing', { login: 'owner', path: findListingPath('/rentals', 'bedrooms=3') });
captureScreen('listing-own', { login: 'coOwner', path: findListingPath('/rentals', 'ownerId={me}&status=live') });
captureScreen('listing-rejected', {
  login: 'owner',
  path: findListingPath('/rentals', 'ownerId={me}&status=rejected'),
});
captureScreen('listing-form', { login: 'coOwner', path: '/rentals/new' });
captureScreen('staff-rentals', { login: 'staff', path: '/staff/rentals' });
captureScreen('staff-listing', { login: 'staff', path: findListingPath('/staff/rentals', 'status=pending') });
