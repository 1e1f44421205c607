import { clamp } from '@/domain/clamp';
import type { Period } from '@/domain/forecast/types';
import type { Interval } from '@/domain/time/types';
import { MIN_TOUCH_TARGET } from '@/styles/tokens';

import { getClippedSpan, getSpanCenter, type Span } from './day-position';

export interface BandLayout {
  period: Period;
  /** The visible part of the period's window. */
  band: Span;
  /** The area that responds to a press. Targets never overlap. */
  target: Span;
}

/** The timeline's width in dp inside a card on a 320 dp screen. */
export const MIN_TIMELINE_WIDTH = 256;

/** Sized for the narrowest timeline, so that the layout needs no measurement. */
const TARGET_WIDTH = MIN_TOUCH_TARGET / MIN_TIMELINE_WIDTH;

/** Lays out `periods` from left to right. Where two targets overlap, the nearest center wins. */
export function computeBandLayouts(periods: Period[], day: Interval): BandLayout[] {
  const layouts = periods
    .map((period) => {
      const band = getClippedSpan(period, day);
      const start = clamp(getSpanCenter(band) - TARGET_WIDTH / 2, 0, 1 - TARGET_WIDTH);
      return { period, band, target: { start, end: start + TARGET_WIDTH } };
    })
    .sort((first, second) => getSpanCenter(first.band) - getSpanCenter(second.band));

  return layouts.map((layout, index) => {
    const previous = layouts[index - 1];
    const next = layouts[index + 1];
    const { start, end } = layout.target;
    return {
      ...layout,
      target: {
        start: previous && previous.target.end > start ? findBoundary(previous, layout) : start,
        end: next && next.target.start < end ? findBoundary(layout, next) : end,
      },
    };
  });
}

/** The point in the overlap of two targets that is closest to the midpoint of their bands. */
function findBoundary(left: BandLayout, right: BandLayout): number {
  const midpoint = (getSpanCenter(left.band) + getSpanCenter(right.band)) / 2;
  return clamp(midpoint, right.target.start, left.target.end);
}
