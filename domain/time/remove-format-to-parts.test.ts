import { formatTime } from '@/domain/time/format-time';
import { removeFormatToParts } from '@/domain/time/remove-format-to-parts';
import { getDayInterval } from '@/domain/time/zone';

const INSTANT = '2027-11-12T18:45:00.000Z';
const { prototype } = Intl.DateTimeFormat;
const originalFormatToParts = prototype.formatToParts;

/** Splits the zone name and labels its digits as the minute, as Hermes does on iOS. */
function formatToMislabelledParts(this: Intl.DateTimeFormat, date?: Date | number) {
  return originalFormatToParts.call(this, date).flatMap((part): Intl.DateTimeFormatPart[] => {
    const offsetDigits = part.type === 'timeZoneName' ? /\d+/.exec(part.value)?.[0] : undefined;
    if (offsetDigits === undefined) return [part];
    return [
      { type: 'timeZoneName', value: 'GMT' },
      { type: 'minute', value: offsetDigits },
    ];
  });
}

beforeEach(() => {
  prototype.formatToParts = formatToMislabelledParts;
});

afterEach(() => {
  prototype.formatToParts = originalFormatToParts;
});

describe.each([
  ['Europe/Berlin', '19:45', '2027-11-11T23:00:00.000Z'],
  ['Asia/Kolkata', '00:15', '2027-11-11T18:30:00.000Z'],
  ['Australia/Sydney', '05:45', '2027-11-11T13:00:00.000Z'],
])('%s with a mislabelling formatToParts', (zone, expectedTime, expectedDayStart) => {
  it('formats a wrong time without removeFormatToParts', () => {
    expect(formatTime(INSTANT, { zone, clock: '24h' })).not.toBe(expectedTime);
  });

  it('formats the correct time after removeFormatToParts', () => {
    removeFormatToParts();
    expect(formatTime(INSTANT, { zone, clock: '24h' })).toBe(expectedTime);
  });

  it('resolves the start of the day after removeFormatToParts', () => {
    removeFormatToParts();
    expect(getDayInterval('2027-11-12', zone).start).toBe(expectedDayStart);
  });
});
