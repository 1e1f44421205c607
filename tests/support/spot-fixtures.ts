import { roundCoordinate } from '@/domain/coordinates/axis';
import { createSpot, type Spot, type SpotDetails } from '@/domain/spots/spot';
import { createSpotEntry } from '@/stores/spot-records';

import { DEVICE_ZONE } from './test-device';

const CREATED_AT = Date.parse('2027-10-01T12:00:00Z');
const NAME_PREFIXES = ['Oak Ridge', 'Cedar Creek', 'Bass Point', 'Étang Noir', 'Willow Slough'];

export function createTestSpot(id: string, overrides: Partial<SpotDetails> = {}): Spot {
  const details = { name: id, kind: 'hunting', lat: 45, lon: -93, timeZone: DEVICE_ZONE } as const;
  return createSpot(id, { ...details, shootingHours: null, ...overrides }, CREATED_AT);
}

export const OAK_RIDGE = createTestSpot('oak-ridge', { name: 'Oak Ridge stand' });
export const MILLE_LACS = createTestSpot('mille-lacs', {
  name: 'Mille Lacs',
  kind: 'fishing',
  lat: 46.24,
  lon: -93.65,
});

/** Returns spots at distinct coordinates, named "Oak Ridge 1", "Cedar Creek 2" and so on. */
export function createTestSpots(count: number): Spot[] {
  return Array.from({ length: count }, (_, index) =>
    createTestSpot(`generated-${index + 1}`, {
      name: `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${index + 1}`,
      kind: index % 2 === 0 ? 'hunting' : 'fishing',
      lat: roundCoordinate(32 + index * 0.00301),
      lon: roundCoordinate(-96 + (index % 97) * 0.07013),
    }),
  );
}

/** Returns the storage entries of `spots`, for `FakeStorage` or `openApp`. */
export function createSpotEntries(spots: Spot[]): Record<string, string> {
  return Object.fromEntries(spots.map(createSpotEntry));
}
