import { DEFAULT_PLACE } from '@/tests/support/stored-settings';

import { expect, test } from '../support/fixtures';
import { changeZoom, openNewSpotForm, openPicker } from '../support/map-actions';
import { clickButton } from '../support/reminder-actions';

test('the tabs and the map send requests only to the preview origin', async ({
  page,
  context,
  baseURL,
  openApp,
}) => {
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  // The user starts online and free, so that the ads and billing services run too.
  await openApp({ settings: { activePlace: DEFAULT_PLACE } });
  await expect(page.getByTestId('banner-ad')).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await clickButton(page, /^Buy ·/);
  await expect(page.getByRole('heading', { name: /^Best days/ })).toBeVisible();
  for (const name of ['Compare', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await openNewSpotForm(page);
  await openPicker(page);
  await changeZoom(page, 2);

  expect(requestUrls).toContainEqual(expect.stringMatching(/\.tiles$/));
  expect(new Set(requestUrls.map((url) => new URL(url).origin))).toEqual(new Set([baseURL]));
});
