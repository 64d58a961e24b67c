import type { Page } from '@playwright/test';

import { callApi, createOwner } from '../support/api';
import { chooseDay } from '../support/facilities';
import { getButton, getField } from '../support/fixtures';

import { breakRoute, captureScreen, type Messages } from './captureScreen';

const findFacilityPath = (name: string, pattern: string) => async (token: string) => {
  const { results } = await callApi(token, 'GET /facilities');
  return pattern.replace('{id}', results.find((facility: { name: string }) => facility.name === name).id);
};
const createOwnerToken = async () => (await createOwner()).token;
const bookingPath = findFacilityPath('Aqua park', '/facilities/{id}');
const schedulePath = findFacilityPath('Aqua park', '/staff/facilities/{id}');

async function chooseSlot(page: Page, { facilities }: Messages, daysAhead: number) {
  await chooseDay(page, daysAhead);
  await page.getByRole('radio', { name: /^15:00/ }).click();
  await getField(page, facilities.guests).fill('2');
}

captureScreen('facilities', { login: 'owner', path: '/facilities' });
captureScreen('facilities-error', {
  login: 'owner',
  path: '/facilities',
  beforeLoad: breakRoute('/facilities', 'fail'),
});
captureScreen('booking', {
  login: 'owner',
  path: bookingPath,
  prepare: (page, messages) => chooseSlot(page, messages, 2),
});
captureScreen('booking-closed', {
  login: 'coOwner',
  path: findFacilityPath('Football pitch', '/facilities/{id}'),
  prepare: (page) => chooseDay(page, 4),
});
captureScreen('booking-confirmed', {
  login: createOwnerToken,
  path: bookingPath,
  async prepare(page, messages) {
    await chooseSlot(page, messages, 3);
    await getButton(page, /15:00/).click();
    await page.getByRole('dialog').waitFor();
  },
});
captureScreen('booking-failed', {
  login: 'owner',
  path: bookingPath,
  beforeLoad: breakRoute('/bookings', 'fail'),
  async prepare(page, messages) {
    await chooseSlot(page, messages, 2);
    await getButton(page, /15:00/).click();
    await page.getByTestId('toast').waitFor();
  },
});
captureScreen('bookings', { login: 'owner', path: '/bookings' });
captureScreen('bookings-empty', { login: createOwnerToken, path: '/bookings' });
captureScreen('staff-facilities', { login: 'staff', path: '/staff/facilities' });
captureScreen('staff-facility', { login: 'staff', path: schedulePath, prepare: (page) => chooseDay(page, 2) });
captureScreen('staff-facility-form', {
  login: 'staff',
  path: findFacilityPath('Aqua park', '/staff/facilities/{id}/edit'),
});
captureScreen('staff-facility-closure', {
  isLoading: true,
  login: 'staff',
  path: schedulePath,
  async prepare(page, { facilities: { staff } }) {
    await chooseDay(page, 2);
    await getButton(page, staff.closeForDates).click();
    await getButton(page, staff.closeConfirm).click();
    await getButton(page, staff.affectedConfirm).waitFor();
  },
});
captureScreen('staff-slot-bookings', {
  login: 'staff',
  path: schedulePath,
  async prepare(page) {
    await chooseDay(page, 2);
    await getButton(page, /^11:00/).click();
  },
});
