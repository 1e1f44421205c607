import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/styles/tokens';

const CONTROL_SELECTOR =
  'input, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

/** Returns the label and size of each exposed control that is smaller than `MIN_TOUCH_TARGET`. */
export function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map((control) => {
          const { width, height } = control.getBoundingClientRect();
          return { label: control.ariaLabel, width: Math.round(width), height: Math.round(height) };
        })
        .filter(({ width, height }) => width < minSize || height < minSize),
    MIN_TOUCH_TARGET,
  );
}

/** Returns each exposed word that wraps between two of its letters or digits, except URLs. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden=true]:has([role])')) continue;
      for (const match of (node.textContent ?? '').matchAll(/\S+\/\S+|[\p{L}\d:.]+/gu)) {
        const isUrl = match[0].includes('/');
        if (isUrl) continue;
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.add(match[0]);
      }
    }
    return [...brokenWords];
  });
}

/** Returns the largest height that an exposed scroll view has outside its frame. */
export function measureScrollOverflow(page: Page) {
  return page.locator('#root div').evaluateAll((elements) =>
    Math.max(
      0,
      ...elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

export function hasBackgroundColor(page: Page, color: string) {
  return page.locator('#root div').evaluateAll((elements, backgroundColor) => {
    // The style of a detached element converts the color to the format of computed styles.
    const { style } = document.createElement('div');
    style.backgroundColor = backgroundColor;
    return elements.some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, color);
}
