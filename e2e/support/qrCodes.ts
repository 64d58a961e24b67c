import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrImage(png: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/** A screenshot of the QR code as the app drew it. */
export function captureQrCode(page: Page): Promise<Buffer> {
  return page.getByRole('img', { name: /QR/ }).last().screenshot();
}

/** Holds `png` in front of the guard's camera until a result opens. */
export async function scanImage(guardPage: Page, png: Buffer): Promise<void> {
  await expect(guardPage.getByRole('dialog')).toBeHidden();
  await expect(async () => {
    await guardPage
      .getByLabel('Image in front of the camera')
      .setInputFiles({ name: 'pass.png', mimeType: 'image/png', buffer: png });
    await expect(guardPage.getByRole('dialog')).toBeVisible({ timeout: 3_000 });
  }).toPass({ timeout: 20_000 });
}
