import path from 'node:path';

import { TILE_ZOOMS } from '@/domain/map/tile';

import { cutTiles } from './cut-tiles';
import { buildCountries, buildStates, buildUsCounties } from './features/boundaries';
import { buildLakes } from './features/lakes';
import { buildLand } from './features/land';
import { buildRivers } from './features/rivers';
import { buildRoads } from './features/roads';
import { buildTowns } from './features/towns';
import type { MapContent } from './map-feature';
import { writeArchives } from './write-archives';

const USAGE = 'Usage: npm run generate -- <natural-earth-directory> [output-directory]';
const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');

async function buildMapContent(naturalEarthDirectory: string): Promise<MapContent> {
  const contents = [
    await buildLand(naturalEarthDirectory),
    await buildLakes(naturalEarthDirectory),
    await buildRivers(naturalEarthDirectory),
    await buildRoads(naturalEarthDirectory),
    await buildCountries(naturalEarthDirectory),
    await buildStates(naturalEarthDirectory),
    buildUsCounties(),
    buildTowns(),
  ];
  return {
    features: contents.flatMap(({ features }) => features),
    labels: contents.flatMap(({ labels }) => labels),
  };
}

async function generateArchives(): Promise<void> {
  const [naturalEarthDirectory, outputDirectory = DEFAULT_OUTPUT_DIRECTORY] = process.argv.slice(2);
  if (!naturalEarthDirectory) throw new Error(USAGE);

  const content = await buildMapContent(naturalEarthDirectory);
  const entries = TILE_ZOOMS.flatMap((zoom) => {
    console.log(`Cutting tile zoom ${zoom}.`);
    return cutTiles(content, zoom);
  });
  const byteCount = writeArchives(entries, outputDirectory);
  console.log(`Wrote ${entries.length} tiles, ${byteCount} bytes, to ${outputDirectory}.`);
}

generateArchives().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
