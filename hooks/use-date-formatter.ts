import { formatLongDate, formatShortDate } from '@/domain/time/format-date';
import type { CalendarDate } from '@/domain/time/types';

import { useIsNarrowWindow } from './use-is-narrow-window';

/** Returns the longest date format that fits a heading in this window. */
export function useDateFormatter(): (date: CalendarDate) => string {
  return useIsNarrowWindow() ? formatShortDate : formatLongDate;
}
