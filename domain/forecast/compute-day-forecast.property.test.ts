import zoneNames from '@vvo/tzdb/time-zones-names.json';
import * as fc from 'fast-check';

import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import type { DayForecast } from '@/domain/forecast/types';
import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '@/domain/time/calendar-date';
import { MS_PER_MINUTE } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/types';
import { isKnownZone } from '@/domain/time/zone';
import referenceDays from '@/tests/fixtures/forecast-days.json';

function createDegreesArbitrary(limit: number) {
  const scale = 100_000;
  return fc
    .oneof(
      { weight: 6, arbitrary: fc.integer({ min: -limit * scale, max: limit * scale }) },
      { weight: 1, arbitrary: fc.constantFrom(-limit * scale, 0, limit * scale) },
    )
    .map((scaledDegrees) => scaledDegrees / scale);
}

const queryArbitrary = fc.record({
  date: fc
    .integer({ min: 0, max: countDaysBetween(MIN_DATE, MAX_DATE) })
    .map((dayIndex) => addDays(MIN_DATE, dayIndex)),
  lat: createDegreesArbitrary(90),
  lon: createDegreesArbitrary(180),
  zone: fc.constantFrom(...zoneNames.filter(isKnownZone)),
});

const boundaryQueries = [
  { date: MIN_DATE, lat: 90, lon: 180, zone: 'Pacific/Auckland' },
  { date: MAX_DATE, lat: -90, lon: -180, zone: 'Pacific/Pago_Pago' },
  { date: '2011-12-30', lat: -13.8, lon: -171.8, zone: 'Pacific/Apia' },
  { date: '1972-01-07', lat: 6.3, lon: -10.8, zone: 'Africa/Monrovia' },
  // These include the grazing and polar days that the reference comparison leaves out.
  ...referenceDays.filter((day) => day.grazingMarginDegrees < 0.02 || Math.abs(day.lat) > 85),
];

function assertForAllForecasts(assertForecast: (forecast: DayForecast) => void) {
  fc.assert(
    fc.property(queryArbitrary, (query) => assertForecast(computeDayForecast(query))),
    { seed: 20271112, numRuns: 300, examples: boundaryQueries.map((query) => [query]) },
  );
}

function containsInterval(outer: Interval, inner: Interval) {
  return outer.start <= inner.start && inner.end <= outer.end;
}

describe('computeDayForecast for any coordinates, zone and date', () => {
  it('orders periods by center', () => {
    assertForAllForecasts(({ periods }) => {
      const centers = periods.map((period) => period.centerTime);
      expect(centers).toEqual([...centers].sort());
    });
  });

  it('centers 120 minutes on each major and 60 on each minor', () => {
    assertForAllForecasts(({ periods }) => {
      for (const { kind, start, centerTime, end } of periods) {
        const halfWidthMs = (kind === 'major' ? 60 : 30) * MS_PER_MINUTE;
        expect(Date.parse(centerTime) - Date.parse(start)).toBe(halfWidthMs);
        expect(Date.parse(end) - Date.parse(centerTime)).toBe(halfWidthMs);
      }
    });
  });

  it('lists only periods that intersect the day', () => {
    assertForAllForecasts(({ periods, day }) => {
      expect(periods.filter(({ start, end }) => end <= day.start || start >= day.end)).toEqual([]);
    });
  });

  it('rates the day as the sum of two parts of 0 to 2 points', () => {
    assertForAllForecasts(({ rating, ratingParts }) => {
      expect([0, 1, 2]).toContain(ratingParts.phase);
      expect([0, 1, 2]).toContain(ratingParts.overlap);
      expect(rating).toBe(ratingParts.phase + ratingParts.overlap);
    });
  });

  it('lists only events on a whole minute inside the day', () => {
    assertForAllForecasts(({ events, day }) => {
      for (const instant of Object.values(events).flat()) {
        expect(Date.parse(instant) % MS_PER_MINUTE).toBe(0);
        expect(day.start <= instant && instant < day.end).toBe(true);
      }
    });
  });

  it('nests daylight in civil light, and civil light in the day', () => {
    assertForAllForecasts(({ daylightIntervals, civilLightIntervals, day }) => {
      for (const daylight of daylightIntervals) {
        expect(civilLightIntervals.some((light) => containsInterval(light, daylight))).toBe(true);
      }
      expect(civilLightIntervals.every((light) => containsInterval(day, light))).toBe(true);
    });
  });

  it('keeps the phase values in range', () => {
    assertForAllForecasts(({ illumination, phaseAge, phaseAngle }) => {
      expect(illumination >= 0 && illumination <= 1).toBe(true);
      expect(phaseAge >= 0 && phaseAge < 29.9).toBe(true);
      expect(phaseAngle >= 0 && phaseAngle < 360).toBe(true);
    });
  });

  it('samples finite moon altitudes', () => {
    assertForAllForecasts(({ moonAltitudes }) => {
      expect(moonAltitudes.filter(Number.isFinite)).toHaveLength(49);
    });
  });
});
