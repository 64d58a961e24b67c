import { readFile } from 'node:fs/promises';

import { callApi, createOwner, createPermit } from '../support/api';
import { chooseCsvFile } from '../support/documents';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

async function getScanReason(permit: { payload: string }): Promise<string | null> {
  return (await callApi(getSampleToken('guard'), 'POST /scans', { payload: permit.payload })).reason;
}

test('staff correct a bad row and import the file', async ({ openApp }) => {
  const page = await openApp(getSampleToken('staff'), { path: '/staff/units/import' });
  const header = 'العمارة;رقم الوحدة;اسم المالك;الهاتف\n';

  await chooseCsvFile(page, 'Choose a file', `${header}Q5;1;سلمى نور;0100\n`);
  await expect(getText(page, 'Row 2 · Phone')).toBeVisible();
  await chooseCsvFile(page, 'Choose another file', `${header}Q5;1;سلمى نور;1005550131\n`);
  await getButton(page, 'Import').click();
  await getButton(page, 'Show units').click();
  await page.getByRole('searchbox').fill('سلمي نور');

  await expect(getText(page, 'Q5 · 1')).toBeVisible();
});

test("a manual entry reaches the staff's export", async ({ openApp }) => {
  const [unit] = (await callApi((await createOwner()).token, 'GET /me')).units;
  const guardPage = await openApp(getSampleToken('guard'));
  await getButton(guardPage, 'Manual entry').click();
  await getField(guardPage, 'Visitor’s name').fill('مندوب الصيدلية');
  await getField(guardPage, 'Building').fill(unit.building.toLowerCase());
  await getField(guardPage, 'Unit number').fill(unit.number);
  await getField(guardPage, 'Reason for the visit').fill('=1+1');
  await getButton(guardPage, 'Record entry').click();
  await expect(getText(guardPage, 'Entry recorded')).toBeVisible();

  const staffPage = await openApp(getSampleToken('staff'), { path: `/staff/units/${unit.id}` });
  await getButton(staffPage, 'Gate log of this unit').click();
  const download = staffPage.waitForEvent('download');
  await getButton(staffPage, 'Export').click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(2);
  expect(lines[1]).toMatch(/مندوب الصيدلية.*,'=1\+1,/);
});

test("after a sale, the seller's permit is revoked", async ({ openApp }) => {
  const seller = await createOwner('Samir Helmy');
  const permit = await createPermit(seller);
  const page = await openApp(getSampleToken('staff'), { path: `/staff/units/${seller.unitId}` });

  await getButton(page, 'End ownership, Samir Helmy').click();
  await expect(getText(page, 'Visitor permits: 1')).toBeVisible();
  await getButton(page, 'End ownership').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End ownership' }).click();

  await expect(getText(page, 'No owner in the app')).toBeVisible();
  expect(await getScanReason(permit)).toBe('revoked');
});

test('an owner deletes their account from Profile', async ({ openApp }) => {
  const owner = await createOwner();
  const permit = await createPermit(owner);
  const page = await openApp(owner.token, { path: '/profile' });

  await getButton(page, 'Delete account').click();
  await expect(getText(page, 'What is erased')).toBeVisible();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Welcome home')).toBeVisible();
  expect(await getScanReason(permit)).toBe('revoked');
});
