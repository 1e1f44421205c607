import type { CalendarDate, Interval, IsoInstant } from '@/domain/time/types';

export interface ForecastQuery {
  date: CalendarDate;
  /** Degrees north, -90 to 90. */
  lat: number;
  /** Degrees east, -180 to 180. */
  lon: number;
  /** IANA zone that defines the start and end of `date`. */
  zone: string;
}

export type MoonEvent = 'overhead' | 'underfoot' | 'rise' | 'set';
export type SunEvent = 'sunrise' | 'sunset';
export type PeriodKind = 'major' | 'minor';
export type Rating = 0 | 1 | 2 | 3 | 4;

export type PhaseName =
  | 'New moon'
  | 'Waxing crescent'
  | 'First quarter'
  | 'Waxing gibbous'
  | 'Full moon'
  | 'Waning gibbous'
  | 'Last quarter'
  | 'Waning crescent';

/** The full window around a moon event. It can extend past either end of the day. */
export interface Period extends Interval {
  kind: PeriodKind;
  centerEvent: MoonEvent;
  centerTime: IsoInstant;
  /** True when the sun is above the horizon at `centerTime`. */
  inDaylight: boolean;
}

/** A period whose window intersects the hour before or after a sunrise or sunset. */
export interface SunOverlap {
  /** Index into `DayForecast.periods`. */
  periodIndex: number;
  sunEvent: SunEvent;
  sunEventTime: IsoInstant;
}

export interface RatingParts {
  phase: number;
  overlap: number;
  /** The distinct sun events in `overlaps`. */
  overlapEvents: SunEvent[];
  /** Every match in period order, including those past the cap on overlap points. */
  overlaps: SunOverlap[];
}

/** Every occurrence inside the day, in chronological order. */
export interface DayEvents {
  sunrises: IsoInstant[];
  sunsets: IsoInstant[];
  civilDawns: IsoInstant[];
  civilDusks: IsoInstant[];
  moonrises: IsoInstant[];
  moonsets: IsoInstant[];
  moonTransits: IsoInstant[];
  moonUnderfoots: IsoInstant[];
}

/** The new or full moon nearest to local noon. */
export interface Syzygy {
  kind: 'new' | 'full';
  /** Days from local noon to the syzygy; negative when the syzygy is earlier. */
  offsetDays: number;
}

export interface DayForecast extends ForecastQuery {
  /** From the first instant of `date` to the first instant of the next date. */
  day: Interval;

  /** Each of these six holds the first entry of its list in `events`, or null. */
  sunrise: IsoInstant | null;
  sunset: IsoInstant | null;
  moonrise: IsoInstant | null;
  moonset: IsoInstant | null;
  moonTransit: IsoInstant | null;
  moonUnderfoot: IsoInstant | null;
  events: DayEvents;

  /** Parts of `day` with the sun above the horizon. */
  daylightIntervals: Interval[];
  /** Parts of `day` with the sun above -6 degrees; a superset of `daylightIntervals`. */
  civilLightIntervals: Interval[];
  /** Degrees above the rise and set horizon, evenly spaced from `day.start` to `day.end`. */
  moonAltitudes: number[];

  phaseName: PhaseName;
  /** Days since the last new moon, at local noon. */
  phaseAge: number;
  /** Degrees at local noon: 0 new, 90 first quarter, 180 full, 270 last quarter. */
  phaseAngle: number;
  /** Illuminated fraction of the disk at local noon, 0 to 1. */
  illumination: number;
  nearestSyzygy: Syzygy;

  /** Every period whose window intersects `day`, ordered by `centerTime`. */
  periods: Period[];
  rating: Rating;
  ratingParts: RatingParts;
}
