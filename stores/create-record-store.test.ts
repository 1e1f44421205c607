import { z } from 'zod';

import { FakeStorage } from '@/dev/fake-storage';

import { createRecordStore } from './create-record-store';
import { serializeRecord } from './stored-record';

const KEY = 'record';
const schema = z.object({ count: z.number(), label: z.string() });
const defaultValue = { count: 0, label: 'default' };
const STORED_TEXT = serializeRecord({ count: 5, label: 'stored' });

async function loadStore(storedText: string, { shouldFailReads = false } = {}) {
  const storage = new FakeStorage({ [KEY]: storedText });
  storage.shouldFailReads = shouldFailReads;
  const store = createRecordStore({ storage, key: KEY, schema, defaultValue });
  await store.getState().load();
  const incrementCount = () =>
    store.getState().update((value) => ({ ...value, count: value.count + 1 }));
  return { storage, store, incrementCount };
}

test('an invalid field takes its default and keeps the other fields', async () => {
  const { store } = await loadStore(serializeRecord({ count: 'five', label: 'stored' }));

  expect(store.getState().value).toEqual({ count: 0, label: 'stored' });
});

test.each([
  ['corrupt JSON', '{"version":1,"da'],
  ['an invalid field', serializeRecord({ count: 'five' })],
  ['an unknown field', serializeRecord({ constructor: 1 })],
  ['an unknown version', '{"version":2,"data":{"count":5}}'],
])('a record with %s is backed up before it is overwritten', async (_name, storedText) => {
  const { storage, incrementCount } = await loadStore(storedText);
  await incrementCount();

  const backups = [...storage.entries].filter(([key]) => key.startsWith(`backup:${KEY}:`));
  expect(backups.map(([, text]) => text)).toEqual([storedText]);
});

test('a valid record is overwritten with no backup', async () => {
  const { storage, incrementCount } = await loadStore(STORED_TEXT);
  await incrementCount();

  expect([...storage.entries]).toEqual([[KEY, serializeRecord({ count: 6, label: 'stored' })]]);
});

test('nothing is written while reads fail', async () => {
  const { storage, incrementCount } = await loadStore(STORED_TEXT, { shouldFailReads: true });

  await expect(incrementCount()).rejects.toThrow('the read failed');
  expect(storage.entries.get(KEY)).toBe(STORED_TEXT);
});

test('an update after a failed read applies to the stored value once reads succeed', async () => {
  const { storage, incrementCount } = await loadStore(STORED_TEXT, { shouldFailReads: true });
  storage.shouldFailReads = false;
  await incrementCount();

  expect(storage.entries.get(KEY)).toBe(serializeRecord({ count: 6, label: 'stored' }));
});
