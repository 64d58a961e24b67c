import type { Page } from '@playwright/test';

import { expect, getButton, test } from '../support/fixtures';
import { getSampleToken, getStack } from '../support/stack';

async function getMarkerX(page: Page, name: string): Promise<number> {
  const { x, width } = (await page.getByRole('img', { name, exact: true }).boundingBox())!;
  return Math.round(x + width / 2);
}

test('a search moves the map to the place, from bundled files alone', async ({ openApp }) => {
  const page = await openApp(getSampleToken('owner'));
  await getButton(page, /My pass/).waitFor();
  const { apiUrl, previewUrl } = getStack();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));

  await getButton(page, 'Map').click();
  await page.getByRole('searchbox').fill('صيدليه');
  await getButton(page, /^Palm Pharmacy/).click();

  await expect.poll(() => getMarkerX(page, 'Palm Pharmacy')).toBe(page.viewportSize()!.width / 2);
  // The preview's server stands in for the app bundle. The screens below the map still try the blocked API.
  const expectedPrefixes = [`${previewUrl}/assets/`, `${apiUrl}/`];
  expect(urls.filter((url) => !expectedPrefixes.some((prefix) => url.startsWith(prefix)))).toEqual([]);
  expect(urls).toContainEqual(expect.stringContaining('light-17-'));
});

test('a drag pans the map', async ({ openApp }) => {
  const page = await openApp(getSampleToken('owner'), { path: '/map' });
  const startX = await getMarkerX(page, 'Main gate');

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(220, 400, { steps: 12 });

  await expect.poll(() => getMarkerX(page, 'Main gate')).toBeGreaterThan(startX + 60);
});
