/** Renders the bundled tiles and the places list from a GeoJSON file. docs/map.md describes the input. */
import { createHash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_PIXEL_RATIO, TILE_SIZE } from '@/services/map/projection';
import type { MapData, TileArea } from '@/services/map/types';

import { describeCompound } from './map/describeCompound';
import { drawMap } from './map/drawMap';
import { parseFeatures } from './map/features';
import { THEMES } from './map/style';

const OUTPUT_DIRECTORY = 'assets/map';
const TILE_PIXELS = TILE_SIZE * TILE_PIXEL_RATIO;
const PNG_OPTIONS = { palette: true, colors: 64, dither: 0, compressionLevel: 9 };

interface TileFile {
  themeName: string;
  name: string;
  content: Buffer;
}

// sharp reads these when it first draws text.
process.env.FONTCONFIG_FILE = path.resolve('scripts/map/fonts.conf');
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

async function cutTiles(svg: string, area: TileArea, zoom: number): Promise<Omit<TileFile, 'themeName'>[]> {
  const { data, info } = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const subdivision = 2 ** (zoom - MIN_TILE_ZOOM);
  const tiles = [];
  for (let column = 0; column < area.columnCount * subdivision; column += 1) {
    for (let row = 0; row < area.rowCount * subdivision; row += 1) {
      const region = { left: column * TILE_PIXELS, top: row * TILE_PIXELS, width: TILE_PIXELS, height: TILE_PIXELS };
      tiles.push({
        name: `${zoom}-${area.x * subdivision + column}-${area.y * subdivision + row}`,
        content: await sharp(data, { raw: info }).extract(region).png(PNG_OPTIONS).toBuffer(),
      });
    }
  }
  return tiles;
}

const getTilePath = ({ themeName, name }: TileFile) => `tiles/${themeName}-${name}.png`;

/** Metro bundles only the images that a literal require() names. */
function formatImageTable(tiles: TileFile[]): string {
  const themeLines = Object.keys(THEMES).flatMap((themeName) => [
    `  ${themeName}: {`,
    ...tiles
      .filter((tile) => tile.themeName === themeName)
      .map((tile) => `    '${tile.name}': require('./${getTilePath(tile)}'),`),
    '  },',
  ]);
  const declaration = "export const tileImages: Record<'light' | 'dark', Record<string, number>> = {";
  return ['// Written by `npm run generate:map`.', declaration, ...themeLines, '};', ''].join('\n');
}

async function generateMap(sourcePath: string | undefined): Promise<void> {
  if (!sourcePath) throw new Error('Usage: npm run generate:map -- <file.geojson>');
  const { attribution, features } = parseFeatures(await readFile(sourcePath, 'utf8'));
  const description = describeCompound(features);

  const tiles: TileFile[] = [];
  for (const [themeName, theme] of Object.entries(THEMES)) {
    for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom += 1) {
      const zoomTiles = await cutTiles(drawMap(features, description, zoom, theme), description.area, zoom);
      tiles.push(...zoomTiles.map((tile) => ({ ...tile, themeName })));
    }
  }
  const allContent = Buffer.concat(tiles.map(({ content }) => content));
  const version = createHash('sha256').update(allContent).digest('hex').slice(0, 12);
  const mapData: MapData = { version, attribution, ...description };

  // The earlier map is replaced only now, so a failure above leaves it whole.
  await rm(path.join(OUTPUT_DIRECTORY, 'tiles'), { recursive: true, force: true });
  await mkdir(path.join(OUTPUT_DIRECTORY, 'tiles'), { recursive: true });
  for (const tile of tiles) await writeFile(path.join(OUTPUT_DIRECTORY, getTilePath(tile)), tile.content);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'tileImages.ts'), formatImageTable(tiles));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'map.json'), `${JSON.stringify(mapData, null, 2)}\n`);
  console.log(`${tiles.length} tiles, ${(allContent.length / 1e6).toFixed(2)} MB, ${mapData.places.length} places`);
}

generateMap(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
