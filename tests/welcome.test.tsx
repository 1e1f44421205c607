import { screen } from '@testing-library/react-native';

import { ENTITLEMENT_KEY } from '@/stores/entitlement-store';

import { pressButton } from './support/interactions';
import { renderApp } from './support/render-app';

test('acceptance check 8: Restore unlocks a lifetime purchase on a fresh install', async () => {
  const { billing, storage } = await renderApp();
  const readCache = () => JSON.parse(storage.entries.get(ENTITLEMENT_KEY)).data;
  expect(readCache()).toMatchObject({ source: 'none', isPro: false });
  billing.restoreOutcome = 'lifetime';
  await pressButton('Restore Pro');

  expect(readCache()).toMatchObject({ source: 'lifetime', isPro: true });
});

test('a restore that finds nothing says so', async () => {
  await renderApp();
  await pressButton('Restore Pro');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});
