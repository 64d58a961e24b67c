import type { Page } from '@playwright/test';

import { createOwner } from '../support/api';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { chooseLibraryPhotos, createMaintenanceRequest, createNoisyJpeg } from '../support/maintenance';
import { getSampleToken } from '../support/stack';

const PHOTO_LABELS = { add: 'Add a photo', library: 'Choose from library' };
const DESCRIPTION = 'The kitchen sink leaks into the cabinet.';

async function expectLoadedThumbnails(page: Page, count: number) {
  for (let number = 1; number <= count; number++) {
    const image = getButton(page, `Photo ${number} of ${count}`).locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', 480);
  }
}

async function describePlumbingFault(page: Page, description: string) {
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await getField(page, 'Description').fill(description);
}

async function confirmAction(page: Page, label: string) {
  await getButton(page, label).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('check 2: a plumbing request with 2 photos appears as submitted with both', async ({ openApp }) => {
  const page = await openApp((await createOwner()).token);
  await getButton(page, 'Maintenance').click();
  await expect(getText(page, 'No requests yet')).toBeVisible();

  await getButton(page, 'New request').click();
  await describePlumbingFault(page, DESCRIPTION);
  await chooseLibraryPhotos(page, PHOTO_LABELS, [await createNoisyJpeg(800, 600), await createNoisyJpeg(640, 480)]);
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: 'Plumbing' })).toBeVisible();
  await expectLoadedThumbnails(page, 2);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Plumbing.*Submitted/)).toBeVisible();
});

test('check 3: an accepted quote of 350.00 shows through to completed', async ({ openApp }) => {
  const owner = await createOwner();
  const id = await createMaintenanceRequest(owner, { assign: { assigneeName: 'Hany' } });
  const staffPage = await openApp(getSampleToken('staff'), { path: `/staff/maintenance/${id}` });
  await getButton(staffPage, 'Set cost').click();
  await getField(staffPage, 'Cost in EGP').fill('350');
  await getButton(staffPage, 'Send quote').click();

  const page = await openApp(owner.token);
  await getButton(page, /Quote ready: EGP\s350.00/).click();
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('listitem').filter({ hasText: /Approved.*by Sample Owner/ })).toBeVisible();
  await expect(getText(page, 'EGP 350.00')).toBeVisible();

  await confirmAction(staffPage, 'Start work');
  await confirmAction(staffPage, 'Mark completed');
  await expect(getText(page, 'Final cost')).toBeVisible();
  await expect(getText(page, 'EGP 350.00')).toBeVisible();
});

test('check 4: a 5-character description blocks Submit with a length message', async ({ openApp }) => {
  const page = await openApp((await createOwner()).token, { path: '/maintenance/new' });

  await describePlumbingFault(page, 'Leaks');
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Use at least 10 characters.')).toBeVisible();
  await expect(page).toHaveURL(/\/maintenance\/new$/);
});

test('a 12-megapixel photo is uploaded as under 600 KB', async ({ openApp }) => {
  const page = await openApp((await createOwner()).token, { path: '/maintenance/new' });
  await describePlumbingFault(page, DESCRIPTION);
  await chooseLibraryPhotos(page, PHOTO_LABELS, [await createNoisyJpeg(4000, 3000)]);
  await getButton(page, 'Photo 1 of 1').waitFor();

  const upload = page.waitForResponse((response) => response.url().endsWith('/media') && response.status() === 201);
  await getButton(page, 'Submit').click();

  const headers = await (await upload).request().allHeaders();
  expect(Number(headers['content-length'])).toBeLessThan(600_000);
});

test('a draft with a photo survives a failed upload and a restart', async ({ openApp }) => {
  const page = await openApp((await createOwner()).token, { path: '/maintenance/new' });
  await describePlumbingFault(page, DESCRIPTION);
  await chooseLibraryPhotos(page, PHOTO_LABELS, [await createNoisyJpeg(640, 480)]);
  await getButton(page, 'Photo 1 of 1').waitFor();
  await page.route('**/media', (route) => route.abort());
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.unroute('**/media');
  await page.reload();
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: 'Plumbing' })).toBeVisible();
  await expectLoadedThumbnails(page, 1);
});
