import { screen } from '@testing-library/react-native';

import { openCalendar } from './support/calendar-interactions';
import { BEFORE_SKIPPED_DATE } from './support/compare-fixtures';
import { createSubscription } from './support/entitlement-fixtures';
import { pressButton, returnAppToForeground } from './support/interactions';
import type { RenderAppOptions } from './support/render-app';

async function openDay(longDate: string, options: RenderAppOptions = {}) {
  await openCalendar(options);
  await pressButton(new RegExp(`^${longDate},`));
}

/** Opens November 27, then ends Pro on November 17. */
async function openLockedDay() {
  await openDay('Saturday, November 27', {
    entitlement: createSubscription('2027-11-13T00:00:00.000Z'),
  });
  await returnAppToForeground({ now: '2027-11-17T09:00:00-06:00' });
}

test('names the place and the date with its year', async () => {
  await openDay('Tuesday, November 16');

  expect(screen.getByRole('heading', { name: '45° N, 93° W' })).toBeOnTheScreen();
  expect(screen.getByText('Nov 16, 2027')).toBeOnTheScreen();
});

test.each([
  ['Previous day', 'Monday, November 15 · Chicago time'],
  ['Next day', 'Wednesday, November 17 · Chicago time'],
])('%s shows the adjacent forecast', async (label, expected) => {
  await openDay('Tuesday, November 16');
  await pressButton(label);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Previous day', 'Thursday, January 1', '1970-01-01T09:00:00-06:00'],
  ['Next day', 'Friday, December 31', '2100-12-31T09:00:00-06:00'],
])('%s is disabled at the end of the supported range', async (label, longDate, now) => {
  await openDay(longDate, { now });

  expect(screen.getByLabelText(label)).toBeDisabled();
});

test('Compare this day puts the date in A and the next date in B', async () => {
  await openDay('Tuesday, November 16');
  await pressButton('Compare this day');

  expect(screen.getByLabelText('Date A, Tue, Nov 16')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date B, Wed, Nov 17')).toBeOnTheScreen();
});

test('the end of Pro hides the forecast', async () => {
  await openLockedDay();

  expect(screen.getByText('This day needs Pro')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/of 4 stars/)).toBeNull();
});

test('a purchase unlocks the locked date', async () => {
  await openLockedDay();
  await pressButton('Unlock with Pro');
  await pressButton(/^Buy/);

  expect(screen.getByText('Saturday, November 27 · Chicago time')).toBeOnTheScreen();
});

test('a free user steps to tomorrow', async () => {
  await openLockedDay();
  await pressButton('Show today');
  await pressButton('Next day');

  expect(screen.getByText('Thursday, November 18 · Chicago time')).toBeOnTheScreen();
});

test('a step to a locked date continues after a purchase', async () => {
  await openLockedDay();
  await pressButton('Show today');
  await pressButton('Previous day');
  await pressButton(/^Buy/);

  expect(screen.getByText('Yesterday · Nov 16, 2027')).toBeOnTheScreen();
});

test('a date that the zone skipped has no forecast', async () => {
  await openDay('Thursday, December 29', BEFORE_SKIPPED_DATE);
  await pressButton('Next day');

  expect(screen.getByText('Dec 30, 2011 did not exist in Apia')).toBeOnTheScreen();
  expect(screen.queryByText('Why this rating')).toBeNull();
});
