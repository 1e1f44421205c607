import { createPlace } from '@/domain/location/place';
import type { Settings } from '@/domain/settings/settings';
import { SETTINGS_KEY } from '@/stores/settings-store';
import { serializeRecord } from '@/stores/stored-record';

import { DEVICE_ZONE } from './test-device';

/** Missing fields take their defaults when the app reads the record. */
export type StoredSettings = Partial<Settings>;

export const DEFAULT_PLACE = createPlace('manual', { lat: 45, lon: -93, timeZone: DEVICE_ZONE });

export function createSettingsEntry(settings: StoredSettings): [key: string, value: string] {
  return [SETTINGS_KEY, serializeRecord(settings)];
}
