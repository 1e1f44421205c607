import { screen } from '@testing-library/react-native';

import { pressButton } from './support/interactions';
import { MILLE_LACS, OAK_RIDGE } from './support/spot-fixtures';
import { openSpotsTab, renderAppWithSpots } from './support/spot-interactions';

const LIMIT_MESSAGE = 'More than 2 spots needs Pro';

async function openNewSpotForm(savedSpots) {
  await renderAppWithSpots(savedSpots);
  await openSpotsTab();
  await pressButton('Add spot');
}

test('the form states the free limit before a third spot is entered', async () => {
  await openNewSpotForm([OAK_RIDGE, MILLE_LACS]);

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('the form does not state the limit for a second spot', async () => {
  await openNewSpotForm([OAK_RIDGE]);

  expect(screen.queryByText(LIMIT_MESSAGE)).toBeNull();
});
