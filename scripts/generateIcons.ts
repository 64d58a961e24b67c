import sharp from 'sharp';

import { brand } from '@/theme/palettes';

const DIRECTORY = 'assets/icons';
const SIZE = 1024;
// mark.svg leaves the margin that Android's adaptive icons need; the iOS icon crops part of it.
const ICON_CROP = { left: 152, top: 140, width: 720, height: 720 };

async function generateIcons(): Promise<void> {
  const mark = sharp(`${DIRECTORY}/mark.svg`);
  await mark.clone().toFile(`${DIRECTORY}/mark.png`);
  await mark.extract(ICON_CROP).resize(SIZE).flatten({ background: brand.navy }).toFile(`${DIRECTORY}/icon.png`);
}

void generateIcons();
