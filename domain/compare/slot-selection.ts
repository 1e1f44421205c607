import { isActionAllowed } from '@/domain/entitlement/gates';
import type { Place } from '@/domain/location/place';
import { addDays, MAX_DATE } from '@/domain/time/calendar-date';
import { isSkippedDate } from '@/domain/time/skipped-date';
import type { CalendarDate } from '@/domain/time/types';

export type CompareColumn = 'A' | 'B';

/** What the user chose for one column. */
export interface SlotSelection {
  /** Null follows the active place. */
  place: Place | null;
  /** Null follows the current date. */
  date: CalendarDate | null;
  /** Days from the current date to the date shown while `date` is null or locked. */
  defaultDayOffset: 0 | 1;
}

export type SlotSelections = Record<CompareColumn, SlotSelection>;

interface DateAccess {
  /** The current date in the zone in which the place is displayed. */
  today: CalendarDate;
  isPro: boolean;
}

export const DEFAULT_SELECTIONS: SlotSelections = {
  A: { place: null, date: null, defaultDayOffset: 0 },
  B: { place: null, date: null, defaultDayOffset: 1 },
};

/** Returns the date to show for `selection`. It is never a locked date. */
export function resolveSlotDate(selection: SlotSelection, access: DateAccess): CalendarDate {
  const { date, defaultDayOffset } = selection;
  if (date !== null && isDateAllowed(date, access)) return date;
  return addDays(access.today, defaultDayOffset);
}

/** Pairs `date` with the next date, or with the previous date if the next cannot be shown. */
export function createAdjacentDateSelections(
  { place, date, zone }: { place: Place; date: CalendarDate; zone: string },
  access: DateAccess,
): SlotSelections {
  const nextDate = addDays(date, 1);
  const canShowNextDate =
    date < MAX_DATE && isDateAllowed(nextDate, access) && !isSkippedDate(nextDate, zone);
  return {
    A: { ...DEFAULT_SELECTIONS.A, place, date },
    B: { ...DEFAULT_SELECTIONS.B, place, date: canShowNextDate ? nextDate : addDays(date, -1) },
  };
}

function isDateAllowed(date: CalendarDate, { today, isPro }: DateAccess): boolean {
  return isActionAllowed({ type: 'viewDate', date, today }, isPro);
}
