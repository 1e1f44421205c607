import { createPlace } from '@/domain/location/place';

import { captureState } from '../support/capture-state';
import { expect } from '../support/fixtures';

const MINNESOTA = { lat: 45, lon: -93, timeZone: 'America/Chicago' };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const SVALBARD = { lat: 78.22, lon: 15.63, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };
const SANTIAGO = { lat: -33.45, lon: -70.67, timeZone: 'America/Santiago' };
const LORD_HOWE = { lat: -31.55, lon: 159.08, timeZone: 'Australia/Lord_Howe' };

const UNUSUAL_DAYS = [
  { name: 'five-periods', location: MINNESOTA, now: '2027-01-21T14:21:00-06:00' },
  { name: 'no-moonrise', location: MINNESOTA, now: '2027-01-27T21:00:00-06:00' },
  { name: 'two-moonrises', location: TROMSO, now: '2027-06-26T09:00:00+02:00' },
  { name: 'polar-day', location: TROMSO, now: '2027-06-21T09:00:00+02:00' },
  { name: 'midday-twilight', location: TROMSO, now: '2027-12-21T15:00:00+01:00' },
  { name: 'polar-night', location: SVALBARD, now: '2027-12-21T14:00:00+01:00' },
  { name: 'sunset-after-midnight', location: REYKJAVIK, now: '2027-06-21T12:00:00Z' },
  { name: '23-hours', location: MINNESOTA, now: '2027-03-14T12:00:00-05:00' },
  { name: '24.5-hours', location: LORD_HOWE, now: '2027-04-04T12:00:00+10:30' },
  { name: '25-hours', location: MINNESOTA, now: '2027-11-07T12:00:00-06:00' },
  { name: 'start-at-0100', location: SANTIAGO, now: '2027-09-05T12:00:00-03:00' },
];

for (const { name, location, now } of UNUSUAL_DAYS) {
  captureState(`timeline-${name}`, async ({ page, openApp }) => {
    await openApp({ now, settings: { activePlace: createPlace('manual', location) } });
    await expect(page.getByTestId('current-time-indicator')).toBeVisible();
  });
}

captureState(
  'timeline-pressed-band',
  async ({ page, openApp }) => {
    await openApp({ settings: { activePlace: createPlace('manual', MINNESOTA), clock: '24h' } });
    const band = page.getByTestId('timeline-band').first();
    await band.hover();
    await page.mouse.down();
    await expect(band).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  },
  { shouldKeepPointer: true },
);
