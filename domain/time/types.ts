/** A date with no time or zone, as `YYYY-MM-DD`. Sorts chronologically as a string. */
export type CalendarDate = string;

/** A UTC instant in the format of `Date.prototype.toISOString`. Sorts chronologically. */
export type IsoInstant = string;

/** The half-open interval [start, end). */
export interface Interval {
  start: IsoInstant;
  end: IsoInstant;
}

export type ClockFormat = '12h' | '24h';

/** The IANA zone and clock format in which instants are displayed. */
export interface TimeDisplay {
  zone: string;
  clock: ClockFormat;
}
