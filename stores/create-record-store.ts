import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StorageService } from '@/services/storage-service';

import { parseRecord, serializeRecord } from './stored-record';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

type Updater<Value> = (value: Value) => Value;

export interface RecordState<Value> {
  value: Value;
  loadStatus: LoadStatus;
  /** Reads the record unless it is loaded. Reports failure through `loadStatus`. */
  load(): Promise<void>;
  /** Applies `updater` to `value` at once, then persists. Rejects when nothing was written. */
  update(updater: Updater<Value>): Promise<void>;
}

interface RecordOptions<Value> {
  storage: StorageService;
  key: string;
  schema: z.ZodObject & z.ZodType<Value>;
  defaultValue: Value;
}

/** Validates each field separately, so that an invalid one does not discard the others. */
function parseFields<Value>(
  text: string,
  { schema, defaultValue }: RecordOptions<Value>,
): { value: Value; isValid: boolean } {
  const data = parseRecord(text);
  const fields = Object.entries(data ?? {});
  const validFields = fields.filter(
    ([name, field]) =>
      Object.hasOwn(schema.shape, name) && schema.shape[name].safeParse(field).success,
  );
  return {
    value: { ...defaultValue, ...Object.fromEntries(validFields) },
    isValid: data !== null && validFields.length === fields.length,
  };
}

/** Creates a store for one object that is persisted under `options.key`. */
export function createRecordStore<Value extends object>(
  options: RecordOptions<Value>,
): StoreApi<RecordState<Value>> {
  const { storage, key, defaultValue } = options;
  // Updates made before a successful read are replayed on the stored value.
  const pendingUpdaters: Updater<Value>[] = [];
  let textToBackUp: string | null = null;

  return createStore<RecordState<Value>>((set, get) => {
    const isLoaded = (): boolean => get().loadStatus === 'loaded';

    function applyStoredText(text: string = serializeRecord({})): void {
      const { value, isValid } = parseFields(text, options);
      textToBackUp = isValid ? null : text;
      set({
        value: pendingUpdaters.reduce((result, updater) => updater(result), value),
        loadStatus: 'loaded',
      });
    }

    async function writeValue(): Promise<void> {
      if (textToBackUp !== null) {
        await storage.writeEntries([[`backup:${key}:${Date.now()}`, textToBackUp]]);
        textToBackUp = null;
      }
      await storage.writeEntries([[key, serializeRecord(get().value)]]);
    }

    return {
      value: defaultValue,
      loadStatus: 'loading',

      async load() {
        if (isLoaded()) return;
        const entries = await storage.readEntries([key]).catch(() => null);
        // A concurrent call may have loaded the record during the read.
        if (isLoaded()) return;
        if (entries) applyStoredText(entries.get(key));
        else set({ loadStatus: 'failed' });
      },

      async update(updater) {
        set({ value: updater(get().value) });
        if (!isLoaded()) {
          pendingUpdaters.push(updater);
          await get().load();
        }
        if (!isLoaded()) throw new Error(`Cannot write record "${key}": the read failed.`);
        await writeValue();
      },
    };
  });
}
