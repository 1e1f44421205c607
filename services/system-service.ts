import type { HostInstance } from 'react-native';

import type { ClockFormat } from '@/domain/time/types';

export interface RegionalSettings {
  /** IANA zone. */
  timeZone: string;
  clock: ClockFormat;
  /** 0 is Sunday, 6 is Saturday. */
  firstWeekday: number;
}

export interface SystemService {
  /** Reads the current values on every call. */
  getRegionalSettings(): RegionalSettings;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Overrides the color scheme of native views such as the keyboard; null follows the system. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
  /** Opens the system share sheet. Resolves when the user shares or dismisses it. */
  shareText(text: string): Promise<void>;
  /** Plays the selection haptic. Never throws or rejects. */
  playSelectionHaptic(): void;
  /** Moves the screen reader's focus to `view`, unless it has been unmounted. */
  setAccessibilityFocus(view: HostInstance): void;
  /** Returns a random version 4 UUID. */
  createUuid(): string;
}
