import { render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { FakeConnectivity } from '@/dev/fake-connectivity';
import { FakeFiles } from '@/dev/fake-files';
import { FakeLocation } from '@/dev/fake-location';
import { FakeNotifications } from '@/dev/fake-notifications';
import { FakeStorage } from '@/dev/fake-storage';
import { FakeSystem } from '@/dev/fake-system';
import { FakeTiles } from '@/dev/fake-tiles';
import { FakeAds } from '@/dev/FakeAds';
import { FakeBilling } from '@/dev/FakeBilling';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import { AppRoot } from '@/navigation/app-root';

import { installAppStateMock } from './app-state';
import { createEntitlementEntry } from './entitlement-fixtures';
import { advanceTime } from './interactions';
import { createSettingsEntry, type StoredSettings } from './stored-settings';
import { DEFAULT_NOW, DEVICE_ZONE } from './test-device';

interface FakeServices {
  ads: FakeAds;
  billing: FakeBilling;
  connectivity: FakeConnectivity;
  files: FakeFiles;
  location: FakeLocation;
  notifications: FakeNotifications;
  storage: FakeStorage;
  system: FakeSystem;
  tiles: FakeTiles;
}

export interface RenderAppOptions {
  /** Cached before the launch, and remembered by the fake store. */
  entitlement?: Entitlement;
  /** ISO instant with an offset. */
  now?: string;
  services?: Partial<FakeServices>;
  /** Stored before the launch. Without it the app starts as on its first launch. */
  settings?: StoredSettings;
  systemColorScheme?: 'light' | 'dark';
}

async function launchApp(services: FakeServices, now: Date) {
  // Microtasks stay real, so that they run without a call to `advanceTime`.
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  installAppStateMock();
  render(<AppRoot services={services} />);
  await advanceTime(0);
}

/** Launches the whole app on fake services and fake timers, and waits for its first screen. */
export async function renderApp({
  entitlement,
  now = DEFAULT_NOW,
  services,
  settings,
  systemColorScheme = 'light',
}: RenderAppOptions = {}): Promise<FakeServices> {
  const fakeServices = {
    ads: new FakeAds(),
    billing: new FakeBilling(),
    connectivity: new FakeConnectivity(),
    files: new FakeFiles(),
    location: new FakeLocation(),
    notifications: new FakeNotifications(),
    storage: new FakeStorage(),
    system: new FakeSystem({ timeZone: DEVICE_ZONE }),
    tiles: new FakeTiles(),
    ...services,
  };
  if (settings) {
    fakeServices.storage.entries.set(...createSettingsEntry(settings));
  }
  if (entitlement) {
    fakeServices.storage.entries.set(...createEntitlementEntry(entitlement, now));
    await fakeServices.billing.rememberPurchase(entitlement);
  }
  jest.mocked(useColorScheme).mockReturnValue(systemColorScheme);
  await launchApp(fakeServices, new Date(now));
  return fakeServices;
}

/** Unmounts the app and launches it again on the same services, at `now` or the current time. */
export async function relaunchApp(services: FakeServices, { now }: { now?: string } = {}) {
  screen.unmount();
  await launchApp(services, new Date(now ?? Date.now()));
}
