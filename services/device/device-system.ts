import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, Weekday } from 'expo-localization';
import { AccessibilityInfo, Appearance, Linking, Share } from 'react-native';

import { isKnownZone } from '@/domain/time/zone';

import type { SystemService } from '../system-service';

export const deviceSystem: SystemService = {
  getRegionalSettings() {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      // Android can report an id with no IANA rules, such as "GMT+05:30".
      timeZone: timeZone !== null && isKnownZone(timeZone) ? timeZone : 'UTC',
      clock: uses24hourClock ? '24h' : '12h',
      // expo-localization numbers Sunday as 1.
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },

  openAppSettings() {
    return Linking.openSettings();
  },

  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  playSelectionHaptic() {
    // A haptic is optional feedback, so its failure must not affect the action that it accompanies.
    selectionAsync().catch(() => undefined);
  },

  setAccessibilityFocus(view) {
    if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },

  createUuid() {
    return randomUUID();
  },
};
