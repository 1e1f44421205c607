// Fails when the iOS or Android bundle of `expo export --source-maps` contains a module from dev/,
// exceeds the size limit, ships an unused font, or when its map archives are not separate assets.
// Usage: tsx scripts/check-export.ts <output directory> [Expo project directory]
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listArchiveNames } from '@/domain/map/tile-archive';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
/** Every bundle contains it, so its absence means that the source paths were misread. */
const REQUIRED_MODULE = path.join('navigation', 'register-app.tsx');
const MAX_BUNDLE_BYTES = 6_000_000;
/** The fonts that navigation/launch-gate.tsx loads: Ionicons and MaterialCommunityIcons. */
const ICON_FONT_COUNT = 2;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

const [outputDirectory = 'dist', projectDirectory = '.'] = process.argv.slice(2);

function readOutputFile<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
}

/** Returns the paths of the bundle's modules, relative to the repository. */
function listModules(platform: Platform): string[] {
  const { fileMetadata } = readOutputFile<ExportMetadata>('metadata.json');
  const { sources } = readOutputFile<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  // A file's path starts with "/", which stands for the project directory. The rest are virtual.
  return sources
    .filter((source) => source.startsWith('/'))
    .map((source) => path.relative(REPOSITORY_DIRECTORY, path.join(projectDirectory, source)));
}

/** The export names an asset file by the MD5 hash of its contents, so equal archives share one. */
function listMissingArchives(platform: Platform): string[] {
  const { fileMetadata } = readOutputFile<ExportMetadata>('metadata.json');
  const assetHashes = fileMetadata[platform].assets.map((asset) => path.basename(asset.path));
  return listArchiveNames().filter((name) => {
    const bytes = readFileSync(path.join(REPOSITORY_DIRECTORY, 'assets', 'map', `${name}.tiles`));
    return !assetHashes.includes(createHash('md5').update(bytes).digest('hex'));
  });
}

/** Measures Hermes bytecode, or the somewhat smaller JavaScript after `--no-bytecode`. */
function checkBundleSize(platform: Platform): void {
  const { bundle } = readOutputFile<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { size } = statSync(path.join(outputDirectory, bundle));
  const summary = `The ${platform} bundle (${path.extname(bundle)}) has ${size} bytes`;
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${summary}; the limit is ${MAX_BUNDLE_BYTES}.`);
  console.log(`${summary}.`);
}

function checkFontCount(platform: Platform): void {
  const { assets } = readOutputFile<ExportMetadata>('metadata.json').fileMetadata[platform];
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  if (fontCount !== ICON_FONT_COUNT) {
    throw new Error(`The ${platform} export has ${fontCount} fonts; expected ${ICON_FONT_COUNT}.`);
  }
}

for (const platform of PLATFORMS) {
  checkBundleSize(platform);
  checkFontCount(platform);

  const missingArchives = listMissingArchives(platform);
  if (missingArchives.length > 0) {
    throw new Error(`The ${platform} export has no asset file for: ${missingArchives.join(', ')}`);
  }

  const modules = listModules(platform);
  if (!modules.includes(REQUIRED_MODULE)) {
    throw new Error(
      `The ${platform} source map has no ${REQUIRED_MODULE} for project directory "${projectDirectory}".`,
    );
  }

  const devModules = modules.filter((module) => module.startsWith(`dev${path.sep}`));
  if (devModules.length > 0) {
    console.error(`The ${platform} export contains modules from dev/: ${devModules.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} export has ${modules.length} modules, none from dev/.`);
  }
}
