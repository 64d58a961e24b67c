import type { Page } from '@playwright/test';

import { callApi, createOwner } from '../support/api';
import { getButton, getField, getText } from '../support/fixtures';
import { chooseLibraryPhotos, createMaintenanceRequest, createNoisyJpeg } from '../support/maintenance';
import { getSampleToken } from '../support/stack';

import { breakRoute, captureScreen, type Messages } from './captureScreen';

const FORM = { login: 'owner', path: '/maintenance/new' } as const;
const createOwnerToken = async () => (await createOwner()).token;

const findRequestPath =
  (status: string, prefix = '') =>
  async () => {
    const { results } = await callApi(getSampleToken('owner'), `GET /maintenance-requests?status=${status}`);
    return `${prefix}/maintenance/${results[0].id}`;
  };

async function openCamera(page: Page, { photos }: Messages) {
  await getButton(page, photos.add).click();
  await getButton(page, photos.takePhoto).click();
}

async function submitWithPhoto(page: Page, { maintenance, photos }: Messages) {
  await page.getByRole('radio', { name: maintenance.categories.plumbing }).click();
  await getField(page, maintenance.form.description).fill('The bathroom tap drips all night.');
  await chooseLibraryPhotos(page, photos, [await createNoisyJpeg(640, 480)]);
  await getButton(page, photos.remove.replace('{{number}}', '1')).click({ trial: true });
  await getButton(page, maintenance.form.submit).click();
}

captureScreen('maintenance-list', { login: 'owner', path: '/maintenance' });
captureScreen('maintenance-empty', { login: createOwnerToken, path: '/maintenance' });
captureScreen('maintenance-error', {
  login: 'owner',
  path: '/maintenance',
  beforeLoad: breakRoute('/maintenance-requests', 'fail'),
  prepare: (page, { common }) => getButton(page, common.retry).waitFor(),
});
captureScreen('maintenance-form', { ...FORM, login: 'coOwner' });
captureScreen('maintenance-form-invalid', {
  ...FORM,
  prepare: (page, { maintenance }) => getButton(page, maintenance.form.submit).click(),
});
captureScreen('maintenance-form-uploading', {
  ...FORM,
  beforeLoad: breakRoute('/media', 'hang'),
  prepare: submitWithPhoto,
  isLoading: true,
});
captureScreen('maintenance-form-upload-failed', {
  ...FORM,
  beforeLoad: breakRoute('/media', 'fail'),
  prepare: submitWithPhoto,
});
captureScreen('photo-source', { ...FORM, prepare: (page, { photos }) => getButton(page, photos.add).click() });
captureScreen('photo-camera', { ...FORM, prepare: openCamera });
captureScreen('photo-camera-denied', {
  ...FORM,
  beforeLoad: (page) => page.addInitScript(() => localStorage.setItem('fakeCameraPermission', 'blocked')),
  prepare: openCamera,
});
captureScreen('photo-viewer', {
  login: 'owner',
  path: findRequestPath('quoted'),
  prepare: (page) => getButton(page, /1.*2$/).click(),
});
for (const status of ['quoted', 'in_progress', 'completed', 'cancelled']) {
  captureScreen(`maintenance-${status.replace('_', '-')}`, { login: 'owner', path: findRequestPath(status) });
}
captureScreen('maintenance-request-loading', {
  login: 'owner',
  path: findRequestPath('quoted'),
  beforeLoad: breakRoute('/maintenance-requests', 'hang'),
  isLoading: true,
});
captureScreen('maintenance-request-missing', {
  login: createOwnerToken,
  path: findRequestPath('quoted'),
  prepare: (page, { common }) => getText(page, common.missingRecordTitle).waitFor(),
});
captureScreen('maintenance-submitted', {
  login: createOwnerToken,
  async path(token) {
    const unitId = (await callApi(token, 'GET /me')).units[0].id;
    return `/maintenance/${await createMaintenanceRequest({ token, unitId })}`;
  },
});
captureScreen('maintenance-note', {
  login: createOwnerToken,
  async path(token) {
    const unitId = (await callApi(token, 'GET /me')).units[0].id;
    const actions = { assign: { assigneeName: 'Hany' }, notes: { text: 'Hany will come tomorrow at 10:00.' } };
    return `/maintenance/${await createMaintenanceRequest({ token, unitId }, actions)}`;
  },
});
captureScreen('maintenance-reject', {
  login: 'owner',
  path: findRequestPath('quoted'),
  prepare: (page, { maintenance }) => getButton(page, maintenance.reject.label).click(),
});
captureScreen('staff-maintenance-queue', { login: 'staff', path: '/staff/maintenance' });
captureScreen('staff-maintenance-request', {
  login: 'staff',
  async path() {
    const id = await createMaintenanceRequest(await createOwner(), { assign: { assigneeName: 'Hany' } });
    return `/staff/maintenance/${id}`;
  },
});
captureScreen('staff-maintenance-quote', {
  login: 'staff',
  path: findRequestPath('quoted', '/staff'),
  prepare: (page, { maintenance }) => getButton(page, maintenance.staff.requote.label).click(),
});
captureScreen('staff-maintenance-reassign', {
  login: 'staff',
  path: findRequestPath('in_progress', '/staff'),
  prepare: (page, { maintenance }) => getButton(page, maintenance.staff.reassign.label).click(),
});
captureScreen('staff-maintenance-complete', {
  login: 'staff',
  path: findRequestPath('in_progress', '/staff'),
  prepare: (page, { maintenance }) => getButton(page, maintenance.staff.complete.label).click(),
});
