import { formatNumber } from '@/components/spots/spot-text';
import type { DuplicateWaypoint, ImportCandidate, ImportPlan } from '@/domain/gpx/import-plan';
import { MAX_GPX_MEGABYTES, MAX_WAYPOINT_COUNT } from '@/domain/gpx/limits';
import type { ImportFailure } from '@/hooks/use-gpx-file';

export const FAILURE_TEXT: Record<ImportFailure, { title: string; message: string }> = {
  empty: {
    title: 'This file is empty',
    message: 'Export or copy it again, then choose the new file.',
  },
  notGpx: {
    title: "This isn't a GPX file",
    message:
      'Export your waypoints as GPX from the device or app that has them. Unzip a .zip file first.',
  },
  notUtf8: {
    title: "This file isn't saved as UTF-8",
    message: 'Its names would come out garbled. Save it again with UTF-8 text encoding.',
  },
  truncated: {
    title: 'This file is cut off',
    message:
      "It ends partway through, as if a copy or download didn't finish. Export or copy it again.",
  },
  malformed: {
    title: 'This file is damaged',
    message: 'It has an XML error, such as a missing tag or a stray & in a name. Export it again.',
  },
  noWaypoints: {
    title: 'This file has no waypoints',
    message: "Tracks and routes can't become spots. Export the file again with waypoints included.",
  },
  tooManyWaypoints: {
    title: 'This file has too many waypoints',
    message: `One import takes up to ${formatNumber(MAX_WAYPOINT_COUNT)}. Export them as several smaller files.`,
  },
  tooLarge: {
    title: `This file is over ${MAX_GPX_MEGABYTES} MB`,
    message: 'Export the waypoints without tracks, or as several smaller files.',
  },
  unreadableFile: {
    title: "Couldn't read this file",
    message: "Check that it's downloaded to this phone and is a GPX file with UTF-8 text encoding.",
  },
  unreadableSpots: {
    title: "Couldn't open your saved spots",
    message: "They're needed to check for duplicates. Try again in a moment.",
  },
};

export const DUPLICATE_LABELS: Record<DuplicateWaypoint['reason'], string> = {
  alreadySaved: 'Already saved',
  repeated: 'Repeated in the file',
};

/** Returns a line for each reason that skipped at least one waypoint. */
export function listSkipReasons({ duplicates, invalidCount }: ImportPlan): string[] {
  const savedCount = duplicates.filter(({ reason }) => reason === 'alreadySaved').length;
  const reasons = [
    { count: savedCount, text: 'already saved' },
    { count: duplicates.length - savedCount, text: 'repeated in the file' },
    { count: invalidCount, text: 'with invalid coordinates' },
  ];
  return reasons
    .filter(({ count }) => count > 0)
    .map(({ count, text }) => `${formatNumber(count)}\u00A0${text}`);
}

export function listCandidateNotes({ originalName, colocatedSpotName }: ImportCandidate): string[] {
  const notes = [];
  if (originalName === '') notes.push('No name in the file');
  if (originalName) notes.push('Name shortened');
  if (colocatedSpotName) notes.push(`Same place as ${colocatedSpotName}`);
  return notes;
}
