import { callApi, createEmail, readSignInCode, signIn } from '../support/api';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

test('check 1: a new user waits for approval, and Home opens after it', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, 'Sign-in code').fill(await readSignInCode(email));
  await getField(page, 'Full name').fill('Farida Zaki');
  await getField(page, 'Phone number').fill('٠١٠٠ ٥٥٥ ٠١٧٧');
  await getField(page, 'Building').fill('b7');
  await getField(page, 'Unit number').fill('5');
  await getButton(page, 'Send for approval').click();
  await expect(getText(page, 'Pending approval')).toBeVisible();

  const staffPage = await openApp(getSampleToken('staff'));
  await staffPage.getByRole('searchbox').fill('farida');
  await expect(staffPage.getByRole('button', { name: 'Approve' })).toHaveCount(1);
  await getButton(staffPage, 'Approve').click();

  await expect(page.getByRole('heading', { name: /Farida/ })).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Unit B7 · 5. Switch unit')).toBeVisible();
});

test('a rejected user sees the reason and resubmits', async ({ openApp }) => {
  const token = await signIn(createEmail());
  const details = { fullName: 'Walid Nasr', phone: '01005550178', building: 'Z9', unitNumber: '1' };
  const { id } = await callApi(token, 'POST /registrations', details);
  await callApi(getSampleToken('staff'), `POST /registrations/${id}/reject`, { rejectionReason: 'No building Z9' });

  const page = await openApp(token);
  await expect(getText(page, 'No building Z9')).toBeVisible();
  await getButton(page, 'Correct my details').click();
  await getField(page, 'Building').fill('C1');
  await getButton(page, 'Send for approval').click();

  await expect(getText(page, 'Pending approval')).toBeVisible();
});

test('a guard that staff create signs in to the scanner', async ({ openApp }) => {
  const email = createEmail();
  const staffPage = await openApp(getSampleToken('staff'), { path: '/staff/people/new' });
  await getField(staffPage, 'Full name').fill('Ragab Ali');
  await getField(staffPage, 'Phone number').fill('01115550179');
  await getField(staffPage, 'E-mail address').fill(email);
  await getButton(staffPage, 'Create account').click();
  await expect(getText(staffPage, 'Ragab Ali can now sign in')).toBeVisible();

  await expect(getText(await openApp(await signIn(email)), 'Scan a pass')).toBeVisible();
});

test('choosing Arabic restarts the app right to left', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'العربية').click();

  await expect(page.locator('[dir=rtl]').getByText('أهلًا بك')).toBeVisible();
});
