import { render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { FakeLocation } from '@/dev/fake-location';
import { FakeStorage } from '@/dev/fake-storage';
import { FakeSystem } from '@/dev/fake-system';
import { AppRoot } from '@/navigation/app-root';

import { installAppStateMock } from './app-state';
import { advanceTime } from './interactions';
import { createSettingsEntry, type StoredSettings } from './stored-settings';
import { DEFAULT_NOW, DEVICE_ZONE } from './test-device';

export interface FakeServices {
  location: FakeLocation;
  storage: FakeStorage;
  system: FakeSystem;
}

interface RenderAppOptions {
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
  now = DEFAULT_NOW,
  services,
  settings,
  systemColorScheme = 'light',
}: RenderAppOptions = {}): Promise<FakeServices> {
  const fakeServices = {
    location: new FakeLocation(),
    storage: new FakeStorage(),
    system: new FakeSystem({ timeZone: DEVICE_ZONE }),
    ...services,
  };
  if (settings) {
    fakeServices.storage.entries.set(...createSettingsEntry(settings));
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
