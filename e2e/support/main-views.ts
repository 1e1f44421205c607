import type { Page } from '@playwright/test';

import { createSpotPlace } from '@/domain/location/resolve-place';
import { LIFETIME_ENTITLEMENT } from '@/tests/support/entitlement-fixtures';
import { MIXED_GPX } from '@/tests/support/gpx-fixtures';
import { createSpotEntries, createTestSpot, MILLE_LACS } from '@/tests/support/spot-fixtures';

import { expect, type OpenApp } from './fixtures';
import { chooseFile, openImport } from './gpx-actions';
import { clickButton } from './reminder-actions';

/** The name of a button, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<void>);

interface MainView {
  options: Parameters<OpenApp>[0];
  steps: Step[];
}

const TRANSITION_TIMEOUT_MS = 600;

const LONG_NAME_SPOT = createTestSpot('long-name', {
  name: 'Grandpa Walter’s northwest walleye humps',
  shootingHours: { startOffsetMinutes: -30, endOffsetMinutes: 30 },
});
const FREE = {
  settings: { activePlace: createSpotPlace(LONG_NAME_SPOT) },
  storageEntries: createSpotEntries([LONG_NAME_SPOT, MILLE_LACS]),
};
const PRO = { ...FREE, entitlement: LIFETIME_ENTITLEMENT };
const LONG_ZONE_24_HOUR: MainView['options'] = {
  ...PRO,
  settings: {
    ...FREE.settings,
    clock: '24h',
    timeMode: 'named',
    namedZone: 'America/Argentina/Rio_Gallegos',
  },
};

function clickRole(role: 'tab' | 'radio' | 'link', name: string): Step {
  return (page) => page.getByRole(role, { name }).click();
}

const CALENDAR = clickRole('tab', 'Calendar');
const COMPARE = clickRole('tab', 'Compare');
const SPOTS = clickRole('tab', 'Spots');
const SETTINGS = clickRole('tab', 'Settings');
const SEASON = [CALENDAR, clickRole('radio', 'Season')];
const SPOT_ACTIONS = [SPOTS, /^Options for Grandpa/];
const SPOT_FORM = [...SPOT_ACTIONS, 'Edit'];
const PERIOD = /^Major period, Friday .* to Saturday/;
const REMINDER = [PERIOD, 'Remind me', /^30 minutes before/];
const REMINDER_LIST = [...REMINDER, 'Close', SETTINGS, 'Reminders'];

/** Every screen, sheet and dialog, with the longest names that the app accepts. */
export const MAIN_VIEWS: Record<string, MainView> = {
  welcome: { options: {}, steps: [] },
  'coordinate-entry': { options: {}, steps: ['Enter coordinates'] },
  'zone-picker': { options: {}, steps: ['Enter coordinates', /^Time zone/] },
  today: { options: FREE, steps: [] },
  'place-picker': { options: FREE, steps: [/^Change place/] },
  'rating-explanation': { options: FREE, steps: ['Why this rating'] },
  'lead-times': { options: FREE, steps: [PERIOD, 'Remind me'] },
  'period-detail': { options: FREE, steps: REMINDER },
  reminders: { options: FREE, steps: REMINDER_LIST },
  toast: { options: FREE, steps: [...REMINDER_LIST, /^Cancel/] },
  calendar: { options: PRO, steps: [CALENDAR] },
  'month-jump': { options: PRO, steps: [CALENDAR, /change month$/] },
  day: { options: LONG_ZONE_24_HOUR, steps: [CALENDAR, /^Saturday, November 13,/] },
  season: { options: PRO, steps: SEASON },
  'season-dates': { options: PRO, steps: [...SEASON, /^Season dates/] },
  compare: { options: PRO, steps: [COMPARE] },
  'date-picker': { options: FREE, steps: [COMPARE, /^Date B/] },
  'spots-empty': { options: { settings: FREE.settings }, steps: [SPOTS] },
  spots: { options: FREE, steps: [SPOTS] },
  'spot-actions': { options: FREE, steps: SPOT_ACTIONS },
  'spot-deletion': { options: FREE, steps: [...SPOT_ACTIONS, 'Delete'] },
  'spot-form': { options: FREE, steps: SPOT_FORM },
  'shooting-hours': { options: FREE, steps: [...SPOT_FORM, /^My shooting hours/] },
  'map-picker': { options: FREE, steps: [...SPOT_FORM, /^Map\. Tap to/] },
  'spot-transfer': { options: FREE, steps: [SPOTS, 'Import or export'] },
  'import-prompt': { options: FREE, steps: [openImport] },
  'import-preview': { options: FREE, steps: [openImport, (page) => chooseFile(page, MIXED_GPX)] },
  settings: { options: LONG_ZONE_24_HOUR, steps: [SETTINGS] },
  about: { options: FREE, steps: [SETTINGS, 'About and how it works'] },
  paywall: { options: FREE, steps: [SETTINGS, /^Free plan/] },
  terms: { options: FREE, steps: [SETTINGS, /^Free plan/, 'Terms'] },
  privacy: { options: FREE, steps: [SETTINGS, /^Free plan/, 'Privacy'] },
};

export async function openMainView(page: Page, openApp: OpenApp, { options, steps }: MainView) {
  await openApp(options);
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : clickButton(page, step));
  }
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
