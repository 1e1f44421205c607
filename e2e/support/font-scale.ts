import type { Page } from '@playwright/test';

interface Fiber {
  type?: string | { displayName?: string };
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/** Runs in the page. Scales each `Text` and `TextInput` as React Native does on a phone. */
function scaleTextElements(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function findTextProps(element: Element) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    // A string type is the parent DOM element, where the search ends.
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (/^Text(Input)?$/.test(fiber.type?.displayName ?? '')) return fiber.memoizedProps;
    }
    return undefined;
  }

  function scaleElement(element: HTMLElement) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const props = findTextProps(element);
    if (!props || props.allowFontScaling === false) return;

    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('#root *').forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Emulates the system text size, which react-native-web ignores: its `Dimensions` has a constant
 * `fontScale` of 1. Call it before `openApp`.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}
