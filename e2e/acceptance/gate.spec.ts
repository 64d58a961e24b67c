import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { callApi, createOwner, createPermit } from '../support/api';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { captureQrCode, decodeQrImage, scanImage } from '../support/qrCodes';
import { getSampleToken } from '../support/stack';

async function shareImage(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return readFile(await (await download).path());
}

const getVerdict = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

// First, because it waits out the real 90 seconds while the other tests run.
test('check 8: a screenshot of an owner QR scans red after 90 seconds', async ({ openApp }) => {
  test.setTimeout(180_000);
  const ownerPage = await openApp((await createOwner()).token);
  await getButton(ownerPage, /My pass/).click();
  const screenshot = await captureQrCode(ownerPage);
  const guardPage = await openApp(getSampleToken('guard'));

  await ownerPage.waitForTimeout(91_000);
  await scanImage(guardPage, screenshot);
  await expect(getVerdict(guardPage, 'Expired')).toBeVisible();

  await getButton(guardPage, 'Scan another code').click();
  await scanImage(guardPage, await captureQrCode(ownerPage));
  await expect(getVerdict(guardPage, 'Valid')).toBeVisible();
});

test('check 5: a permit shared in the dark theme offers its QR image', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner.token, { colorScheme: 'dark' });
  await getButton(page, 'Invite').click();
  await getField(page, 'Visitor’s name').fill('Karim Fathy');
  await getButton(page, 'Increase Number of people').click();
  await getButton(page, 'Create permit').click();
  await expect(getText(page, '2 people, one entry')).toBeVisible();

  const image = await shareImage(page);

  const [permit] = (await callApi(owner.token, 'GET /passes')).results;
  expect(decodeQrImage(image)).toBe(permit.payload);
});

test('check 6: a single-entry permit is green once, then red', async ({ openApp }) => {
  const owner = await createOwner();
  const ownerPage = await openApp(owner.token, { path: `/permits/${(await createPermit(owner)).id}` });
  const image = await shareImage(ownerPage);
  const guardPage = await openApp(getSampleToken('guard'));

  await scanImage(guardPage, image);
  await expect(getVerdict(guardPage, 'Valid')).toBeVisible();
  await getButton(guardPage, 'Record entry').click();
  await expect(getText(guardPage, 'Entry recorded')).toBeVisible();
  await scanImage(guardPage, image);

  await expect(getVerdict(guardPage, 'Already used')).toBeVisible();
  await ownerPage.reload();
  await expect(getText(ownerPage, 'Entered')).toBeVisible();
});

test('check 7: a revoked permit scans red', async ({ openApp }) => {
  const owner = await createOwner();
  const ownerPage = await openApp(owner.token, { path: `/permits/${(await createPermit(owner)).id}` });
  const image = await captureQrCode(ownerPage);
  await getButton(ownerPage, 'Revoke').click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(getText(ownerPage, 'Permit revoked')).toBeVisible();
  const guardPage = await openApp(getSampleToken('guard'));

  await scanImage(guardPage, image);

  await expect(getVerdict(guardPage, 'Revoked')).toBeVisible();
});

test("a new tenant's pass scans green", async ({ openApp }) => {
  const ownerPage = await openApp((await createOwner()).token, { path: '/tenants/new' });
  await getField(ownerPage, 'Tenant’s name').fill('Yasmin Raouf');
  await getField(ownerPage, 'Phone number').fill('0122 555 0109');
  await getButton(ownerPage, 'Save').click();
  const guardPage = await openApp(getSampleToken('guard'));

  await scanImage(guardPage, await captureQrCode(ownerPage));

  await expect(getVerdict(guardPage, 'Valid')).toBeVisible();
});

test('a window over 72 hours is refused and the form stays filled', async ({ openApp }) => {
  const page = await openApp((await createOwner()).token, { path: '/permits/new' });
  await getField(page, 'Visitor’s name').fill('Karim Fathy');
  await getButton(page, /^Until: date/).click();
  await page.locator('input[type=date]').fill(new Date(Date.now() + 6 * 86_400_000).toISOString().slice(0, 10));
  await getButton(page, 'Done').click();

  await getButton(page, 'Create permit').click();

  await expect(page.getByRole('alert').getByText('A permit can last 72 hours at most.')).toBeVisible();
  await expect(getField(page, 'Visitor’s name')).toHaveValue('Karim Fathy');
});

test('an offline guard cannot verify a pass', async ({ openApp }) => {
  const permit = await createPermit(await createOwner());
  const page = await openApp(getSampleToken('guard'));
  await getButton(page, 'Type pass ID').click();
  await page.context().setOffline(true);

  await getField(page, 'Pass ID').fill(permit.id);
  await getButton(page, 'Check pass').click();

  await expect(getVerdict(page, 'Cannot verify – call management')).toBeVisible();
});
