import { randomInt } from 'node:crypto';

import { createOwner } from '../support/api';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

test('check 10: a listing appears in Browse only after staff approve it', async ({ openApp }) => {
  const description = `Garden flat ${randomInt(1e6)}`;
  const ownerPage = await openApp((await createOwner()).token, { path: '/rentals' });
  await ownerPage.getByRole('tab', { name: 'My listings' }).click();
  await getButton(ownerPage, 'New listing').click();
  await getField(ownerPage, 'Price (EGP)').fill('18,500');
  await getField(ownerPage, 'Description').fill(description);
  await getButton(ownerPage, 'Send for review').click();
  await expect(getText(ownerPage, 'In review')).toBeVisible();

  const neighbourPage = await openApp(getSampleToken('owner'), { path: '/rentals' });
  await expect(getText(neighbourPage, 'per month')).toBeVisible();
  await expect(getText(neighbourPage, description)).toBeHidden();

  const staffPage = await openApp(getSampleToken('staff'), {
    path: '/staff/rentals',
    viewport: { width: 390, height: 2000 },
  });
  await getText(staffPage, description).click();
  await getButton(staffPage, 'Approve').click();
  await expect(getText(staffPage, 'The listing is live')).toBeVisible();

  await neighbourPage.reload();
  await getText(neighbourPage, description).click();
  await expect(getButton(neighbourPage, 'Contact owner')).toBeVisible();
});
