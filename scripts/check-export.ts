// Fails when the iOS or Android bundle of `expo export --source-maps` contains a module from dev/,
// or when its map archives are not separate asset files.
// Usage: tsx scripts/check-export.ts <output directory> [Expo project directory]
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listArchiveNames } from '@/domain/map/tile-archive';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
/** Every bundle contains it, so its absence means that the source paths were misread. */
const REQUIRED_MODULE = path.join('navigation', 'register-app.tsx');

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

/** Metro emits an asset file instead of inlining the contents, so the files prove the exclusion. */
function checkMapArchives(platform: Platform): void {
  const { fileMetadata } = readOutputFile<ExportMetadata>('metadata.json');
  const archives = fileMetadata[platform].assets.filter(({ ext }) => ext === 'tiles');
  const expectedCount = listArchiveNames().length;
  if (archives.length !== expectedCount) {
    throw new Error(
      `The ${platform} export has ${archives.length} map archive assets, expected ${expectedCount}.`,
    );
  }
  const byteCount = archives.reduce(
    (sum, archive) => sum + statSync(path.join(outputDirectory, archive.path)).size,
    0,
  );
  console.log(
    `The ${platform} export has ${expectedCount} map archive assets, ${byteCount} bytes.`,
  );
}

for (const platform of PLATFORMS) {
  checkMapArchives(platform);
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
