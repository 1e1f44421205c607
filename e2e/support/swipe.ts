import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger from the center of `target` by `distanceX` pixels; negative is to the left. */
export async function swipeHorizontally(target: Locator, distanceX: number) {
  const box = await target.boundingBox();
  if (!box) throw new Error('swipeHorizontally requires a visible target.');
  const session = await target.page().context().newCDPSession(target.page());
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x + (distanceX * step) / STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
