import type { ClockFormat } from '@/domain/time/types';
import { getDayInterval } from '@/domain/time/zone';

import { computeAxisTicks } from './axis-ticks';

function computeTicks({
  date = '2027-11-12',
  zone = 'America/Chicago',
  clock = '12h' as ClockFormat,
  scaledWindowWidth = 390,
}) {
  const day = getDayInterval(date, zone);
  return computeAxisTicks({ date, zone, day }, { zone, clock }, scaledWindowWidth);
}

function getLabels(ticks: ReturnType<typeof computeTicks>) {
  return ticks.map(({ label }) => label.replace(/\s/g, ' '));
}

describe('computeAxisTicks', () => {
  it('labels every six hours on the 12-hour clock', () => {
    expect(getLabels(computeTicks({}))).toEqual(['12 AM', '6 AM', 'Noon', '6 PM', '12 AM']);
  });

  it('labels every six hours on the 24-hour clock', () => {
    const ticks = computeTicks({ clock: '24h' });

    expect(getLabels(ticks)).toEqual(['00:00', '06:00', '12:00', '18:00', '00:00']);
  });

  it('keeps only noon between the ends at 200% text size', () => {
    const ticks = computeTicks({ scaledWindowWidth: 390 / 2 });

    expect(getLabels(ticks)).toEqual(['12 AM', 'Noon', '12 AM']);
  });

  it('keeps five ticks at 320 dp on a 24-hour day', () => {
    expect(computeTicks({ scaledWindowWidth: 320 })).toHaveLength(5);
  });

  it('keeps only noon between the ends at 320 dp on a 23-hour day', () => {
    const ticks = computeTicks({ date: '2027-03-14', scaledWindowWidth: 320 });

    expect(getLabels(ticks)).toEqual(['12 AM', 'Noon', '12 AM']);
  });

  it('gives finite positions on a date that the zone skipped', () => {
    const ticks = computeTicks({ date: '2011-12-30', zone: 'Pacific/Apia' });

    expect(ticks.map(({ position }) => position)).not.toContain(NaN);
  });

  it('labels the start of a day that begins at 01:00', () => {
    const ticks = computeTicks({ date: '2027-09-05', zone: 'America/Santiago' });

    expect(getLabels(ticks)[0]).toBe('1 AM');
  });

  it.each([
    [23, '2027-03-14', 'America/Chicago', [0, 5, 11, 17, 23]],
    [24.5, '2027-04-04', 'Australia/Lord_Howe', [0, 6.5, 12.5, 18.5, 24.5]],
    [25, '2027-11-07', 'America/Chicago', [0, 7, 13, 19, 25]],
  ])('positions ticks by elapsed time on a %d-hour day', (dayHours, date, zone, elapsedHours) => {
    const positions = computeTicks({ date, zone }).map(({ position }) => position);

    expect(positions).toEqual(elapsedHours.map((hours) => expect.closeTo(hours / dayHours, 5)));
  });
});
