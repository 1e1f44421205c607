import { completeTask } from '@/domain/batched-task';
import type { Spot } from '@/domain/spots/spot';
import { OAK_RIDGE } from '@/tests/support/spot-fixtures';

import { createPlanTask, getDefaultSelection } from './import-plan';
import type { Waypoint } from './waypoint';

const WAYPOINT = { name: OAK_RIDGE.name, lat: OAK_RIDGE.lat, lon: OAK_RIDGE.lon };

function planImport(waypoints: Waypoint[], savedSpots: Spot[] = []) {
  return completeTask(createPlanTask({ waypoints, skippedCount: 0 }, savedSpots, () => 'id'));
}

test.each<[string, Partial<Waypoint>]>([
  ['the same values', {}],
  ['differently rounded coordinates', { lat: 45.000001 }],
  ['a generated name', { name: 'Waypoint 1', originalName: '' }],
])('a waypoint with %s is already saved', (_description, overrides) => {
  expect(planImport([{ ...WAYPOINT, ...overrides }], [OAK_RIDGE]).duplicates).toMatchObject([
    { reason: 'alreadySaved' },
  ]);
});

test.each<[string, Partial<Waypoint>]>([
  ['name', { name: 'Blind' }],
  ['kind', { kind: 'fishing' }],
  ['latitude', { lat: 45.0001 }],
])('a waypoint with another %s is not a saved spot', (_description, overrides) => {
  expect(planImport([{ ...WAYPOINT, ...overrides }], [OAK_RIDGE]).candidates).toHaveLength(1);
});

test('a waypoint at the coordinates of a renamed spot starts unselected', () => {
  expect(
    getDefaultSelection(planImport([WAYPOINT], [{ ...OAK_RIDGE, name: 'Renamed' }])).size,
  ).toBe(0);
});

test('names that are equal only after shortening are not repeats', () => {
  const waypoints = ['north', 'south'].map((originalName) => ({ ...WAYPOINT, originalName }));

  expect(planImport(waypoints).candidates).toHaveLength(2);
});
