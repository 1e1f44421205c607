import { completeTask, type BatchedTask } from '@/domain/batched-task';
import type { ParseResult } from '@/domain/parse-result';

import { GpxReader } from './gpx-reader';
import type { Waypoint } from './waypoint';

export type GpxErrorCode =
  'empty' | 'notGpx' | 'notUtf8' | 'truncated' | 'malformed' | 'noWaypoints' | 'tooManyWaypoints';

export interface GpxContents {
  waypoints: Waypoint[];
  /** The number of waypoints with invalid coordinates. */
  skippedCount: number;
}

type GpxResult = ParseResult<GpxContents, GpxErrorCode>;

/** Characters parsed per batch: a few frame intervals of CPU time without a JIT. */
const BATCH_LENGTH = 32_000;
/** Characters at each end of the file that are searched to classify a syntax error. */
const EDGE_LENGTH = 1000;
const SEGMENT_START_TAG = '<trkseg>';
const SEGMENT_END_TAG_PREFIX = '</trkseg';

/** Returns the chunk at `offset`. It ends early at the start tag of a track segment. */
function readChunk(text: string, offset: number): string {
  const chunk = text.slice(offset, offset + BATCH_LENGTH);
  const tagIndex = chunk.indexOf(SEGMENT_START_TAG);
  return tagIndex === -1 ? chunk : chunk.slice(0, tagIndex + SEGMENT_START_TAG.length);
}

function findSegmentEnd(text: string, offset: number): number {
  const tagIndex = text.indexOf(SEGMENT_END_TAG_PREFIX, offset);
  return tagIndex === -1 ? offset : tagIndex;
}

function classifySyntaxError(text: string, reader: GpxReader): GpxErrorCode {
  // UTF-16 that was decoded as UTF-8 has a NUL after each ASCII character.
  if (text.slice(0, EDGE_LENGTH).includes('g\0p\0x\0')) return 'notUtf8';
  const hasStartTag = /<([\w.-]+:)?gpx\b/.test(text.slice(0, EDGE_LENGTH));
  const hasEndTag = /<\/([\w.-]+:)?gpx\s*>/.test(text.slice(-EDGE_LENGTH));
  if (hasEndTag) return 'malformed';
  return hasStartTag || reader.rootName === 'gpx' ? 'truncated' : 'notGpx';
}

/** `parseGpx`, in batches. */
export function* createParseTask(fileText: string): BatchedTask<GpxResult> {
  // Also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { ok: false, errorCode: 'empty' };

  const reader = new GpxReader();
  let offset = 0;
  let parsedLength = 0;
  try {
    while (offset < text.length) {
      const chunk = readChunk(text, offset);
      reader.parser.write(chunk);
      const errorCode = reader.findErrorCode();
      if (errorCode) return { ok: false, errorCode };

      offset += chunk.length;
      // Track points are most of a large file, so they bypass the XML parser.
      const isAtSegmentStart =
        reader.path === '/gpx/trk/trkseg' && chunk.endsWith(SEGMENT_START_TAG);
      if (isAtSegmentStart) offset = findSegmentEnd(text, offset);

      parsedLength += chunk.length;
      if (parsedLength >= BATCH_LENGTH) {
        parsedLength = 0;
        yield offset / text.length;
      }
    }
    reader.parser.close();
  } catch {
    return { ok: false, errorCode: reader.findErrorCode() ?? classifySyntaxError(text, reader) };
  }

  if (reader.countElements() === 0) return { ok: false, errorCode: 'noWaypoints' };
  return { ok: true, value: { waypoints: reader.waypoints, skippedCount: reader.skippedCount } };
}

/** Reads the waypoints of a GPX 1.0 or 1.1 document. Tracks and routes are ignored. */
export function parseGpx(text: string): GpxResult {
  return completeTask(createParseTask(text));
}
