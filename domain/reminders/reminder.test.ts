import { createPlace } from '@/domain/location/place';
import { MS_PER_DAY, MS_PER_MINUTE, toEpochMs, toIsoInstant } from '@/domain/time/instant';
import { createTestReminder } from '@/tests/support/reminder-fixtures';
import { OAK_RIDGE } from '@/tests/support/spot-fixtures';

import { formatNotificationTitle } from './format-reminder';
import { reconcileReminder } from './reconcile-reminder';
import { findReminder, parseReminder } from './reminder';

const REMINDER = createTestReminder(OAK_RIDGE);

test('a reminder survives JSON serialization', () => {
  expect(parseReminder(JSON.parse(JSON.stringify(REMINDER)))).toEqual(REMINDER);
});

test.each([
  ['null', null],
  ['an unsupported lead time', { ...REMINDER, leadMinutes: 45 }],
  ['an unknown zone', { ...REMINDER, display: { zone: 'Mars/Olympus', clock: '12h' } }],
  ['an invalid start', { ...REMINDER, period: { ...REMINDER.period, start: 'tonight' } }],
])('parseReminder rejects %s', (_description, data) => {
  expect(parseReminder(data)).toBeNull();
});

test.each([
  [MS_PER_MINUTE, REMINDER],
  [MS_PER_DAY, undefined],
])('findReminder with a start offset of %i ms', (offsetMs, expected) => {
  const start = toIsoInstant(toEpochMs(REMINDER.period.start) + offsetMs);

  expect(findReminder([REMINDER], { ...REMINDER, period: { ...REMINDER.period, start } })).toBe(
    expected,
  );
});

test.each([
  [45.0002, true],
  [45.2, false],
])('a fix at latitude %d matches one at 45: %s', (lat, expected) => {
  const reminder = { ...REMINDER, place: createPlace('current', OAK_RIDGE) };
  const place = createPlace('current', { ...OAK_RIDGE, lat });

  expect(findReminder([reminder], { ...reminder, place }) === reminder).toBe(expected);
});

test('a change of kind leaves a reminder as it is', () => {
  expect(reconcileReminder(REMINDER, { ...OAK_RIDGE, kind: 'fishing' })).toBe(REMINDER);
});

test('a zone change cancels a reminder whose text is in the previous zone', () => {
  expect(reconcileReminder(REMINDER, { ...OAK_RIDGE, timeZone: 'America/Denver' })).toBeNull();
});

test('a zone change keeps a reminder whose text is in another zone', () => {
  const reminder = { ...REMINDER, display: { ...REMINDER.display, zone: 'UTC' } };

  expect(reconcileReminder(reminder, { ...OAK_RIDGE, timeZone: 'America/Denver' })).toMatchObject({
    place: { timeZone: 'America/Denver' },
  });
});

test.each([
  ['Oak Ridge stand', 'Major period at Oak Ridge stand'],
  ['45.1234, -93.5678', 'Major period'],
  ['N45 07.404 W93 34.068', 'Major period'],
])('the notification for a spot named %j has the title %j', (name, expectedTitle) => {
  expect(formatNotificationTitle(createTestReminder({ ...OAK_RIDGE, name }))).toBe(expectedTitle);
});

test('renaming a spot to its coordinates removes the name from the notification', () => {
  const reminder = reconcileReminder(REMINDER, { ...OAK_RIDGE, name: '45.1234, -93.5678' });

  expect(reminder && formatNotificationTitle(reminder)).toBe('Major period');
});
