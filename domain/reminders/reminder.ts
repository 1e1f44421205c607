import { z } from 'zod';

import type { Period } from '@/domain/forecast/types';
import { placeSchema, type Place } from '@/domain/location/place';
import { getPublicPlaceName } from '@/domain/location/public-place-name';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { MS_PER_MINUTE, toEpochMs } from '@/domain/time/instant';
import type { Interval, TimeDisplay } from '@/domain/time/types';
import { isKnownZone } from '@/domain/time/zone';

const LEAD_MINUTES = [15, 30, 60] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

/** iOS keeps this many pending notifications and silently discards the rest. */
export const MAX_REMINDER_COUNT = 64;

/** Each day is computed separately, so one period can round differently in two forecasts. */
const START_TOLERANCE_MS = 5 * MS_PER_MINUTE;
/** About 1 km. Repeated fixes at one location differ by their measurement error. */
const COORDINATE_TOLERANCE_DEGREES = 0.01;

/** The data of a reminder's notification. */
const reminderSchema = z.object({
  id: z.string().min(1),
  place: placeSchema,
  /** Null for a current or manual place. */
  spotName: z.string().nullable(),
  /** The name in the notification's title. Also null if `spotName` reveals coordinates. */
  publicName: z.string().nullable(),
  period: z.object({
    kind: z.enum(['major', 'minor']),
    centerEvent: z.enum(['overhead', 'underfoot', 'rise', 'set']),
    start: z.iso.datetime(),
    end: z.iso.datetime(),
  }),
  leadMinutes: z.literal(LEAD_MINUTES),
  /** The zone and clock format of the notification's text. */
  display: z.object({ zone: z.string().refine(isKnownZone), clock: z.enum(['12h', '24h']) }),
});
export type Reminder = z.infer<typeof reminderSchema>;

export function parseReminder(data: unknown): Reminder | null {
  return reminderSchema.safeParse(data).data ?? null;
}

export function createReminder(
  { spot, ...place }: ResolvedPlace,
  { kind, centerEvent, start, end }: Period,
  leadMinutes: LeadMinutes,
  display: TimeDisplay,
): Reminder {
  const placeKey = place.spotId ?? `${place.lat},${place.lon}`;
  return {
    id: `${placeKey}_${centerEvent}_${toEpochMs(start)}`,
    place,
    spotName: spot?.name ?? null,
    publicName: getPublicPlaceName({ spot }),
    period: { kind, centerEvent, start, end },
    leadMinutes,
    display,
  };
}

export function getTriggerMs(timing: { period: Interval; leadMinutes: LeadMinutes }): number {
  return toEpochMs(timing.period.start) - timing.leadMinutes * MS_PER_MINUTE;
}

export function listAvailableLeadMinutes(period: Interval, now: number): LeadMinutes[] {
  return LEAD_MINUTES.filter((leadMinutes) => getTriggerMs({ period, leadMinutes }) > now);
}

/** Returns the reminders that trigger after `now`, earliest first. */
export function selectUpcomingReminders(reminders: Reminder[], now: number): Reminder[] {
  return reminders
    .filter((reminder) => getTriggerMs(reminder) > now)
    .sort((a, b) => getTriggerMs(a) - getTriggerMs(b));
}

function isSamePlace(a: Place, b: Place): boolean {
  if (a.spotId !== null || b.spotId !== null) return a.spotId === b.spotId;
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) < COORDINATE_TOLERANCE_DEGREES;
}

/** Matches by instant, so the displayed date, zone and clock format have no effect. */
export function findReminder(
  reminders: Reminder[],
  { place, period }: Pick<Reminder, 'place' | 'period'>,
): Reminder | undefined {
  return reminders.find(
    (reminder) =>
      isSamePlace(reminder.place, place) &&
      reminder.period.centerEvent === period.centerEvent &&
      Math.abs(toEpochMs(reminder.period.start) - toEpochMs(period.start)) <= START_TOLERANCE_MS,
  );
}
