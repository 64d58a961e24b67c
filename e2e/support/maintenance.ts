import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { callApi, type TestOwner } from './api';
import { getButton } from './fixtures';
import { getSampleToken } from './stack';

const DAY_MS = 86_400_000;

/** Takes each staff action in order, and resolves to the request's ID. */
export async function createMaintenanceRequest(
  owner: Pick<TestOwner, 'token' | 'unitId'>,
  actions: Record<string, object> = {},
): Promise<string> {
  const { id } = await callApi(owner.token, 'POST /maintenance-requests', {
    unitId: owner.unitId,
    category: 'plumbing',
    description: 'The kitchen sink leaks into the cabinet.',
    preferredDate: new Date(Date.now() + DAY_MS).toISOString().slice(0, 10),
  });
  for (const [action, body] of Object.entries(actions)) {
    await callApi(getSampleToken('staff'), `POST /maintenance-requests/${id}/${action}`, body);
  }
  return id;
}

/** Noise at the scale of the downsized photo, which is the content that JPEG compresses worst. */
export async function createNoisyJpeg(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const create = { width: 1600, height: 1200, channels: 3, background: 'gray', noise } as const;
  return sharp(await sharp({ create }).jpeg().toBuffer())
    .resize(width, height)
    .jpeg()
    .toBuffer();
}

export async function chooseLibraryPhotos(page: Page, labels: { add: string; library: string }, photos: Buffer[]) {
  await getButton(page, labels.add).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, labels.library).click();
  await (
    await chooser
  ).setFiles(photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}
