import { createEmail, signIn } from '../support/api';
import { getButton, getField, getText } from '../support/fixtures';

import { breakRoute, captureScreen } from './captureScreen';

captureScreen('sign-in', {});
captureScreen('sign-in-submitting', {
  beforeLoad: breakRoute('/auth/code', 'hang'),
  async prepare(page, { account, common }) {
    await getField(page, common.email).fill('mona@example.com');
    await getButton(page, account.signIn.sendCode).click();
  },
  isLoading: true,
});
captureScreen('sign-in-code', {
  path: '/sign-in-code?email=mona@example.com',
  prepare: (page, { account }) => getField(page, account.signIn.codeLabel).fill('482'),
});
captureScreen('sign-in-code-refused', {
  path: '/sign-in-code?email=mona@example.com',
  prepare: (page, { account }) => getField(page, account.signIn.codeLabel).fill('482913'),
});
captureScreen('sign-up-invalid', {
  login: () => signIn(createEmail()),
  prepare: (page, { account }) => getButton(page, account.registration.submit).click(),
});
captureScreen('status-pending', { login: 'pending' });
captureScreen('status-rejected', { login: 'rejected' });
captureScreen('status-disabled', { login: 'disabled' });
captureScreen('services', { login: 'owner' });
captureScreen('services-unit-sheet', { login: 'coOwner', prepare: (page) => getButton(page, /B12/).click() });
captureScreen('services-offline', {
  login: 'owner',
  async prepare(page, { news }) {
    await getText(page, news.latest).waitFor();
    await page.context().setOffline(true);
  },
});
captureScreen('more', { login: 'coOwner', path: '/more' });
captureScreen('my-units', { login: 'coOwner', path: '/units' });
captureScreen('add-unit', { login: 'owner', path: '/units/new' });
captureScreen('profile', { login: 'coOwner', path: '/profile' });
captureScreen('profile-edit', { login: 'owner', path: '/profile/edit' });
captureScreen('profile-edit-discard', {
  login: 'owner',
  path: '/profile',
  async prepare(page, { common }) {
    await getButton(page, common.edit).click();
    await getField(page, common.fullName).fill('Mona');
    await getButton(page, common.back).click();
    await page.getByRole('dialog').waitFor();
  },
});
captureScreen('about', { login: 'owner', path: '/about' });
captureScreen('not-found', { login: 'owner', path: '/unknown' });
captureScreen('staff-registrations', { login: 'staff' });
captureScreen('staff-registrations-loading', {
  login: 'staff',
  beforeLoad: breakRoute('/registrations', 'hang'),
  isLoading: true,
});
captureScreen('staff-registrations-error', { login: 'staff', beforeLoad: breakRoute('/registrations', 'fail') });
captureScreen('staff-registrations-no-match', {
  login: 'staff',
  prepare: (page) => page.getByRole('searchbox').fill('zzz'),
});
captureScreen('staff-registrations-co-owner', {
  login: 'staff',
  prepare: (page, { staff }) => page.getByRole('button', { name: staff.approve }).nth(1).click(),
});
captureScreen('staff-registrations-sale', {
  login: 'staff',
  async prepare(page, { staff }) {
    await page.getByRole('button', { name: staff.approve }).nth(1).click();
    await getButton(page, staff.registrations.unitSold).click();
  },
});
captureScreen('staff-registrations-other-phone', {
  login: 'staff',
  prepare: (page) => page.getByRole('searchbox').fill('youssef'),
});
captureScreen('staff-registrations-other-phone-confirm', {
  login: 'staff',
  prepare: (page, { staff }) => page.getByRole('button', { name: staff.approve }).nth(2).click(),
});
captureScreen('staff-registrations-reject', {
  login: 'staff',
  prepare: (page, { staff }) => page.getByRole('button', { name: staff.reject }).first().click(),
});
captureScreen('staff-more-tabs', {
  login: 'staff',
  prepare: (page, { staff }) => getButton(page, staff.moreTabs).click(),
});
captureScreen('staff-menu', { login: 'staff', path: '/staff/menu' });
captureScreen('staff-new-employee', { login: 'staff', path: '/staff/people/new' });
