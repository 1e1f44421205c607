import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { FakeStorage } from '@/dev/fake-storage';

import { performAction } from './support/interactions';
import { renderApp } from './support/render-app';

jest.mock('expo-splash-screen');
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: jest.fn(),
}));

/** Returns a storage whose reads stay pending until `resolveReads` is called. */
function createPendingStorage() {
  const storage = new FakeStorage();
  let resolveReads = () => {};
  const pendingRead = new Promise<Map<string, string>>((resolve) => {
    resolveReads = () => resolve(new Map());
  });
  storage.readEntries = () => pendingRead;
  return { storage, resolveReads };
}

beforeEach(() => {
  jest.mocked(SplashScreen.hide).mockClear();
  jest.mocked(useFonts).mockReturnValue([true, null]);
});

test('the splash screen stays while stored data loads', async () => {
  const { storage } = createPendingStorage();

  await renderApp({ services: { storage } });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen stays while the icon fonts load', async () => {
  jest.mocked(useFonts).mockReturnValue([false, null]);

  await renderApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the first screen replaces the splash screen once data and fonts have loaded', async () => {
  const { storage, resolveReads } = createPendingStorage();
  await renderApp({ services: { storage } });

  await performAction(resolveReads);

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Use current location')).toBeOnTheScreen();
});

test('the splash screen hides when a font fails to load', async () => {
  jest.mocked(useFonts).mockReturnValue([false, new Error('Font file is missing')]);

  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the splash screen hides when stored data cannot be read', async () => {
  const storage = new FakeStorage();
  storage.shouldFailReads = true;

  await renderApp({ services: { storage } });

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
