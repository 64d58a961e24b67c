import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** Presses the button `buttonName` and answers its file dialog with a CSV file. */
export async function chooseCsvFile(page: Page, buttonName: string, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name: 'units.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
