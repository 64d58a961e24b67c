import type { Page } from '@playwright/test';

import { callApi, createOwner, createPermit } from '../support/api';
import { getButton, getField } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

import { breakRoute, captureScreen, type Messages } from './captureScreen';

const findPermitPath = (name: string) => async (token: string) => {
  const { results } = await callApi(token, 'GET /passes');
  return `/permits/${results.find((permit: { holderName: string }) => permit.holderName === name).id}`;
};

async function createOwnerWithTenant(): Promise<{ token: string; passId: string }> {
  const { token, unitId } = await createOwner();
  const tenant = { name: 'Yasmin Raouf', phone: '01225550109', leaseStart: '2026-01-01', leaseEnd: '2099-12-30' };
  const { passId } = await callApi(token, 'POST /tenants', { unitId, ...tenant });
  return { token, passId };
}

async function createOwnerWithRevokedTenant(): Promise<string> {
  const { token, passId } = await createOwnerWithTenant();
  const scan = await callApi(getSampleToken('guard'), 'POST /scans', { passId });
  await callApi(getSampleToken('staff'), `POST /gate-events/${scan.id}/revoke-pass`);
  return token;
}

async function recordEntry(passId: string) {
  const scan = await callApi(getSampleToken('guard'), 'POST /scans', { passId });
  await callApi(getSampleToken('guard'), `POST /scans/${scan.id}/record`, { direction: 'in' });
}

async function checkPassId(page: Page, { guard, gate }: Messages, passId: string) {
  await getButton(page, guard.typeId).click();
  await getField(page, gate.passId).fill(passId);
  await getButton(page, guard.check).click();
}

captureScreen('gate', { login: 'owner', path: '/gate' });
captureScreen('gate-two-units', {
  login: 'coOwner',
  path: '/gate',
  prepare: (page) => getButton(page, /Salma Nour/).scrollIntoViewIfNeeded(),
});
captureScreen('gate-empty', {
  login: async () => (await createOwner()).token,
  path: '/gate',
  prepare: (page, { home }) => getButton(page, home.invite).scrollIntoViewIfNeeded(),
});
captureScreen('gate-offline', {
  login: 'owner',
  path: '/gate',
  async prepare(page) {
    await page.getByRole('img', { name: /QR/ }).waitFor();
    await page.getByText('Karim Fathy').waitFor();
    await page.context().setOffline(true);
  },
});
captureScreen('my-pass', { login: 'owner', path: '/my-pass' });
captureScreen('my-pass-error', { login: 'owner', path: '/my-pass', beforeLoad: breakRoute('/passes/owner', 'fail') });
captureScreen('permit-form', { login: 'coOwner', path: '/permits/new' });
captureScreen('permit', { login: 'owner', path: findPermitPath('Karim Fathy') });
captureScreen('permit-until-midnight', {
  login: async () => (await createOwner()).token,
  path: '/permits/new',
  async prepare(page, { gate }) {
    await getField(page, gate.permits.visitorName).fill('Karim Fathy');
    await page.getByRole('radio', { name: gate.permits.presets.tomorrow }).click();
    await getButton(page, gate.permits.create).click();
    await page.getByText(gate.permits.repeat).scrollIntoViewIfNeeded();
  },
});
captureScreen('permit-used', { login: 'owner', path: findPermitPath('Salma Nour') });
captureScreen('permit-revoke', {
  login: 'owner',
  path: findPermitPath('Karim Fathy'),
  prepare: (page, { gate }) => getButton(page, gate.permits.revoke).click(),
});
captureScreen('tenants', { login: 'owner', path: '/tenants' });
captureScreen('tenant', { login: 'owner', path: '/tenants', prepare: (page) => getButton(page, /Yasmin/).click() });
captureScreen('tenant-revoked', {
  login: createOwnerWithRevokedTenant,
  path: '/notifications',
  async prepare(page, { gate }) {
    await getButton(page, /Yasmin/).click();
    await page.getByText(gate.tenants.revokedNote).waitFor();
  },
});
captureScreen('tenant-new-pass', {
  login: async () => (await createOwnerWithTenant()).token,
  path: '/tenants',
  async prepare(page, { gate, common }) {
    await getButton(page, /Yasmin/).click();
    await getButton(page, gate.tenants.editTitle).click();
    await getButton(page, new RegExp(`^${gate.tenants.leaseEnd}`)).click();
    await page.locator('input[type=date]').fill('2098-06-30');
    await getButton(page, common.done).click();
    await getButton(page, common.save).click();
    await getButton(page, gate.tenants.shareNewPass).waitFor();
  },
});
captureScreen('tenant-form', { login: 'owner', path: '/tenants/new' });
captureScreen('guard-scan', { login: 'guard' });
captureScreen('guard-camera-blocked', {
  login: 'guard',
  beforeLoad: (page) => page.addInitScript(() => localStorage.setItem('fakeCameraPermission', 'blocked')),
});
captureScreen('guard-typed-id', {
  login: 'guard',
  prepare: (page, { guard }) => getButton(page, guard.typeId).click(),
});
captureScreen('guard-valid', {
  login: 'guard',
  prepare: async (page, messages) => checkPassId(page, messages, (await createPermit(await createOwner())).id),
});
captureScreen('guard-already-used', {
  login: 'guard',
  async prepare(page, messages) {
    const permit = await createPermit(await createOwner(), { holderName: 'عبد الرحمن محمد عبد العزيز الشرقاوي' });
    await recordEntry(permit.id);
    await checkPassId(page, messages, permit.id);
  },
});
captureScreen('guard-tenant-inside', {
  login: 'guard',
  async prepare(page, messages) {
    const { passId } = await createOwnerWithTenant();
    await recordEntry(passId);
    await checkPassId(page, messages, passId);
  },
});
captureScreen('guard-cannot-verify', {
  login: 'guard',
  beforeLoad: breakRoute('/scans', 'fail'),
  prepare: (page, messages) => checkPassId(page, messages, '0123456789'),
});
captureScreen('guard-today', { login: 'guard', path: '/guard/today' });
captureScreen('guard-more', { login: 'guard', path: '/guard/more' });
captureScreen('guard-emergency', {
  login: 'guard',
  path: '/guard/more',
  prepare: (page, { home }) => getButton(page, home.tiles.emergency).click(),
});
