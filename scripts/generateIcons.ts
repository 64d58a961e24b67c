import sharp from 'sharp';

import { brand } from '@/theme/palettes';

const DIRECTORY = 'assets/icons';
const SIZE = 1024;
// mark.svg leaves the margin that Android's adaptive icons need; the iOS icon crops part of it.
const ICON_CROP = { left: 152, top: 140, width: 720, height: 720 };

async function generateIcons(): Promise<void> {
  const mark = sharp(`${DIRECTORY}/mark.svg`);
  await mark.clone().toFile(`${DIRECTORY}/mark.png`);
  // Android draws only the shape of a notification icon.
  await mark.clone().extract(ICON_CROP).resize(96).linear(0, 255).toFile(`${DIRECTORY}/notification.png`);
  await mark.extract(ICON_CROP).resize(SIZE).flatten({ background: brand.navy }).toFile(`${DIRECTORY}/icon.png`);
}

void generateIcons();
