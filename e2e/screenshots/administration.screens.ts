import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { callApi } from '../support/api';
import { chooseCsvFile } from '../support/documents';
import { getButton, getField, getText } from '../support/fixtures';
import { getStack } from '../support/stack';

import { breakRoute, captureScreen, type Messages } from './captureScreen';

const HEADER = 'Building,Unit number,Owner name,Phone,Area\n';
const buildUnitList = (building: string) =>
  `${HEADER}${building},1,Salma Nour,01005550131\n${building},2,أحمد مصطفى,01005550132\n${building},3\nB12,4\n`;

function captureStaffScreen(name: string, setup: Parameters<typeof captureScreen>[1]) {
  captureScreen(`staff-${name}`, { login: 'staff', ...setup });
}

function captureImport(
  name: string,
  buildText: () => string,
  finish?: (page: Page, messages: Messages) => Promise<void>,
) {
  captureStaffScreen(name, {
    path: '/staff/units/import',
    async prepare(page, messages) {
      await chooseCsvFile(page, messages.administration.import.choose, buildText());
      await getButton(page, messages.administration.import.chooseAnother).waitFor();
      await finish?.(page, messages);
    },
  });
}

function emptyList(pathPrefix: string) {
  return (page: Page) =>
    page.route(
      (url) => url.href.startsWith(getStack().apiUrl + pathPrefix),
      (route) => route.fulfill({ json: { next: null, results: [] } }),
    );
}

async function findUnit(token: string, ownerName: string) {
  const { results } = await callApi(token, `GET /units?search=${encodeURIComponent(ownerName)}`);
  return { path: `/staff/units/${results[0].id}`, ownerId: results[0].owners[0].id };
}

const findOwnershipPath = (ownerName: string) => async (token: string) => {
  const { path, ownerId } = await findUnit(token, ownerName);
  return `${path}/owners/${ownerId}`;
};

const findEditorPath = async (token: string) => `${(await findUnit(token, 'Mona Adel')).path}/edit`;

async function openPerson(page: Page) {
  await page.getByRole('searchbox').fill('tarek');
  await getButton(page, /Tarek Aziz/).click();
}

captureStaffScreen('people', { path: '/staff/people' });
captureStaffScreen('person', { path: '/staff/people', prepare: openPerson });
captureStaffScreen('person-disable', {
  path: '/staff/people',
  async prepare(page, { administration }) {
    await openPerson(page);
    await getButton(page, administration.people.disable).click();
  },
});
captureStaffScreen('units', { path: '/staff/units' });
captureStaffScreen('units-empty', { path: '/staff/units', beforeLoad: emptyList('/units') });
captureStaffScreen('unit', { path: async (token) => (await findUnit(token, 'Mona Adel')).path });
captureStaffScreen('unit-sold', {
  async path(token) {
    const { results } = await callApi(token, 'GET /units?search=Hany');
    return `/staff/units/${results[0].id}?buyerName=Youssef%20Magdy`;
  },
});
captureStaffScreen('unit-edit', { path: findEditorPath });
captureStaffScreen('unit-edit-duplicate', {
  path: findEditorPath,
  async prepare(page, { account, common }) {
    await getField(page, account.registration.building).fill('B7');
    await getField(page, account.registration.unitNumber).fill('3');
    await getButton(page, common.save).click();
  },
});
captureStaffScreen('unit-new', { path: '/staff/units/new' });
captureStaffScreen('ownership-sole', { path: findOwnershipPath('هالة') });
captureStaffScreen('ownership-shared', { path: findOwnershipPath('Mona Adel') });

captureStaffScreen('import', { path: '/staff/units/import' });
captureImport('import-preview', () => buildUnitList('D1'));
captureImport('import-bad-rows', () => `${buildUnitList('D1')}D1,,Omar\nD1,5,Dina,1.00555E+09\nD1,1,Nadia\n`);
captureImport('import-refused', () => 'D1,1');
captureImport(
  'import-finished',
  () => buildUnitList(`Z${randomInt(1000, 10_000)}`),
  async (page, { administration }) => {
    await getButton(page, administration.import.confirm).click();
    await getText(page, administration.import.doneTitle).waitFor();
  },
);

captureStaffScreen('gate-log', { path: '/staff/gate-log' });
captureStaffScreen('gate-log-error', { path: '/staff/gate-log', beforeLoad: breakRoute('/gate-events', 'fail') });
captureStaffScreen('gate-log-dates', {
  path: '/staff/gate-log',
  prepare: (page, { guard }) => getButton(page, guard.records.dates).click(),
});
captureStaffScreen('gate-log-direction', {
  path: '/staff/gate-log',
  prepare: (page, { guard }) => getButton(page, guard.records.direction).click(),
});
captureStaffScreen('gate-log-units', {
  path: '/staff/gate-log',
  prepare: (page, { common }) => getButton(page, common.unit).click(),
});
captureStaffScreen('gate-log-filtered', {
  path: '/staff/gate-log',
  async prepare(page, { guard }) {
    await getButton(page, guard.records.dates).click();
    await page.getByRole('radio', { name: guard.records.lastWeek }).click();
    await getButton(page, guard.records.result).click();
    await page.getByRole('radio', { name: guard.records.results.denied }).click();
  },
});
captureStaffScreen('visitors-inside', { path: '/staff/visitors-inside' });
captureStaffScreen('visitors-inside-empty', { path: '/staff/visitors-inside', beforeLoad: emptyList('/gate-events') });
captureStaffScreen('visitor', { path: '/staff/visitors-inside', prepare: (page) => getButton(page, /أحمد/).click() });
captureStaffScreen('visitor-no-pass', {
  path: '/staff/visitors-inside',
  prepare: (page) => getButton(page, /Mahmoud Fawzy/).click(),
});

captureScreen('guard-manual-entry', { login: 'guard', path: '/guard/manual-entry' });
captureScreen('guard-manual-entry-refused', {
  login: 'guard',
  path: '/guard/manual-entry',
  async prepare(page, { guard, account }) {
    await getField(page, guard.manual.name).fill('Mahmoud Fawzy');
    await getField(page, account.registration.building).fill('B99');
    await getField(page, account.registration.unitNumber).fill('4');
    await getField(page, guard.manual.reason).fill('Delivery');
    await getButton(page, guard.recordEntry).click();
    await getText(page, guard.errors.unknown_building).waitFor();
  },
});
captureScreen('guard-manual-exit', { login: 'guard', path: '/guard/manual-exit' });
captureScreen('guard-manual-exit-empty', {
  login: 'guard',
  path: '/guard/manual-exit',
  beforeLoad: emptyList('/gate-events'),
});
captureScreen('guard-manual-exit-confirm', {
  login: 'guard',
  path: '/guard/manual-exit',
  prepare: (page) => getButton(page, /Mahmoud Fawzy/).click(),
});
captureScreen('profile-sign-out-others', {
  login: 'owner',
  path: '/profile',
  prepare: (page, { account }) => getText(page, account.profile.signOutOthers).click(),
});
captureScreen('profile-delete', { login: 'owner', path: '/profile/delete' });
