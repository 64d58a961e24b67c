import { callApi, createOwner } from '../support/api';
import { bookTomorrow, chooseDay, createFacility } from '../support/facilities';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

test('check 9: a slot with 18 of 20 booked refuses 3 guests and takes 2', async ({ openApp }) => {
  const facility = await createFacility();
  await bookTomorrow(await createOwner(), facility.id, 18);
  const page = await openApp((await createOwner()).token, { path: `/facilities/${facility.id}` });
  await chooseDay(page, 1);
  await page.getByRole('radio', { name: '15:00 – 17:00, 2 places left' }).click();
  await getField(page, 'Guests').fill('3');

  await getButton(page, /^Book .* for 3$/).click();
  await expect(getText(page, 'This time does not have enough places left.')).toBeVisible();

  await getButton(page, 'Decrease Guests').click();
  await getButton(page, /^Book .* for 2$/).click();
  await expect(getText(page, 'Booking confirmed')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('radio', { name: '15:00 – 17:00, Full' })).toBeVisible();
});

test('a closure cancels the bookings that staff confirmed', async ({ openApp }) => {
  const facility = await createFacility();
  const owner = await createOwner();
  const booking = await bookTomorrow(owner, facility.id, 2);
  const page = await openApp(getSampleToken('staff'), { path: `/staff/facilities/${facility.id}` });

  await chooseDay(page, 1);
  await getButton(page, 'Close for dates').click();
  await getButton(page, 'Close these days').click();
  await getButton(page, 'Cancel bookings and save').click();

  await expect(getButton(page, 'Reopen')).toBeVisible();
  expect(await callApi(owner.token, `GET /bookings/${booking.id}`)).toMatchObject({ status: 'cancelled' });
});
