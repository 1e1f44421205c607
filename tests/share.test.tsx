import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressButton } from './support/interactions';
import { renderApp } from './support/render-app';
import { createTestSpot, OAK_RIDGE } from './support/spot-fixtures';
import { renderAppWithActiveSpot } from './support/spot-interactions';
import { DEFAULT_PLACE } from './support/stored-settings';

test('a shared day lists its rating, periods, sun times and zone', async () => {
  const { system } = await renderAppWithActiveSpot(OAK_RIDGE);
  await pressButton('Share this day');

  expect(system.sharedTexts[0].split('\n')).toEqual([
    'Oak Ridge stand, Friday, Nov 12, 2027',
    'Great, 3 of 4 stars. Waxing gibbous.',
    '',
    'Minor: 5:03 AM to 6:03 AM',
    'Major: 9:34 AM to 11:34 AM',
    'Minor: 3:03 PM to 4:03 PM',
    'Major: Friday 10:05 PM to Saturday 12:05 AM',
    'Sunrise: 7:05 AM',
    'Sunset: 4:46 PM',
    '',
    'Chicago time, from Moonwake',
  ]);
});

test('a shared period gives its window, moon event and zone', async () => {
  const { system } = await renderAppWithActiveSpot(OAK_RIDGE);
  await performAction(() => fireEvent.press(screen.getAllByLabelText(/^Major period, 9:34/)[0]));
  await pressButton('Share');

  expect(system.sharedTexts[0].split('\n')).toEqual([
    'Oak Ridge stand, Friday, Nov 12, 2027',
    'Major: 9:34 AM to 11:34 AM',
    'Moon underfoot: 10:34 AM',
    'Chicago time, from Moonwake',
  ]);
});

test('a manual place is shared with no coordinates', async () => {
  const { system } = await renderApp({ settings: { activePlace: DEFAULT_PLACE } });
  await pressButton('Share this day');

  expect(system.sharedTexts[0]).toMatch(/^Friday, Nov 12, 2027\n/);
});

test.each(['45, -93', 'Stand 45.123 -93.456', 'N45 07.380 W93 27.360'])(
  'the spot name "%s" is omitted because it holds coordinates',
  async (name) => {
    const { system } = await renderAppWithActiveSpot(createTestSpot('stand', { name }));
    await pressButton('Share this day');

    expect(system.sharedTexts[0]).toMatch(/^Friday, Nov 12, 2027\n/);
  },
);

test('a failure to open the share sheet is reported', async () => {
  const { system } = await renderAppWithActiveSpot(OAK_RIDGE);
  jest.spyOn(system, 'shareText').mockRejectedValue(new Error('Simulated failure.'));
  await pressButton('Share this day');

  expect(screen.getByText(/^Couldn't open sharing/)).toBeOnTheScreen();
});
