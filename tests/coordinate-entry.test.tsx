import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  enterCoordinates,
  enterText,
  performAction,
  pressButton,
  pressByRole,
} from './support/interactions';
import { renderApp } from './support/render-app';

const SEARCH_LABEL = 'Search city or time zone';

async function openCoordinateEntry() {
  await renderApp();
  await pressButton(/^Enter coordinates/);
}

async function emitInputEvent(label: string, eventName: 'blur' | 'submitEditing') {
  await performAction(() => fireEvent(screen.getByLabelText(label), eventName));
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

beforeEach(openCoordinateEntry);

describe('coordinate fields', () => {
  it('starts with Save disabled and no error', () => {
    expect(getButton('Save')).toBeDisabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves signed decimal degrees', async () => {
    await enterCoordinates('45.0', '-93.0');
    await pressButton('Save');

    expect(getButton(/45° N, 93° W/)).toBeOnTheScreen();
  });

  it('applies the hemisphere toggle to unsigned text', async () => {
    await enterCoordinates('45', '93');
    await pressButton(/^Hemisphere east/);
    await pressButton('Save');

    expect(getButton(/45° N, 93° W/)).toBeOnTheScreen();
  });

  it('sets the toggle from a typed sign', async () => {
    await enterText('Latitude', '-33');

    expect(getButton(/^Hemisphere south/)).toBeOnTheScreen();
  });

  it('shows the value as it was read on blur', async () => {
    await enterText('Latitude', `46°13'24"N`);
    await emitInputEvent('Latitude', 'blur');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('46.22333');
  });

  it.each(['blur', 'submitEditing'] as const)('splits a pair on %s', async (eventName) => {
    await enterText('Longitude', '45.5, -93.25');
    await emitInputEvent('Longitude', eventName);

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('45.5');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('93.25');
    expect(getButton(/^Hemisphere west/)).toBeOnTheScreen();
  });

  it('saves a pasted pair without a blur', async () => {
    await enterText('Latitude', `45°30'N 93°15'W`);
    await pressButton('Save');

    expect(getButton(/45\.5° N, 93\.25° W/)).toBeOnTheScreen();
  });

  it.each([
    ['91', 'Latitude must be between −90 and 90'],
    ['46 61', 'Minutes must be under 60'],
    ['45 W', 'That is a longitude. Latitude uses N or S'],
    ['-45 N', 'The sign and the letter disagree. Keep only one'],
    ['45. 50', 'Remove the space next to the decimal point'],
    ['46 13 040', 'Too many digits for minutes or seconds. Is a decimal point missing?'],
    ['46d13m24S', 'The S could mean seconds or south. Use " for seconds'],
    ['45x', 'Remove the extra text. Use numbers and N or S'],
  ])('rejects %j without a blur', async (text, message) => {
    await enterCoordinates(text, '-93');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('shows no error for incomplete text', async () => {
    await enterText('Longitude', '-');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error for a field that is empty on blur', async () => {
    await emitInputEvent('Latitude', 'blur');

    expect(screen.getByText('Enter a latitude')).toBeOnTheScreen();
  });
});

describe('zone suggestion', () => {
  it('keeps the device zone until the suggestion is accepted', async () => {
    await enterCoordinates('39.74', '-104.99');
    expect(getButton('Time zone, Chicago, UTC−6')).toBeOnTheScreen();

    await pressButton('Use Denver time');

    expect(getButton('Time zone, Denver, UTC−7')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('hemisphere notice', () => {
  it('renders outside the scrolling content', async () => {
    await enterCoordinates('45', '93');

    expect(screen.getByText('Missing a minus sign?')).toBeOnTheScreen();
    for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
      expect(within(scrollView).queryByText('Missing a minus sign?')).toBeNull();
    }
  });

  it('suppresses the zone suggestion', async () => {
    await enterCoordinates('45', '93');

    expect(screen.getByText('Missing a minus sign?')).toBeOnTheScreen();
    expect(screen.queryByText(/^Use .* time$/)).toBeNull();
  });

  it('leads to the zone suggestion for a corrected position in another zone', async () => {
    await enterCoordinates('39.7', '105');
    await pressButton('Use 39.7° N, 105° W');

    expect(getButton('Use Denver time')).toBeOnTheScreen();
  });

  it('corrects a missing minus sign with one press', async () => {
    await enterCoordinates('45', '93');
    await pressButton('Use 45° N, 93° W');

    expect(getButton(/^Hemisphere west/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('zone picker', () => {
  beforeEach(() => pressButton(/^Time zone/));

  it('lists the selected zone first', () => {
    const [firstRow] = screen.getAllByRole('radio');

    expect(firstRow).toHaveAccessibleName('Chicago, Central Time · This phone, UTC−6');
    expect(firstRow).toBeChecked();
  });

  it('selects a zone from the search results', async () => {
    await enterText(SEARCH_LABEL, 'mountain');
    await pressByRole('radio', /^Denver/);

    expect(getButton('Time zone, Denver, UTC−7')).toBeOnTheScreen();
  });

  it('shows an empty state when nothing matches', async () => {
    await enterText(SEARCH_LABEL, 'atlantis');

    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });
});
