import type { ForecastLocation } from '@/domain/calendar/month-forecasts';
import type { ZonedCoordinates } from '@/domain/location/place';

import { useTimeDisplay } from './use-time-display';

/** Returns the coordinates of a place with the zone in which its times are displayed. */
export function useForecastLocation({ lat, lon, timeZone }: ZonedCoordinates): ForecastLocation {
  const { zone } = useTimeDisplay(timeZone);
  return { lat, lon, zone };
}
