import { screen } from '@testing-library/react-native';

import { LIFETIME_ENTITLEMENT } from './entitlement-fixtures';
import { advanceTime, ANIMATION_SETTLE_MS, pressByRole } from './interactions';
import { renderApp, type RenderAppOptions } from './render-app';
import { DEFAULT_PLACE } from './stored-settings';

/** Launches the app as a Pro user and opens the Calendar tab. */
export async function openCalendar(options: RenderAppOptions = {}) {
  const services = await renderApp({
    entitlement: LIFETIME_ENTITLEMENT,
    ...options,
    settings: { activePlace: DEFAULT_PLACE, ...options.settings },
  });
  await pressByRole('tab', 'Calendar');
  return services;
}

/** Each month is scheduled by the render of the previous one, and `act` renders only at its end. */
export async function waitForRanking() {
  while (screen.queryByLabelText('Rating your season')) await advanceTime(ANIMATION_SETTLE_MS);
}

export async function openSeason() {
  await pressByRole('radio', 'Season');
  await waitForRanking();
}

export function getRatedDayCells() {
  return screen.queryAllByLabelText(/^\w+day, \w+ \d+, .*\d of 4 stars/);
}

/** Returns the dates of the ranked rows, such as "Sat, Nov 13". */
export function getRankedDayTitles(): string[] {
  return screen.queryAllByText(/^\w{3}, \w{3} \d+$/).map((title) => title.props.children);
}
