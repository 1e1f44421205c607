import { screen } from '@testing-library/react-native';

import { FakeStorage } from '@/dev/fake-storage';
import { createSpotPlace } from '@/domain/location/resolve-place';
import { getSpotKey } from '@/stores/spot-records';
import { serializeRecord } from '@/stores/stored-record';

import { enterText, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';
import { createSpotEntries, MILLE_LACS, OAK_RIDGE } from './support/spot-fixtures';
import {
  enterNewSpot,
  getListedSpotNames,
  openSpotsTab,
  renderAppWithSpots,
  selectSpotAction,
} from './support/spot-interactions';
import { DEFAULT_PLACE } from './support/stored-settings';

describe.each([
  ['corrupt JSON', '{"version":1,"data":{"na'],
  ['an invalid latitude', serializeRecord({ ...MILLE_LACS, lat: 146 })],
])('an active spot with %s', (_description, text) => {
  const key = getSpotKey(MILLE_LACS.id);

  function launchApp() {
    const storage = new FakeStorage({ ...createSpotEntries([OAK_RIDGE]), [key]: text });
    const settings = { activePlace: createSpotPlace(MILLE_LACS) };
    return renderApp({ settings, services: { storage } });
  }

  test('keeps its coordinates on Today', async () => {
    await launchApp();

    expect(screen.getByLabelText('Change place, 46.24° N, 93.65° W')).toBeOnTheScreen();
  });

  test('is reported above the valid spots', async () => {
    await launchApp();
    await openSpotsTab();

    expect(screen.getByText("1 saved spot couldn't be read")).toBeOnTheScreen();
    expect(getListedSpotNames()).toEqual(['Oak Ridge stand']);
  });

  test('stays in storage when another spot is saved', async () => {
    const { storage } = await launchApp();
    await openSpotsTab();
    await enterNewSpot('Pine Lake');
    await pressButton('Save');

    expect(getListedSpotNames()).toContain('Pine Lake');
    expect(storage.entries.get(key)).toBe(text);
  });
});

describe('a failed read', () => {
  async function launchApp() {
    const storage = new FakeStorage(createSpotEntries([OAK_RIDGE, MILLE_LACS]));
    const listKeys = jest.spyOn(storage, 'listKeys').mockRejectedValue(new Error('Read failed.'));
    await renderApp({ settings: { activePlace: DEFAULT_PLACE }, services: { storage } });
    return { storage, restoreReads: () => listKeys.mockRestore() };
  }

  async function saveActivePlace() {
    await pressButton(/^Change place/);
    await pressButton('Save this place');
    await enterText('Name', 'Pine Lake');
    await pressButton('Save');
  }

  test('is shown instead of the empty state', async () => {
    await launchApp();
    await openSpotsTab();

    expect(screen.getByText("Couldn't open your spots")).toBeOnTheScreen();
    expect(screen.queryByText(/^No spots yet/)).not.toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { restoreReads } = await launchApp();
    await openSpotsTab();
    restoreReads();
    await pressButton('Try again');

    expect(getListedSpotNames()).toEqual(['Mille Lacs', 'Oak Ridge stand']);
  });

  test('prevents a new spot from being written', async () => {
    const { storage } = await launchApp();
    const writeEntries = jest.spyOn(storage, 'writeEntries');
    await saveActivePlace();

    expect(screen.getByText(/^Your saved spots couldn't be opened/)).toBeOnTheScreen();
    expect(writeEntries).not.toHaveBeenCalled();
  });

  test('does not bypass the free limit once reads work again', async () => {
    const { restoreReads } = await launchApp();
    restoreReads();
    await saveActivePlace();

    expect(screen.getByText('Moonwake Pro')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function launchApp() {
    const { storage } = await renderAppWithSpots([OAK_RIDGE]);
    storage.shouldFailWrites = true;
    await openSpotsTab();
    return storage;
  }

  test('is shown in the form, which keeps its draft', async () => {
    await launchApp();
    await enterNewSpot('Pine Lake');
    await pressButton('Save');

    expect(screen.getByText("Couldn't save this spot")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pine Lake');
  });

  test('can be retried', async () => {
    const storage = await launchApp();
    await enterNewSpot('Pine Lake');
    await pressButton('Save');
    storage.shouldFailWrites = false;
    await pressButton('Save');

    expect(getListedSpotNames()).toEqual(['Oak Ridge stand', 'Pine Lake']);
  });

  test('of an edit leaves the spot as it was', async () => {
    await launchApp();
    await selectSpotAction('Oak Ridge stand', 'Edit');
    await enterText('Name', 'Elm Ridge');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Discard');

    expect(getListedSpotNames()).toEqual(['Oak Ridge stand']);
  });

  test('of a deletion keeps the spot and says so', async () => {
    await launchApp();
    await selectSpotAction('Oak Ridge stand', 'Delete');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete that spot. Try again.")).toBeOnTheScreen();
    expect(getListedSpotNames()).toEqual(['Oak Ridge stand']);
  });
});
