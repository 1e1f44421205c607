import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeStorage } from '@/dev/fake-storage';
import { MAX_GPX_BYTE_COUNT } from '@/domain/gpx/limits';
import type { Spot } from '@/domain/spots/spot';
import { getSpotKey, listSpotIds, readSpots } from '@/stores/spot-records';

import { LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import { createGpx, createWaypointGpx, createWpt, MIXED_GPX } from './support/gpx-fixtures';
import { advanceTime, performAction, pressButton, pressByRole } from './support/interactions';
import { relaunchApp } from './support/render-app';
import {
  createSpotEntries,
  createTestSpot,
  createTestSpots,
  OAK_RIDGE,
} from './support/spot-fixtures';
import { getListedSpotNames, openSpotsTab, renderAppWithSpots } from './support/spot-interactions';

async function openTransferSheet() {
  await openSpotsTab();
  await pressButton('Import or export');
}

async function openImport({ isPro = true, text = MIXED_GPX } = {}) {
  const services = await renderAppWithSpots(
    [OAK_RIDGE],
    isPro ? { entitlement: LIFETIME_ENTITLEMENT } : {},
  );
  services.files.pickedFile = { name: 'lake.gpx', text };
  await openTransferSheet();
  await pressButton(/^Import spots/);
  return services;
}

async function openPreview(options?: Parameters<typeof openImport>[0]) {
  const services = await openImport(options);
  await pressButton('Choose a file');
  return services;
}

async function readStoredSpots(storage: FakeStorage): Promise<Spot[]> {
  return (await readSpots(storage, await listSpotIds(storage))).spots;
}

describe('preview', () => {
  test.each([
    ['its zone', /^Elk wallow, Hunting, .*Denver time$/],
    ['a generated name', /^Waypoint 3, .*No name in the file$/],
    ['a shortened name', /^The deep hole.*Name shortened$/],
  ])('a waypoint starts selected and shows %s', async (_description, expectedLabel) => {
    await openPreview();
    expect(screen.getByLabelText(expectedLabel)).toBeChecked();
  });

  test('skipped waypoints are counted by cause', async () => {
    await openPreview();
    expect(
      screen.getByText(
        'Skipped: 1 already saved, 1 repeated in the file, 1 with invalid coordinates.',
      ),
    ).toBeOnTheScreen();
  });

  test('a file chosen after one with nothing to add starts selected', async () => {
    const { files } = await openPreview({ text: createGpx(createWpt(OAK_RIDGE.name)) });
    files.pickedFile = { name: 'river.gpx', text: MIXED_GPX };
    await pressButton('Choose another file');

    expect(screen.getByText('4 of 4 selected')).toBeOnTheScreen();
  });

  test('leaving it saves nothing', async () => {
    const { storage } = await openPreview();
    await pressButton('Back');

    expect(await readStoredSpots(storage)).toEqual([OAK_RIDGE]);
  });

  test('a long file shows progress', async () => {
    await openImport({ text: createWaypointGpx(2000) });
    await act(async () => void fireEvent.press(screen.getByLabelText('Choose a file')));
    await advanceTime(2);

    const { props } = screen.getByLabelText('Reading waypoints');
    expect(props['aria-valuenow']).toBeGreaterThan(0);
  });
});

describe('saving', () => {
  test('the selected waypoints are saved with the chosen kind and their zones', async () => {
    const { storage } = await openPreview();
    await pressByRole('radio', 'Fishing');
    await pressButton('Select none');
    await pressByRole('checkbox', /^Elk wallow/);
    await pressButton('Add 1 spot');

    expect(getListedSpotNames()).toEqual(['Elk wallow', OAK_RIDGE.name]);
    expect(await readStoredSpots(storage)).toMatchObject([
      OAK_RIDGE,
      { kind: 'fishing', lat: 39.6, lon: -106.1, timeZone: 'America/Denver' },
    ]);
  });

  test('a second import of the same file has nothing to add', async () => {
    await openPreview();
    await pressButton('Add 4 spots');
    await pressButton('Import or export');
    await pressButton(/^Import spots/);
    await pressButton('Choose a file');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  test('a double tap makes one write', async () => {
    const { storage } = await openPreview();
    const writeEntries = jest.spyOn(storage, 'writeEntries');
    const button = screen.getByLabelText('Add 4 spots');
    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(writeEntries).toHaveBeenCalledTimes(1);
  });

  test('a failed write is shown and changes nothing', async () => {
    const { storage } = await openPreview();
    storage.shouldFailWrites = true;
    await pressButton('Add 4 spots');

    expect(screen.getByText("Couldn't save these spots")).toBeOnTheScreen();
    expect(await readStoredSpots(storage)).toEqual([OAK_RIDGE]);
  });

  test('a retry writes the same keys', async () => {
    const { storage } = await openPreview();
    const writeEntries = jest.spyOn(storage, 'writeEntries').mockRejectedValueOnce(new Error());
    await pressButton('Add 4 spots');
    await pressButton('Add 4 spots');

    const [firstKeys, retryKeys] = writeEntries.mock.calls.map(([entries]) =>
      entries.map(([key]) => key),
    );
    expect(retryKeys).toEqual(firstKeys);
  });
});

describe('free limit', () => {
  test('a selection within the limit is saved', async () => {
    await openPreview({ isPro: false });
    await pressButton('Select none');
    await pressByRole('checkbox', /^Elk wallow/);
    await pressButton('Add 1 spot');

    expect(getListedSpotNames()).toHaveLength(2);
  });

  test('a selection over the limit is saved only after a purchase', async () => {
    const { storage } = await openPreview({ isPro: false });
    await pressButton('Add 4 spots');
    expect(await readStoredSpots(storage)).toHaveLength(1);
    await pressButton(/^Buy/);

    expect(getListedSpotNames()).toHaveLength(5);
  });
});

describe('refused files', () => {
  test.each([
    ["This isn't a GPX file", { text: 'name,lat,lon' }],
    ['This file is cut off', { text: MIXED_GPX.slice(0, 300) }],
    ['This file has no waypoints', { text: '<gpx/>' }],
    ['This file has too many waypoints', { text: createWaypointGpx(5001) }],
    ['This file is over 10 MB', { text: '', byteCount: MAX_GPX_BYTE_COUNT + 1 }],
  ])('%s', async (expectedTitle, file) => {
    const { files } = await openImport();
    files.pickedFile = { name: 'lake.gpx', ...file };
    await pressButton('Choose a file');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a failed read is shown', async () => {
    const { files } = await openImport();
    files.shouldFailReads = true;
    await pressButton('Choose a file');

    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  });

  test('a canceled picker keeps the prompt', async () => {
    const { files } = await openImport();
    files.pickedFile = null;
    await pressButton('Choose a file');

    expect(screen.getByLabelText('Choose a file')).toBeEnabled();
  });
});

describe('export', () => {
  test('an export restores its spot from the empty state', async () => {
    const details = {
      name: '<Pa’s> & "007"',
      timeZone: 'America/Denver',
      shootingHours: { startOffsetMinutes: -30, endOffsetMinutes: 0 },
    };
    const spot = createTestSpot('exported', details);
    const services = await renderAppWithSpots([spot]);
    await openTransferSheet();
    await pressButton(/^Export spots/);
    [services.files.pickedFile] = services.files.sharedFiles;
    services.storage.entries.delete(getSpotKey(spot.id));
    await relaunchApp(services);
    await openSpotsTab();
    await pressButton('Import from GPX');
    await pressButton('Choose a file');
    await pressButton('Add 1 spot');

    expect(await readStoredSpots(services.storage)).toMatchObject([details]);
  });

  test('a free user over the limit exports every spot', async () => {
    const { files } = await renderAppWithSpots(createTestSpots(3));
    await openTransferSheet();
    await pressButton(/^Export spots/);

    expect(files.sharedFiles[0].text.match(/<wpt /g)).toHaveLength(3);
  });

  test('unreadable spots are announced before the export', async () => {
    const storage = new FakeStorage({ ...createSpotEntries([OAK_RIDGE]), [getSpotKey('a')]: '{' });
    await renderAppWithSpots([], { services: { storage } });
    await openTransferSheet();

    expect(screen.getByText('The export leaves out 1 spot')).toBeOnTheScreen();
  });

  test('a failed export is shown', async () => {
    const { files } = await renderAppWithSpots([OAK_RIDGE]);
    files.shouldFailShares = true;
    await openTransferSheet();
    await pressButton(/^Export spots/);

    expect(screen.getByText("Couldn't export your spots")).toBeOnTheScreen();
  });
});
