import { screen } from '@testing-library/react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import { FakeStorage } from '@/dev/fake-storage';

import { pressByRole } from './support/interactions';
import { renderApp } from './support/render-app';

/** Literal text, so that a change to a schema or serializer cannot change these records too. */
const VERSION_1_RECORDS = {
  settings: `{"version":1,"data":{"timeMode":"named","namedZone":"America/Denver","clock":"24h",
    "appearance":"dark","activePlace":{"type":"spot","spotId":"a1","lat":45,"lon":-93,
    "timeZone":"America/Chicago"},"lastFix":{"lat":46,"lon":-94,"timeZone":"America/Chicago"},
    "lastFixAt":"2027-11-01T12:00:00.000Z","dateRange":{"start":"2027-12-01","end":"2027-12-31"}}}`,
  entitlement: `{"version":1,"data":{"isPro":true,"source":"subscription","productId":"pro_annual",
    "expiresAt":"2028-03-03T12:00:00.000Z","checkedAt":"2027-11-01T12:00:00.000Z","hasSubscribed":true}}`,
  'spot:a1': `{"version":1,"data":{"id":"a1","name":"Oak Ridge stand","kind":"hunting","lat":45,
    "lon":-93,"timeZone":"America/Chicago","shootingHours":{"startOffsetMinutes":-30,
    "endOffsetMinutes":30},"createdAt":"2027-10-01T12:00:00.000Z","updatedAt":"2027-10-01T12:00:00.000Z"}}`,
};

function renderOffline() {
  const storage = new FakeStorage(VERSION_1_RECORDS);
  return renderApp({ services: { storage, connectivity: new FakeConnectivity(false) } });
}

describe('version 1 records', () => {
  test('the spot opens with its shooting hours in the stored zone and clock', async () => {
    await renderOffline();

    expect(screen.getByLabelText('Change place, Oak Ridge stand')).toBeOnTheScreen();
    expect(screen.getByText('05:35 – 16:16')).toBeOnTheScreen();
  });

  test('the subscription opens', async () => {
    await renderOffline();
    await pressByRole('tab', 'Settings');

    expect(screen.getByText('Subscribed until Mar 3, 2028')).toBeOnTheScreen();
  });

  test('the settings are valid in every field, so a write makes no backup', async () => {
    const { storage } = await renderOffline();
    await pressByRole('tab', 'Settings');
    await pressByRole('radio', '12-hour');

    expect([...storage.entries.keys()]).toEqual(Object.keys(VERSION_1_RECORDS));
  });
});
