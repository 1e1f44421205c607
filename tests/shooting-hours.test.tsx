import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressByRole } from './support/interactions';
import { createTestSpot, OAK_RIDGE } from './support/spot-fixtures';
import {
  openSpotsTab,
  renderAppWithActiveSpot,
  selectSpotAction,
} from './support/spot-interactions';
import { UNUSUAL_DAYS } from './support/unusual-days';

const shootingHours = { startOffsetMinutes: -30, endOffsetMinutes: 30 };

async function editSpot(spot) {
  await renderAppWithActiveSpot(spot);
  await openSpotsTab();
  await selectSpotAction(spot.name, 'Edit');
}

async function selectMode(label: string) {
  await pressButton(/^My shooting hours/);
  await pressByRole('radio', label);
}

async function saveAndOpenToday() {
  await pressButton('Save');
  await pressByRole('tab', 'Today');
}

test('shooting hours are off by default', async () => {
  await renderAppWithActiveSpot(OAK_RIDGE);

  expect(screen.queryByText('My shooting hours')).toBeNull();
});

test('the form refers to local regulations', async () => {
  await editSpot(OAK_RIDGE);

  expect(screen.getByText(/Check your local regulations/)).toBeOnTheScreen();
});

test.each([
  ['30 min before sunrise to 30 min after sunset', '6:35 AM – 5:16 PM'],
  ['30 min before sunrise to sunset', '6:35 AM – 4:46 PM'],
  ['Sunrise to sunset', '7:05 AM – 4:46 PM'],
])('the preset "%s" shows %s', async (label, expectedRange) => {
  await editSpot(OAK_RIDGE);
  await selectMode(label);
  await saveAndOpenToday();

  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test('custom minutes apply in the selected direction', async () => {
  await editSpot(OAK_RIDGE);
  await selectMode('Custom minutes');
  await enterText('Start, in minutes', ' 45 min');
  await enterText('End, in minutes', '20');
  await pressButton('after sunset, switch to before');
  await saveAndOpenToday();

  expect(screen.getByText('6:20 AM – 4:26 PM')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the minutes, or 0'],
  ['1.5', 'Use whole minutes with no sign, like 30'],
  ['241', 'Use 240 minutes or fewer'],
])('custom minutes "%s" disable Save with a message', async (text, expectedMessage) => {
  await editSpot(OAK_RIDGE);
  await selectMode('Custom minutes');
  await enterText('Start, in minutes', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit of another field keeps custom hours', async () => {
  const customHours = { startOffsetMinutes: 10, endOffsetMinutes: -15 };
  await editSpot(createTestSpot('stand', { shootingHours: customHours }));
  await enterText('Name', 'Elm stand');
  await saveAndOpenToday();

  expect(screen.getByText('7:15 AM – 4:31 PM')).toBeOnTheScreen();
});

test('a spot changed to fishing has no shooting hours', async () => {
  await editSpot(createTestSpot('stand', { shootingHours }));
  await pressByRole('radio', 'Fishing');
  await saveAndOpenToday();

  expect(screen.queryByText('My shooting hours')).toBeNull();
});

test.each([
  ['polarNight', 'No sunrise or sunset'],
  ['sunsetAfterMidnight', /^2:2\d AM – 12:3\d AM next day$/],
])('on %s the hours read %s', async (name, expectedText) => {
  const { now, settings } = UNUSUAL_DAYS[name];
  const { lat, lon, timeZone } = settings.activePlace;
  await renderAppWithActiveSpot(
    createTestSpot('stand', { lat, lon, timeZone, shootingHours }),
    now,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
