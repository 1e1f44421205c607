import { createPlace } from '@/domain/location/place';

function createLaunchOptions(lat: number, lon: number, timeZone: string, now: string) {
  return { now, settings: { activePlace: createPlace('manual', { lat, lon, timeZone }) } };
}

/** Options for `renderApp` and `openApp` that open Today on an unusual day. */
export const UNUSUAL_DAYS = {
  fivePeriods: createLaunchOptions(45, -93, 'America/Chicago', '2027-11-13T09:00:00-06:00'),
  noMoonrise: createLaunchOptions(34.52, -112.38, 'America/Phoenix', '2020-04-12T09:00:00-07:00'),
  twoMoonrises: createLaunchOptions(
    64.84,
    -147.72,
    'America/Anchorage',
    '2027-06-30T09:00:00-08:00',
  ),
  polarDay: createLaunchOptions(69.65, 18.96, 'Europe/Oslo', '2027-06-21T09:00:00+02:00'),
  polarNight: createLaunchOptions(78.22, 15.63, 'Europe/Oslo', '2027-12-21T09:00:00+01:00'),
  sunsetAfterMidnight: createLaunchOptions(
    64.15,
    -21.94,
    'Atlantic/Reykjavik',
    '2027-06-21T09:00:00Z',
  ),
  shortDay: createLaunchOptions(45, -93, 'America/Chicago', '2027-03-14T09:00:00-05:00'),
  longDay: createLaunchOptions(45, -93, 'America/Chicago', '2027-11-07T09:00:00-06:00'),
  fullMoonMinorAtSunset: createLaunchOptions(
    63,
    -150,
    'America/Anchorage',
    '2027-12-13T09:00:00-09:00',
  ),
};
