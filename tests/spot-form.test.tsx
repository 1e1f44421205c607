import { fireEvent, screen } from '@testing-library/react-native';

import { createSpotPlace } from '@/domain/location/resolve-place';

import { createSubscription, LIFETIME_ENTITLEMENT } from './support/entitlement-fixtures';
import { enterText, performAction, pressButton, pressByRole } from './support/interactions';
import { relaunchApp } from './support/render-app';
import { createTestSpots, MILLE_LACS, OAK_RIDGE } from './support/spot-fixtures';
import {
  enterNewSpot,
  getListedSpotNames,
  openSpotsTab,
  renderAppWithSpots,
  selectSpotAction,
} from './support/spot-interactions';

async function saveNewSpot(name: string) {
  await openSpotsTab();
  await enterNewSpot(name);
  await pressButton('Save');
}

describe('a new spot', () => {
  test('is listed with its kind and coordinates after a relaunch', async () => {
    const services = await renderAppWithSpots([]);
    await openSpotsTab();
    await enterNewSpot(' Pine\nLake ');
    await pressByRole('radio', 'Fishing');
    await pressButton('Save');
    await relaunchApp(services);
    await openSpotsTab();

    expect(screen.getByLabelText('Pine Lake, Fishing, 44.5° N, 92.5° W')).toBeOnTheScreen();
  });

  test('asks for a skipped name once the coordinates are valid', async () => {
    await renderAppWithSpots([]);
    await openSpotsTab();
    await pressButton('Add a spot');
    await enterText('Latitude', '44.5, -92.5');

    expect(screen.getByText('Give this spot a name')).toBeOnTheScreen();
  });

  test('does not change the active place', async () => {
    await renderAppWithSpots([]);
    await saveNewSpot('Pine Lake');
    await pressByRole('tab', 'Today');

    expect(screen.getByLabelText('Change place, 45° N, 93° W')).toBeOnTheScreen();
  });

  test('becomes the active place when it comes from "Save this place"', async () => {
    await renderAppWithSpots([]);
    await pressButton(/^Change place/);
    await pressButton('Save this place');
    await enterText('Name', 'Back forty');
    await pressButton('Save');

    expect(screen.getByLabelText('Change place, Back forty')).toBeOnTheScreen();
  });

  test('is saved once by a double tap', async () => {
    await renderAppWithSpots([OAK_RIDGE]);
    await openSpotsTab();
    await enterNewSpot('Pine Lake');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getListedSpotNames()).toEqual(['Oak Ridge stand', 'Pine Lake']);
  });
});

describe('editing', () => {
  test.each([
    ['  ', 'Give this spot a name'],
    ['a'.repeat(41), 'Keep the name to 40 characters or fewer'],
  ])('the name %j shows an error and disables Save', async (name, expectedMessage) => {
    await renderAppWithSpots([OAK_RIDGE]);
    await openSpotsTab();
    await selectSpotAction('Oak Ridge stand', 'Edit');
    await enterText('Name', name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the active spot updates Today', async () => {
    const settings = { activePlace: createSpotPlace(MILLE_LACS) };
    await renderAppWithSpots([MILLE_LACS], { settings });
    await openSpotsTab();
    await selectSpotAction('Mille Lacs', 'Edit');
    await enterText('Name', 'Home');
    await enterText('Latitude', '45, -93');
    await pressButton('Save');
    await pressByRole('tab', 'Today');

    expect(screen.getByLabelText('Change place, Home')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise 7:05 AM')).toBeOnTheScreen();
  });

  test('asks before it discards unsaved edits', async () => {
    await renderAppWithSpots([OAK_RIDGE]);
    await openSpotsTab();
    await selectSpotAction('Oak Ridge stand', 'Edit');
    await enterText('Name', 'Elm Ridge');
    await pressButton('Back');
    await pressButton('Discard');

    expect(getListedSpotNames()).toEqual(['Oak Ridge stand']);
  });

  test('can delete the spot, even with unsaved edits', async () => {
    await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
    await openSpotsTab();
    await selectSpotAction('Oak Ridge stand', 'Edit');
    await enterText('Name', 'Elm Ridge');
    await pressButton('Delete spot');
    await pressButton('Delete');

    expect(getListedSpotNames()).toEqual(['Mille Lacs']);
  });
});

describe('the free limit', () => {
  test('acceptance check 6: a third spot opens the Paywall and is not saved', async () => {
    const services = await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
    await saveNewSpot('Pine Lake');
    expect(screen.getByText('Moonwake Pro')).toBeOnTheScreen();

    await relaunchApp(services);
    await openSpotsTab();
    expect(getListedSpotNames()).toEqual(['Mille Lacs', 'Oak Ridge stand']);
  });

  test('closing the Paywall keeps the draft', async () => {
    await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
    await saveNewSpot('Pine Lake');
    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pine Lake');
  });

  test.each([/^Buy/, /^Restore/])('%s saves the third spot and closes the form', async (button) => {
    const { billing } = await renderAppWithSpots([OAK_RIDGE, MILLE_LACS]);
    billing.restoreOutcome = 'lifetime';
    await saveNewSpot('Pine Lake');
    await pressButton(button);

    expect(getListedSpotNames()).toEqual(['Mille Lacs', 'Oak Ridge stand', 'Pine Lake']);
  });

  test('does not apply to Pro', async () => {
    await renderAppWithSpots([OAK_RIDGE, MILLE_LACS], { entitlement: LIFETIME_ENTITLEMENT });
    await saveNewSpot('Pine Lake');

    expect(getListedSpotNames()).toHaveLength(3);
  });
});

describe('with 5 spots after Pro has expired', () => {
  beforeEach(async () => {
    const entitlement = createSubscription('2027-11-20T00:00:00.000Z');
    const services = await renderAppWithSpots(createTestSpots(5), { entitlement });
    await relaunchApp(services, { now: '2027-12-20T12:00:00-06:00' });
  });

  test('all are listed', async () => {
    await openSpotsTab();

    expect(getListedSpotNames()).toHaveLength(5);
  });

  test('one can be edited', async () => {
    await openSpotsTab();
    await selectSpotAction('Oak Ridge 1', 'Edit');
    await enterText('Name', 'Elm Ridge');
    await pressButton('Save');

    expect(getListedSpotNames()).toContain('Elm Ridge');
  });

  test('one can be deleted', async () => {
    await openSpotsTab();
    await selectSpotAction('Oak Ridge 1', 'Delete');
    await pressButton('Delete');

    expect(getListedSpotNames()).toHaveLength(4);
  });

  test('a new one opens the Paywall', async () => {
    await saveNewSpot('Pine Lake');

    expect(screen.getByText('Moonwake Pro')).toBeOnTheScreen();
  });
});

test('a retry after a failed write uses the same storage key', async () => {
  const { storage } = await renderAppWithSpots([OAK_RIDGE]);
  const writeEntries = jest.spyOn(storage, 'writeEntries');
  storage.shouldFailWrites = true;
  await saveNewSpot('Pine Lake');
  storage.shouldFailWrites = false;
  await pressButton('Save');

  const [firstKey, secondKey] = writeEntries.mock.calls.map(([[[key]]]) => key);
  expect(secondKey).toBe(firstKey);
});
