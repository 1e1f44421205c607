import { deviceAds } from './device-ads';

test('showBanner reports a failed load', async () => {
  expect(await deviceAds.showBanner()).toBe('failed');
});

test('showAppOpen reports a failed load', async () => {
  expect(await deviceAds.showAppOpen(new AbortController().signal)).toBe('failed');
});
