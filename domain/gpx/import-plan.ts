import type { BatchedTask } from '@/domain/batched-task';
import type { Coordinates } from '@/domain/location/place';
import { createSpot, type Spot, type SpotKind } from '@/domain/spots/spot';
import { findZoneAt } from '@/domain/time/suggest-zone';

import type { GpxContents } from './parse-gpx';
import type { Waypoint } from './waypoint';

export interface ImportCandidate extends Waypoint {
  /** The id of the spot that this candidate becomes. */
  id: string;
  timeZone: string;
  /** A different saved spot at the same coordinates, which may be this one after an edit. */
  colocatedSpotName?: string;
}

export interface DuplicateWaypoint extends Waypoint {
  id: string;
  reason: 'alreadySaved' | 'repeated';
}

export interface ImportPlan {
  candidates: ImportCandidate[];
  duplicates: DuplicateWaypoint[];
  invalidCount: number;
}

const BATCH_SIZE = 250;
/** Five decimals, about a meter: tools round coordinates differently. */
const KEY_SCALE = 1e5;

function getLocationKey({ lat, lon }: Coordinates): string {
  return `${Math.round(lat * KEY_SCALE)},${Math.round(lon * KEY_SCALE)}`;
}

function getContentKey(waypoint: Waypoint): string {
  const { name, originalName = name, lat, lon, kind, timeZone, shootingHours } = waypoint;
  return JSON.stringify([originalName, lat, lon, kind, timeZone, shootingHours]);
}

/** Compares only what the file states: a generated name or an absent kind matches any. */
function matchesSpot({ name, originalName, kind }: Waypoint, spot: Spot): boolean {
  const matchesName = originalName === '' || name.normalize() === spot.name.normalize();
  return matchesName && (kind === undefined || kind === spot.kind);
}

function groupByLocation(spots: readonly Spot[]): Map<string, Spot[]> {
  const groups = new Map<string, Spot[]>();
  for (const spot of spots) {
    const key = getLocationKey(spot);
    const group = groups.get(key);
    if (group) group.push(spot);
    else groups.set(key, [spot]);
  }
  return groups;
}

/** Separates new waypoints from duplicates, and looks up the zones that the file does not give. */
export function* createPlanTask(
  { waypoints, skippedCount }: GpxContents,
  savedSpots: readonly Spot[],
  createId: () => string,
): BatchedTask<ImportPlan> {
  const plan: ImportPlan = { candidates: [], duplicates: [], invalidCount: skippedCount };
  const spotsByLocation = groupByLocation(savedSpots);
  const contentKeys = new Set<string>();

  for (const [index, waypoint] of waypoints.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) yield index / waypoints.length;
    const id = createId();
    const colocatedSpots = spotsByLocation.get(getLocationKey(waypoint)) ?? [];
    const contentKey = getContentKey(waypoint);
    if (colocatedSpots.some((spot) => matchesSpot(waypoint, spot))) {
      plan.duplicates.push({ ...waypoint, id, reason: 'alreadySaved' });
    } else if (contentKeys.has(contentKey)) {
      plan.duplicates.push({ ...waypoint, id, reason: 'repeated' });
    } else {
      contentKeys.add(contentKey);
      const timeZone = waypoint.timeZone ?? findZoneAt(waypoint);
      const colocatedSpotName = colocatedSpots[0]?.name;
      plan.candidates.push({ ...waypoint, id, timeZone, colocatedSpotName });
    }
  }
  return plan;
}

/** Selects every candidate except those that may be an edited copy of a saved spot. */
export function getDefaultSelection({ candidates }: ImportPlan): Set<string> {
  const newCandidates = candidates.filter(
    ({ colocatedSpotName }) => colocatedSpotName === undefined,
  );
  return new Set(newCandidates.map(({ id }) => id));
}

export function createImportedSpot(
  candidate: ImportCandidate,
  defaultKind: SpotKind,
  now: number,
): Spot {
  const { id, name, lat, lon, timeZone, kind = defaultKind } = candidate;
  const shootingHours = kind === 'hunting' ? (candidate.shootingHours ?? null) : null;
  return createSpot(id, { name, kind, lat, lon, timeZone, shootingHours }, now);
}
