import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { parseReminder } from '@/domain/reminders/reminder';
import { resolveDisplayZone } from '@/domain/settings/resolve-display-zone';
import { getDateInZone } from '@/domain/time/zone';

import { useServices } from './use-services';
import { useStores } from './use-stores';

/** Opens the day of a tapped reminder. Call it once, from a screen behind the welcome screen. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications, system } = useServices();
  const { overlay, settings } = useStores();

  const onTap = useEffectEvent((data: unknown) => {
    const reminder = parseReminder(data);
    if (!reminder) return;
    const { place, period } = reminder;
    const { zone } = resolveDisplayZone({
      ...settings.getState().value,
      placeZone: place.timeZone,
      deviceZone: system.getRegionalSettings().timeZone,
    });
    const params = { place, date: getDateInZone(period.start, zone) };

    if (overlay.getState().modalIds.length === 0) {
      navigation.navigate('Day', params);
    } else {
      // A sheet covers every screen until its own screen unmounts. An edited form asks first.
      const routes = [{ name: 'Tabs' }, { name: 'Day', params }];
      navigation.dispatch(CommonActions.reset({ index: 1, routes }));
    }
  });

  useEffect(() => notifications.subscribeToTaps((data) => onTap(data)), [notifications]);
}
