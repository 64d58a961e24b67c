/** Captures a screen into .output/screenshots, and checks it for accessibility faults. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/serverProcesses';
import { collectMessages } from '../../src/i18n/resources';
import { expect, test } from '../support/fixtures';
import { getSampleToken, getStack, type Login } from '../support/stack';

export type Messages = ReturnType<typeof collectMessages>;

const HEIGHTS = { 320: 640, 390: 844 };
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const DIRECTORY_SUFFIX = FONT_SCALE === 1 ? '' : `-text-${Math.round(FONT_SCALE * 100)}`;
const ALL_VARIANTS = (['en', 'ar'] as const).flatMap((language) =>
  (['light', 'dark'] as const).flatMap((theme) =>
    ([390, 320] as const).map((width) => ({ name: `${language}-${theme}-${width}`, language, theme, width })),
  ),
);
const chosenNames = process.env.VARIANTS?.split(',');
const VARIANTS = ALL_VARIANTS.filter(({ name }) => chosenNames?.includes(name) ?? true);

interface ScreenSetup {
  /** A sample account, or a function that arranges one and returns its token. Signed out when absent. */
  login?: Login | (() => Promise<string>);
  /** The path to open. A function receives the token, to look up or create a record. */
  path?: string | ((token: string) => Promise<string>);
  beforeLoad?(page: Page): Promise<unknown>;
  /** Brings the screen into its state. */
  prepare?(page: Page, messages: Messages): Promise<unknown>;
  isLoading?: boolean;
}

/** Makes every request whose path starts with `pathPrefix` hang or fail. */
export function breakRoute(pathPrefix: string, mode: 'hang' | 'fail') {
  return (page: Page) =>
    page.route(
      (url) => url.href.startsWith(getStack().apiUrl + pathPrefix),
      (route) => (mode === 'fail' ? route.abort() : undefined),
    );
}

export function captureScreen(
  screenName: string,
  { login, path: screenPath, beforeLoad, prepare, isLoading }: ScreenSetup,
) {
  for (const { name, language, theme, width } of VARIANTS) {
    test(`${screenName} ${name}`, async ({ openApp }) => {
      const token = typeof login === 'function' ? await login() : login ? getSampleToken(login) : null;
      const page = await openApp(token, {
        path: typeof screenPath === 'function' ? await screenPath(token!) : screenPath,
        async beforeLoad(newPage) {
          await newPage.addInitScript((scale) => localStorage.setItem('fakeFontScale', scale), String(FONT_SCALE));
          await beforeLoad?.(newPage);
        },
        locale: language,
        colorScheme: theme,
        reducedMotion: 'reduce',
        viewport: { width, height: Number(process.env.SCREEN_HEIGHT ?? HEIGHTS[width]) },
      });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await prepare?.(page, collectMessages(language));
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.mouse.move(0, 0);
      // Toasts, images and list layout settle within this time.
      await page.waitForTimeout(600);
      const outputDirectory = path.join(ROOT_DIRECTORY, '.output', 'screenshots', name + DIRECTORY_SUFFIX);
      await page.screenshot({ path: path.join(outputDirectory, `${screenName}.png`) });

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        // Rules about the browser's page and keyboard, which a phone app does not have.
        .disableRules(['document-title', 'scrollable-region-focusable'])
        .analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))).toEqual(
        [],
      );
    });
  }
}
