import { getDayForecast } from '@/domain/forecast/forecast-cache';
import { createSpotPlace } from '@/domain/location/resolve-place';
import { createReminder, type Reminder } from '@/domain/reminders/reminder';
import type { Spot } from '@/domain/spots/spot';

import { MILLE_LACS, OAK_RIDGE } from './spot-fixtures';

/** Returns a 30-minute reminder for the last period of `date`, in the zone of `spot`. */
export function createTestReminder(spot: Spot, date = '2027-11-12'): Reminder {
  const zone = spot.timeZone;
  const period = getDayForecast({ date, lat: spot.lat, lon: spot.lon, zone }).periods.at(-1);
  if (!period) throw new Error(`Spot "${spot.id}" has no period on ${date}.`);
  return createReminder({ ...createSpotPlace(spot), spot }, period, 30, { zone, clock: '12h' });
}

export const TODAY_REMINDER = createTestReminder(OAK_RIDGE);
export const TOMORROW_REMINDER = createTestReminder(MILLE_LACS, '2027-11-13');
export const LATER_REMINDER = createTestReminder(MILLE_LACS, '2027-11-20');
export const REMINDERS = [LATER_REMINDER, TODAY_REMINDER, TOMORROW_REMINDER];
