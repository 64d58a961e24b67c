/** Exports the iOS and Android bundles, and fails if one holds dev/ code or exceeds the size limit. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.output/phone';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;
// Hermes has no compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(): void {
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...flags], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://geeran.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'))!;
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const devSources = sources.filter((source) => /(^|\/)dev\//.test(source) && !source.includes('node_modules'));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`);
  if (hasBytecode && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
