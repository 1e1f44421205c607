import { findZoneAt, suggestZone } from './suggest-zone';

const WINTER = '2027-01-15T18:00:00.000Z';

describe('findZoneAt', () => {
  it('returns the zone at the coordinates', () => {
    expect(findZoneAt({ lat: 45, lon: -93 })).toBe('America/Chicago');
  });
});

describe('suggestZone', () => {
  it('suggests a zone with another offset', () => {
    expect(suggestZone({ lat: 39.74, lon: -104.99, timeZone: 'America/Chicago' }, WINTER)).toEqual({
      zone: 'America/Denver',
      isAtSea: false,
    });
  });

  it('suggests nothing for another zone with the same offsets', () => {
    expect(suggestZone({ lat: 48.85, lon: 2.35, timeZone: 'Europe/Berlin' }, WINTER)).toBeNull();
  });

  it('suggests a zone whose offset differs in summer only', () => {
    const place = { lat: 33.45, lon: -112.07, timeZone: 'America/Denver' };
    expect(suggestZone(place, WINTER)?.zone).toBe('America/Phoenix');
  });

  it('suggests nothing offshore of the chosen zone', () => {
    const place = { lat: 20, lon: -126, timeZone: 'America/Los_Angeles' };
    expect(findZoneAt(place)).toBe('Etc/GMT+8');
    expect(suggestZone(place, WINTER)).toBeNull();
  });

  it('marks a distant position on the open sea', () => {
    const suggestion = suggestZone({ lat: 30, lon: -45, timeZone: 'America/Chicago' }, WINTER);
    expect(suggestion).toMatchObject({ zone: 'Etc/GMT+3', isAtSea: true });
  });

  it('suggests a replacement for an unknown zone', () => {
    const place = { lat: 45, lon: -93, timeZone: 'Mars/Olympus' };
    expect(suggestZone(place, WINTER)?.zone).toBe('America/Chicago');
  });
});
