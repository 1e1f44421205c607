import { screen } from '@testing-library/react-native';

const TIME_PATTERN = /\d{1,2}:\d{2}(?: [AP]M)?/g;

/** Returns every clock time that is visible on the focused screen, in document order. */
export function getDisplayedTimes(): string[] {
  return screen
    .getAllByText(/\d:\d{2}/)
    .flatMap((element) => element.children.filter((child) => typeof child === 'string'))
    .flatMap((text) => text.replaceAll('\u00A0', ' ').match(TIME_PATTERN) ?? []);
}

/** Converts "3:03 PM" or "15:03" to minutes after midnight. */
export function parseMinuteOfDay(time: string): number {
  const [hour, minute] = time.slice(0, 5).split(':').map(parseFloat);
  if (!time.endsWith('M')) return hour * 60 + minute;
  return ((hour % 12) + (time.endsWith('PM') ? 12 : 0)) * 60 + minute;
}
