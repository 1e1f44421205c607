import { createPlace } from '@/domain/location/place';

import { createTestSpot } from './spot-fixtures';

export const DENVER_SPOT = createTestSpot('boulder', {
  name: 'Boulder Reservoir',
  kind: 'fishing',
  lat: 40,
  lon: -105,
  timeZone: 'America/Denver',
});

/** Launch options for the last day before Samoa skipped 2011-12-30. */
export const BEFORE_SKIPPED_DATE = {
  now: '2011-12-29T09:00:00-10:00',
  settings: {
    activePlace: createPlace('manual', { lat: -13.83, lon: -171.76, timeZone: 'Pacific/Apia' }),
  },
};
