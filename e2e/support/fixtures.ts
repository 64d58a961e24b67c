import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';

import { getStack } from './stack';

export { expect };

interface OpenAppOptions extends BrowserContextOptions {
  path?: string;
  /** Runs before the page loads, for example to intercept requests. */
  beforeLoad?(page: Page): Promise<unknown>;
}

/** Opens the app on a phone of its own, signed in with `token` or signed out. */
export type OpenApp = (token: string | null, options?: OpenAppOptions) => Promise<Page>;

function buildSignedInStorage(token: string) {
  const session = { isSignedIn: 'true', _persist: JSON.stringify({ version: 1, rehydrated: true }) };
  return [
    { name: 'fakeToken', value: token },
    { name: 'persist:session', value: JSON.stringify(session) },
  ];
}

export const test = base.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, use) {
    const { previewUrl, apiUrl, socketUrl } = getStack();
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (token, { path = '/', beforeLoad, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
        locale: 'en-GB',
        // Far from Cairo, so that any use of the phone's zone shows.
        timezoneId: 'America/Los_Angeles',
        storageState: {
          cookies: [],
          origins: [{ origin: previewUrl, localStorage: token ? buildSignedInStorage(token) : [] }],
        },
        ...options,
      });
      contexts.push(context);
      await context.addInitScript((addresses) => Object.assign(window, { testServerAddresses: addresses }), {
        apiUrl,
        socketUrl,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      // React logs what an error boundary caught. The browser also logs each refused request, which is no fault.
      page.on('console', (message) => {
        const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === 'error' && !isNetworkLog) pageErrors.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens that are covered by another stay in the page, so these locators take only what is visible. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}
