import type { IsoInstant } from '@/domain/time/types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An ISO string, or milliseconds since the Unix epoch. */
export type Instant = IsoInstant | number;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoInstant(epochMs: number): IsoInstant {
  return new Date(epochMs).toISOString();
}
