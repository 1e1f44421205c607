import XmlBuilder from 'fast-xml-builder';

import type { BatchedTask } from '@/domain/batched-task';
import type { SpotDetails } from '@/domain/spots/spot';

import { createSpotExtension, EXTENSION_NAMESPACE, toXmlText } from './spot-extension';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const BATCH_SIZE = 250;
const BUILDER_OPTIONS = {
  ignoreAttributes: false,
  attributesGroupName: '$',
  attributeNamePrefix: '',
  suppressEmptyNode: true,
};
const waypointBuilder = new XmlBuilder({ ...BUILDER_OPTIONS, format: true });
/** Its content is the output of `waypointBuilder`, which is already escaped. */
const documentBuilder = new XmlBuilder({
  ...BUILDER_OPTIONS,
  format: true,
  processEntities: false,
});

/** Returns the shortest exact form of `degrees`, without the exponent that xsd:decimal forbids. */
function formatDecimal(degrees: number): string {
  const [mantissa = '', exponent] = String(Math.abs(degrees)).split('e-');
  if (exponent === undefined) return String(degrees);
  const sign = degrees < 0 ? '-' : '';
  return `${sign}0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`;
}

function createWaypointNode(spot: SpotDetails): object {
  return {
    $: { lat: formatDecimal(spot.lat), lon: formatDecimal(spot.lon === 180 ? -180 : spot.lon) },
    name: toXmlText(spot.name),
    type: spot.kind,
    extensions: { 'moonwake:spot': { $: createSpotExtension(spot) } },
  };
}

/** Writes a GPX 1.1 document with one waypoint for each of `spots`, in batches. */
export function* createWriteTask(spots: readonly SpotDetails[]): BatchedTask<string> {
  let waypointsXml = '\n';
  for (let offset = 0; offset < spots.length; offset += BATCH_SIZE) {
    if (offset > 0) yield offset / spots.length;
    const wpt = spots.slice(offset, offset + BATCH_SIZE).map(createWaypointNode);
    waypointsXml += waypointBuilder.build({ wpt });
  }
  return documentBuilder.build({
    '?xml': { $: { version: '1.0', encoding: 'UTF-8' } },
    gpx: {
      $: {
        version: '1.1',
        creator: 'Moonwake',
        xmlns: 'http://www.topografix.com/GPX/1/1',
        'xmlns:moonwake': EXTENSION_NAMESPACE,
      },
      '#text': waypointsXml,
    },
  });
}
