import { createPlace } from '@/domain/location/place';

import {
  createAdjacentDateSelections,
  DEFAULT_SELECTIONS,
  resolveSlotDate,
} from './slot-selection';

const FREE_ACCESS = { today: '2027-11-12', isPro: false };
const PRO_ACCESS = { ...FREE_ACCESS, isPro: true };

describe('resolveSlotDate', () => {
  test.each([
    ['no date follows the current date', null, FREE_ACCESS, '2027-11-13'],
    ['a free date is kept', '2027-11-12', FREE_ACCESS, '2027-11-12'],
    ['a locked date is replaced by the default', '2027-11-14', FREE_ACCESS, '2027-11-13'],
    ['Pro keeps any date', '1999-01-01', PRO_ACCESS, '1999-01-01'],
  ])('%s', (_, date, access, expected) => {
    expect(resolveSlotDate({ ...DEFAULT_SELECTIONS.B, date }, access)).toBe(expected);
  });
});

describe('createAdjacentDateSelections', () => {
  const zone = 'Pacific/Apia';
  const place = createPlace('manual', { lat: -13.83, lon: -171.76, timeZone: zone });

  test.each([
    ['the next date by default', '2027-11-20', PRO_ACCESS, '2027-11-21'],
    ['the previous date if the next is locked', '2027-11-13', FREE_ACCESS, '2027-11-12'],
    ['the previous date if the next is out of range', '2100-12-31', PRO_ACCESS, '2100-12-30'],
    ['the previous date if the next was skipped', '2011-12-29', PRO_ACCESS, '2011-12-28'],
  ])('B holds %s', (_, date, access, expected) => {
    expect(createAdjacentDateSelections({ place, date, zone }, access)).toMatchObject({
      A: { place, date },
      B: { place, date: expected },
    });
  });
});
