import { getDayForecast } from '@/domain/forecast/forecast-cache';
import { createPlace } from '@/domain/location/place';
import { createReminder, type Reminder } from '@/domain/reminders/reminder';
import { addDays } from '@/domain/time/calendar-date';
import { getDateInZone } from '@/domain/time/zone';

const PLACE = createPlace('manual', { lat: 46.24, lon: -93.65, timeZone: 'America/Chicago' });

/** Returns `count` reminders for consecutive periods, from the day after tomorrow. */
export function createSampleReminders(count: number): Reminder[] {
  const { lat, lon, timeZone: zone } = PLACE;
  const reminders: Reminder[] = [];
  let date = addDays(getDateInZone(Date.now(), zone), 2);
  while (reminders.length < count) {
    const { day, periods } = getDayForecast({ date, lat, lon, zone });
    for (const period of periods.filter(({ start }) => start >= day.start)) {
      reminders.push(createReminder({ ...PLACE, spot: null }, period, 30, { zone, clock: '12h' }));
    }
    date = addDays(date, 1);
  }
  return reminders.slice(0, count);
}
