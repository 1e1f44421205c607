import type { HostInstance } from 'react-native';

import type { RegionalSettings, SystemService } from '@/services/system-service';

/** Serves mutable regional settings and records every other call. */
export class FakeSystem implements SystemService {
  regionalSettings: RegionalSettings;
  colorScheme: 'light' | 'dark' | null = null;
  openAppSettingsCount = 0;
  selectionHapticCount = 0;
  sharedTexts: string[] = [];
  focusedView: HostInstance | null = null;
  private uuidCount = 0;

  constructor(overrides: Partial<RegionalSettings> = {}) {
    this.regionalSettings = {
      timeZone: 'America/Chicago',
      clock: '12h',
      firstWeekday: 0,
      ...overrides,
    };
  }

  getRegionalSettings(): RegionalSettings {
    return { ...this.regionalSettings };
  }

  async openAppSettings(): Promise<void> {
    this.openAppSettingsCount += 1;
  }

  setColorScheme(colorScheme: 'light' | 'dark' | null): void {
    this.colorScheme = colorScheme;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  playSelectionHaptic(): void {
    this.selectionHapticCount += 1;
  }

  setAccessibilityFocus(view: HostInstance): void {
    this.focusedView = view;
  }

  createUuid(): string {
    this.uuidCount += 1;
    return `00000000-0000-4000-8000-${String(this.uuidCount).padStart(12, '0')}`;
  }
}
