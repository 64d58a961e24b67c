import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { callApi, createOwner, createPermit } from '../support/api';
import { expect, getButton, getField, getText, type OpenApp, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

/** Resolves once the phone is registered for pushes and its socket is listening. */
async function openListeningApp(openApp: OpenApp, token: string, path?: string): Promise<Page> {
  const readiness: Promise<unknown>[] = [];
  const page = await openApp(token, {
    path,
    async beforeLoad(newPage) {
      readiness.push(
        newPage.waitForResponse((response) => response.url().endsWith('/devices') && response.status() === 201),
      );
      readiness.push(newPage.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived')));
    },
  });
  await Promise.all(readiness);
  return page;
}

function waitForPush(page: Page, text: string) {
  return page.waitForEvent('console', { predicate: (message) => message.text() === `Push: ${text}`, timeout: 45_000 });
}

test('check 12: a reply to a complaint is pushed and shows in the thread', async ({ openApp }) => {
  const { token } = await createOwner();
  const complaint = { type: 'complaint', subject: 'Broken street lamp', body: 'The lamp by our door is dark.' };
  const { id } = await callApi(token, 'POST /feedback', complaint);
  const page = await openListeningApp(openApp, token);
  const push = waitForPush(page, 'Management replied – Broken street lamp');

  await callApi(getSampleToken('staff'), `POST /feedback/${id}/replies`, { text: 'We will replace it today.' });
  await push;
  await page.evaluate('tapLatestPush()');

  await expect(getText(page, 'We will replace it today.')).toBeVisible();
});

test("a visitor's entry is pushed and shows on the open permit", async ({ openApp }) => {
  const owner = await createOwner();
  const permit = await createPermit(owner);
  const page = await openListeningApp(openApp, owner.token, `/permits/${permit.id}`);
  const push = waitForPush(page, 'Your visitor is here – Karim Fathy has entered the compound.');

  const scan = await callApi(getSampleToken('guard'), 'POST /scans', { payload: permit.payload });
  await callApi(getSampleToken('guard'), `POST /scans/${scan.id}/record`, { direction: 'in' });

  await push;
  await expect(getText(page, 'Inside')).toBeVisible();
});

test('an alert is pushed, and its tap opens it', async ({ openApp }) => {
  const title = `Gate closed ${randomUUID().slice(0, 4)}`;
  const page = await openListeningApp(openApp, (await createOwner()).token);
  const push = waitForPush(page, `Alert from management – ${title}`);
  const staffPage = await openApp(getSampleToken('staff'), { path: '/staff/news/new' });

  await staffPage.getByRole('radio', { name: 'Alert' }).click();
  await getField(staffPage, 'Title').fill(title);
  await getField(staffPage, 'Text').fill('Use the north gate.');
  await getButton(staffPage, 'Publish').click();
  await getButton(staffPage, 'Send alert').click();
  await push;
  await page.evaluate('tapLatestPush()');

  await expect(getText(page, 'Use the north gate.')).toBeVisible();
});
