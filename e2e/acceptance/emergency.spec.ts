import { expect, getButton, getText, test } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

test('check 11: offline, Emergency lists the numbers and a tap opens the dialer', async ({ openApp }) => {
  let prefetch: Promise<unknown> | undefined;
  const page = await openApp(getSampleToken('owner'), {
    beforeLoad: async (newPage) => void (prefetch = newPage.waitForResponse('**/emergency-contacts')),
  });
  await prefetch;
  await getText(page, 'Emergency').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Emergency').click();
  await expect(getText(page, 'Offline. Showing what was saved.')).toBeVisible();
  await expect(getButton(page, 'Call Management office, +20 100 555 0120')).toBeVisible();

  const dialerLog = page.waitForEvent('console', (message) => message.text().startsWith('Dialer'));
  await getButton(page, 'Call Ambulance, 123').click();
  expect((await dialerLog).text()).toBe('Dialer: 123');
});
