import { test as baseTest, expect, type Page } from '@playwright/test';

import type { FakeQuery } from '@/dev/fake-options';
import { PURCHASE_KEY } from '@/dev/FakeBilling';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import { createEntitlementEntry } from '@/tests/support/entitlement-fixtures';
import {
  createSettingsEntry,
  DEFAULT_PLACE,
  type StoredSettings,
} from '@/tests/support/stored-settings';
import { DEFAULT_NOW, SAFE_AREA_INSETS } from '@/tests/support/test-device';

import { emulateGeolocation, type GeolocationState } from './geolocation';

interface OpenAppOptions {
  /** ISO instant with an offset. The clock starts there and runs, as animations need. */
  now?: string;
  /** Stored before the launch. Without it the app starts as on its first launch. */
  settings?: StoredSettings;
  /** Cached before the launch, and remembered by the fake store. */
  entitlement?: Entitlement;
  /** States of the fakes, passed in the URL. */
  fakes?: FakeQuery;
  storageEntries?: Record<string, string>;
  geolocation?: GeolocationState;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<void>;

/** Writes `entries` on the first load only, so that a reload reads what the app saved. */
async function seedLocalStorage(page: Page, entries: [key: string, value: string][]) {
  await page.addInitScript((initialEntries) => {
    if (sessionStorage.getItem('isSeeded') === null) {
      sessionStorage.setItem('isSeeded', 'true');
      initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, entries);
}

function createPurchaseEntries(entitlement: Entitlement, now: string): [string, string][] {
  return [createEntitlementEntry(entitlement, now), [PURCHASE_KEY, JSON.stringify(entitlement)]];
}

async function openApp(
  page: Page,
  {
    now = DEFAULT_NOW,
    settings,
    entitlement,
    fakes = {},
    storageEntries = {},
    geolocation = DEFAULT_PLACE,
  }: OpenAppOptions = {},
) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.clock.install({ time: new Date(now) });
  await emulateGeolocation(page, geolocation);
  await seedLocalStorage(page, [
    ...Object.entries(storageEntries),
    ...(settings ? [createSettingsEntry(settings)] : []),
    ...(entitlement ? createPurchaseEntries(entitlement, now) : []),
  ]);
  await page.goto(`/?${new URLSearchParams(fakes)}`);
  await expect(page.locator('#root')).toContainText(/\S/);
}

export const test = baseTest.extend<{ openApp: OpenApp; pageErrors: string[] }>({
  /** Fails the test on a console error, an uncaught exception or a request to another origin. */
  pageErrors: [
    async ({ page, context, baseURL }, provideFixture) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(`Uncaught exception: ${error.stack}`));
      page.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(`console.error: ${message.text()} (${message.location().url})`);
        }
      });
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          errors.push(`Request to another origin: ${route.request().url()}`);
          return route.abort();
        },
      );

      await provideFixture(errors);

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page }, provideFixture) => {
    await provideFixture((options) => openApp(page, options));
  },
});

export { expect };
