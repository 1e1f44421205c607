import { format } from 'node:util';

import type { SafeAreaProviderProps } from 'react-native-safe-area-context';

// The library's mock has zero insets, which hides layouts that ignore them.
jest.mock('react-native-safe-area-context', () => {
  const libraryMock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const { SAFE_AREA_INSETS, WINDOW_SIZE } = jest.requireActual('./test-device');
  const initialMetrics = { insets: SAFE_AREA_INSETS, frame: { x: 0, y: 0, ...WINDOW_SIZE } };
  return {
    ...libraryMock,
    SafeAreaProvider: (props: SafeAreaProviderProps) =>
      libraryMock.SafeAreaProvider({ ...props, initialMetrics }),
  };
});

// An icon whose font is not loaded sets state asynchronously, outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

const consoleMessages: string[] = [];

// A test that expects a message replaces the method with `jest.spyOn(...).mockImplementation()`.
beforeEach(() => {
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...args: unknown[]) => {
      consoleMessages.push(`console.${level}: ${format(...args)}`);
    };
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
});
