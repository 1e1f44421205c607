import { searchZones } from './search-zones';

function searchZoneIds(query: string, pinnedZones: string[] = []) {
  return searchZones(query, pinnedZones).map(({ zone }) => zone);
}

describe('searchZones', () => {
  it.each([
    ['denver', 'America/Denver'],
    [' NEW york ', 'America/New_York'],
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['St. John’s', 'America/St_Johns'],
    ['port au prince', 'America/Port-au-Prince'],
    ['central', 'America/Chicago'],
    ['Central Standard Time', 'America/Chicago'],
    ['eastern', 'America/New_York'],
    ['mountain', 'America/Denver'],
    ['pacific', 'America/Los_Angeles'],
    ['arizona', 'America/Phoenix'],
    ['cst', 'America/Chicago'],
    ['utc', 'UTC'],
    ['US/Central', 'America/Chicago'],
    ['US/Mountain', 'America/Denver'],
    ['US/Pacific', 'America/Los_Angeles'],
    ['kiev', 'Europe/Kyiv'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['saigon', 'Asia/Ho_Chi_Minh'],
  ])('ranks %j as %s first', (query, expectedZone) => {
    expect(searchZoneIds(query)[0]).toBe(expectedZone);
  });

  it('lists pinned zones first, then all others by city', () => {
    const zones = searchZoneIds('', ['Europe/Berlin', 'America/Chicago']);
    expect(zones.slice(0, 3)).toEqual(['Europe/Berlin', 'America/Chicago', 'Africa/Abidjan']);
  });

  it('lists a zone that is pinned twice once', () => {
    expect(searchZoneIds('chicago', ['America/Chicago', 'America/Chicago'])).toHaveLength(1);
  });

  it('lists a pinned legacy id in place of its modern id', () => {
    expect(searchZoneIds('kolkata', ['Asia/Calcutta'])).toEqual(['Asia/Calcutta']);
  });

  it('describes a zone by city and region', () => {
    expect(searchZones('knox', [])).toEqual([
      { zone: 'America/Indiana/Knox', city: 'Knox', region: 'Indiana, America' },
    ]);
  });

  it.each(['atlantis', '(*', '東京'])('finds nothing for %j', (query) => {
    expect(searchZones(query, [])).toEqual([]);
  });
});
