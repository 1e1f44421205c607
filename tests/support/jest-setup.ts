import { format } from 'node:util';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages: string[] = [];

// A test that expects a message replaces the method with `jest.spyOn(...).mockImplementation()`.
beforeEach(() => {
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...args: unknown[]) => {
      consoleMessages.push(`console.${level}: ${format(...args)}`);
    };
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${consoleMessages.join('\n\n')}`);
  }
});
