import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, performAction, pressButton, pressByRole } from './support/interactions';
import { renderApp } from './support/render-app';
import { OAK_RIDGE } from './support/spot-fixtures';
import { openSpotsTab, renderAppWithSpots } from './support/spot-interactions';
import { DEFAULT_PLACE } from './support/stored-settings';

const settings = { activePlace: DEFAULT_PLACE };

/** Presses a button with the `currentTarget` that a native event has, and returns that target. */
async function pressButtonWithTarget(name: string | RegExp) {
  const currentTarget = { name };
  const button = screen.getByRole('button', { name });
  await performAction(() => fireEvent.press(button, { currentTarget }));
  return currentTarget;
}

async function openDeleteDialog() {
  const { system } = await renderAppWithSpots([OAK_RIDGE]);
  await openSpotsTab();
  const opener = await pressButtonWithTarget(`Options for ${OAK_RIDGE.name}`);
  await pressButtonWithTarget('Delete');
  return { system, opener };
}

test('a sheet moves the focus to its title', async () => {
  const { system } = await renderApp({ settings });

  await pressButton(/^Change place/);

  expect(system.focusedView).toHaveProperty('props.children', 'Choose a place');
});

test('a closing sheet returns the focus to the control that opened it', async () => {
  const { system } = await renderApp({ settings });
  const opener = await pressButtonWithTarget(/^Change place/);

  await pressButtonWithTarget('Close');

  expect(system.focusedView).toBe(opener);
});

test('a dialog that replaces a sheet takes the focus', async () => {
  const { system } = await openDeleteDialog();

  expect(system.focusedView).toHaveProperty('props.children', 'Delete this spot?');
});

test("a dialog that replaced a sheet returns the focus to the sheet's opener", async () => {
  const { system, opener } = await openDeleteDialog();

  await pressButtonWithTarget('Cancel');

  expect(system.focusedView).toBe(opener);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderApp({ settings });

  await pressButton(/^Change place/);

  expect(screen.queryByLabelText('Why this rating')).toBeNull();
});

test('a closed sheet exposes the screen behind it again', async () => {
  await renderApp({ settings });
  await pressButton(/^Change place/);

  await pressButton('Close');

  expect(screen.getByLabelText('Why this rating')).toBeOnTheScreen();
});

test('an error toast closes after 7 seconds', async () => {
  const { storage } = await renderApp({ settings });
  await pressByRole('tab', 'Settings');
  storage.shouldFailWrites = true;
  await pressByRole('radio', '24-hour');
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();

  await advanceTime(7000);

  expect(screen.queryByText(/^Couldn't save that/)).toBeNull();
});
