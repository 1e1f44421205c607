import { screen } from '@testing-library/react-native';

import { FakeStorage } from '@/dev/fake-storage';
import { FakeSystem } from '@/dev/fake-system';

import { enterText, pressButton, pressByRole } from './support/interactions';
import { relaunchApp, renderApp } from './support/render-app';
import { getDisplayedTimes, parseMinuteOfDay } from './support/screen-text';
import { DEFAULT_PLACE } from './support/stored-settings';

const settings = { activePlace: DEFAULT_PLACE };

async function selectSetting(optionLabel: string) {
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', optionLabel);
  await pressByRole('tab', 'Today');
}

/** Timeline ticks are fixed hours, not forecast times. */
function getForecastTimes() {
  return getDisplayedTimes().filter((time) => !/^(00|06|12|18|24):00$/.test(time));
}

test('acceptance check 3: the 12-hour clock adds AM or PM and keeps the values', async () => {
  await renderApp({ settings: { ...settings, clock: '24h' } });
  const expectedMinutes = getForecastTimes().map(parseMinuteOfDay);
  await selectSetting('12-hour');

  expect(getDisplayedTimes().filter((time) => !/ [AP]M$/.test(time))).toEqual([]);
  expect(getDisplayedTimes().map(parseMinuteOfDay)).toEqual(expectedMinutes);
});

test('acceptance check 4: phone time shifts a Denver place by one hour', async () => {
  await renderApp({ settings: { activePlace: { ...DEFAULT_PLACE, timeZone: 'America/Denver' } } });
  const denverMinutes = getDisplayedTimes().map(parseMinuteOfDay);
  await selectSetting('Phone time');

  const expectedMinutes = denverMinutes.map((minute) => (minute + 60) % 1440);
  expect(getDisplayedTimes().map(parseMinuteOfDay)).toEqual(expectedMinutes);
});

test('a named zone applies to Today', async () => {
  await renderApp({ settings });
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', 'Named zone');
  await pressButton(/^Time zone/);
  await enterText(/^Search/, 'berlin');
  await pressByRole('radio', /^Berlin/);
  await pressByRole('tab', 'Today');

  expect(screen.getByLabelText('Sunrise 2:05 PM')).toBeOnTheScreen();
});

test('the first clock format follows the device', async () => {
  const system = new FakeSystem({ timeZone: 'America/Chicago', clock: '24h' });
  await renderApp({ settings, services: { system } });

  expect(screen.getByLabelText('Sunset 16:46')).toBeOnTheScreen();
});

test('the dark appearance also applies to native views', async () => {
  const { system } = await renderApp({ settings });
  await selectSetting('Dark');

  expect(system.colorScheme).toBe('dark');
});

test('a setting survives a relaunch', async () => {
  const services = await renderApp({ settings });
  await selectSetting('24-hour');
  await relaunchApp(services);

  expect(screen.getByLabelText('Sunset 16:46')).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const { storage } = await renderApp({ settings });
  storage.shouldFailWrites = true;
  await selectSetting('24-hour');

  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const storage = new FakeStorage();
  storage.shouldFailReads = true;
  await renderApp({ settings, services: { storage } });
  storage.shouldFailReads = false;
  await pressButton('Try again');

  expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
});

test('About shows the disclaimer', async () => {
  await renderApp({ settings });
  await pressByRole('tab', 'Settings');
  await pressButton('About and how it works');

  expect(screen.getByText(/^Always follow local laws/)).toBeOnTheScreen();
});
