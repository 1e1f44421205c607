import { FakeStorage } from '@/dev/fake-storage';
import {
  createSpotEntries,
  createTestSpots,
  MILLE_LACS,
  OAK_RIDGE,
} from '@/tests/support/spot-fixtures';

import { getSpotKey, listSpotIds, readSpots } from './spot-records';
import { createSpotStore, lookUpSpot, READ_BATCH_SIZE } from './spot-store';
import { serializeRecord } from './stored-record';

function createFixture(entries = createSpotEntries([OAK_RIDGE])) {
  const storage = new FakeStorage(entries);
  const store = createSpotStore(storage);
  return { storage, store, getSpots: () => store.getState().index.map(({ spot }) => spot) };
}

test.each([
  ['corrupt JSON', '{"version":1,"da'],
  ['an invalid field', serializeRecord({ ...MILLE_LACS, lat: 91 })],
  ['a later version', JSON.stringify({ version: 2, data: MILLE_LACS })],
  ['the id of another key', serializeRecord(OAK_RIDGE)],
])('a record with %s is reported and does not hide the others', async (_description, text) => {
  const { store, getSpots } = createFixture({
    ...createSpotEntries([OAK_RIDGE]),
    [getSpotKey(MILLE_LACS.id)]: text,
  });
  await store.getState().load();

  expect(getSpots()).toEqual([OAK_RIDGE]);
  expect(store.getState().unreadableIds).toEqual([MILLE_LACS.id]);
});

test('the priority spot is available before a long list has loaded', async () => {
  const spots = createTestSpots(READ_BATCH_SIZE * 2);
  const lastSpot = spots[spots.length - 1];
  const { store } = createFixture(createSpotEntries(spots));
  const listener = jest.fn();
  store.subscribe(listener);
  await store.getState().load(lastSpot.id);

  const [firstState] = listener.mock.calls[0];
  expect(firstState).toMatchObject({ loadStatus: 'loading', isFirstBatchPending: false });
  expect(lookUpSpot(firstState, lastSpot.id)).toEqual(lastSpot);
});

test('many spots are saved in one write', async () => {
  const { storage, store, getSpots } = createFixture({});
  const writeEntries = jest.spyOn(storage, 'writeEntries');
  await store.getState().saveSpots(createTestSpots(50));

  expect(writeEntries).toHaveBeenCalledTimes(1);
  expect(getSpots()).toHaveLength(50);
});

test('a save during the load keeps both the stored and the new spot', async () => {
  const { store, getSpots } = createFixture();
  await Promise.all([store.getState().load(), store.getState().saveSpots([MILLE_LACS])]);

  expect(getSpots()).toEqual([MILLE_LACS, OAK_RIDGE]);
});

test('nothing is written while reads fail', async () => {
  const { storage, store } = createFixture();
  storage.shouldFailReads = true;

  await expect(store.getState().saveSpots([MILLE_LACS])).rejects.toThrow('the read failed');
  expect(Object.fromEntries(storage.entries)).toEqual(createSpotEntries([OAK_RIDGE]));
});

describe('a failed write that the device retains', () => {
  async function readStoredSpots(storage: FakeStorage) {
    return (await readSpots(storage, await listSpotIds(storage))).spots;
  }

  /** Applies each change before it rejects, as AsyncStorage does on iOS when the disk is full. */
  function createRetainingFixture() {
    const { storage, store } = createFixture();
    jest.spyOn(storage, 'writeEntries').mockImplementation(async (entries) => {
      for (const [key, value] of entries) storage.entries.set(key, value);
      throw new Error('The disk is full.');
    });
    jest.spyOn(storage, 'removeEntries').mockImplementation(async (keys) => {
      keys.forEach((key) => storage.entries.delete(key));
      throw new Error('The disk is full.');
    });
    return { storage, store };
  }

  test.each([
    ['an import', createTestSpots(3)],
    ['an edit', [{ ...OAK_RIDGE, name: 'Renamed' }]],
  ])('is reverted after %s', async (_description, spots) => {
    const { storage, store } = createRetainingFixture();

    await expect(store.getState().saveSpots(spots)).rejects.toThrow('The disk is full.');
    expect(await readStoredSpots(storage)).toEqual([OAK_RIDGE]);
  });

  test('is reverted after a deletion', async () => {
    const { storage, store } = createRetainingFixture();

    await expect(store.getState().deleteSpot(OAK_RIDGE.id)).rejects.toThrow('The disk is full.');
    expect(await readStoredSpots(storage)).toEqual([OAK_RIDGE]);
  });
});
