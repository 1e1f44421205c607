import { fireEvent, screen } from '@testing-library/react-native';

import { FakeNotifications } from '@/dev/fake-notifications';
import { FakeStorage } from '@/dev/fake-storage';
import { createSpotPlace } from '@/domain/location/resolve-place';
import type { Reminder } from '@/domain/reminders/reminder';
import { createNotificationRequest } from '@/services/reminder-scheduling';

import { performAction, pressButton, pressByRole } from './interactions';
import { REMINDERS } from './reminder-fixtures';
import { renderApp, type RenderAppOptions } from './render-app';
import { createSpotEntries, MILLE_LACS, OAK_RIDGE } from './spot-fixtures';
import { openSpotsTab, selectSpotAction } from './spot-interactions';

/** Launches on Today at Oak Ridge, with Mille Lacs also saved and `reminders` pending. */
export function renderAppWithReminders(
  reminders: Reminder[] = [],
  { settings, services, ...options }: RenderAppOptions = {},
) {
  return renderApp({
    ...options,
    settings: { activePlace: createSpotPlace(OAK_RIDGE), ...settings },
    services: {
      storage: new FakeStorage(createSpotEntries([OAK_RIDGE, MILLE_LACS])),
      notifications: new FakeNotifications(reminders.map(createNotificationRequest)),
      ...services,
    },
  });
}

/** Presses the timeline band, the first of the two controls that have a period's label. */
export async function openPeriod(label: RegExp) {
  const [band] = screen.getAllByLabelText(label);
  await performAction(() => fireEvent.press(band));
}

/** Opens the major period from 10:05 PM on November 12 to 12:05 AM, from either date. */
export async function openMidnightPeriod() {
  await openPeriod(/^Major period, Friday .* to Saturday/);
}

export async function setReminder(leadMinutes: number) {
  await pressButton(/^(Remind me|Change)$/);
  await pressButton(new RegExp(`^${leadMinutes} minutes before`));
}

export async function openReminderList() {
  await pressByRole('tab', 'Settings');
  await pressButton('Reminders');
}

/** Launches with `REMINDERS` pending and opens the form of Mille Lacs, which has two of them. */
export async function openMilleLacsForm() {
  const services = await renderAppWithReminders(REMINDERS);
  await openSpotsTab();
  await selectSpotAction('Mille Lacs', 'Edit');
  return services;
}

/** Launches with `reminders` pending and opens the period that `openMidnightPeriod` opens. */
export async function renderPeriodSheet(reminders: Reminder[] = [], options?: RenderAppOptions) {
  const services = await renderAppWithReminders(reminders, options);
  await openMidnightPeriod();
  return services;
}
