import type { Page } from '@playwright/test';

import { callApi, createOwner } from '../support/api';
import { getButton, getField } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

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

// These come last, because they add listings to the lists above.
async function createListing(token: string): Promise<string> {
  const { units } = await callApi(token, 'GET /me');
  const details = { bedrooms: 2, price: '12000', period: 'month', description: 'Furnished, with a garden.' };
  return (await callApi(token, 'POST /listings', { unitId: units[0].id, ...details })).id;
}

function editOpenListing(page: Page) {
  const [, id] = /rentals\/([^/]+)/.exec(page.url())!;
  const changes = { price: '14000', description: 'Furnished, with a garden and a new kitchen.' };
  return callApi(getSampleToken('owner'), `PATCH /listings/${id}`, changes);
}

captureScreen('listing-edit-conflict', {
  login: 'owner',
  path: async (token) => `/rentals/${await createListing(token)}/edit`,
  async prepare(page, { rentals }) {
    await getField(page, rentals.form.price).fill('9000');
    await editOpenListing(page);
    await getButton(page, rentals.form.submit).click();
    await getButton(page, rentals.conflict.replace).waitFor();
  },
});
captureScreen('staff-listing-edited', {
  login: 'staff',
  path: async () => `/staff/rentals/${await createListing(getSampleToken('owner'))}`,
  async prepare(page, { rentals, staff }) {
    await getButton(page, staff.approve).waitFor();
    await editOpenListing(page);
    await getButton(page, rentals.review.checked).waitFor();
  },
});

async function createOwnerWithLiveListing(): Promise<string> {
  const { token } = await createOwner();
  await callApi(getSampleToken('staff'), `POST /listings/${await createListing(token)}/approve`, {});
  return token;
}

const waitForLiveListingLink = (page: Page, { rentals }: Messages) =>
  getButton(page, rentals.alreadyLive.open).waitFor();

captureScreen('listing-form-already-live', {
  login: createOwnerWithLiveListing,
  path: '/rentals/new',
  prepare: waitForLiveListingLink,
});
captureScreen('staff-listing-already-live', {
  login: 'staff',
  path: async () => `/staff/rentals/${await createListing(await createOwnerWithLiveListing())}`,
  prepare: waitForLiveListingLink,
});
