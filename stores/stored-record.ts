import { z } from 'zod';

const RECORD_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  data: z.record(z.string(), z.unknown()),
});

export function serializeRecord(data: object): string {
  return JSON.stringify({ version: RECORD_VERSION, data });
}

/** Returns the record's data, or null when `text` is not a record of the current version. */
export function parseRecord(text: string): Record<string, unknown> | null {
  try {
    return recordSchema.parse(JSON.parse(text)).data;
  } catch {
    return null;
  }
}
