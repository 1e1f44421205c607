import type { StoreApi } from 'zustand';

import { createDefaultSettings, settingsSchema, type Settings } from '@/domain/settings/settings';
import type { ClockFormat } from '@/domain/time/types';
import type { StorageService } from '@/services/storage-service';

import { createRecordStore, type RecordState } from './create-record-store';

export const SETTINGS_KEY = 'settings';

export function createSettingsStore(
  storage: StorageService,
  deviceClock: ClockFormat,
): StoreApi<RecordState<Settings>> {
  return createRecordStore({
    storage,
    key: SETTINGS_KEY,
    schema: settingsSchema,
    defaultValue: createDefaultSettings(deviceClock),
  });
}
