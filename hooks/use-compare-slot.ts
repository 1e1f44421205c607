import { useStore } from 'zustand';

import { resolveSlotDate, type CompareColumn } from '@/domain/compare/slot-selection';
import { getDayForecast } from '@/domain/forecast/forecast-cache';
import type { DayForecast } from '@/domain/forecast/types';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import type { DisplayZone } from '@/domain/settings/resolve-display-zone';
import { isSkippedDate } from '@/domain/time/skipped-date';
import type { CalendarDate, TimeDisplay } from '@/domain/time/types';

import { useActivePlace, useResolvedPlace } from './use-active-place';
import { useIsPro, useProGate } from './use-pro-gate';
import { useStores } from './use-stores';
import { useToday } from './use-system';
import { useTimeDisplay } from './use-time-display';

export interface CompareSlot {
  column: CompareColumn;
  place: ResolvedPlace;
  date: CalendarDate;
  today: CalendarDate;
  display: TimeDisplay & DisplayZone;
  /** Null for a date that the zone skipped. */
  forecast: DayForecast | null;
  /** Sets the date now, or after a purchase if it is locked. */
  selectDate(date: CalendarDate): void;
}

export function useCompareSlot(column: CompareColumn): CompareSlot {
  const { compare } = useStores();
  const selection = useStore(compare, (state) => state.selections[column]);
  const activePlace = useActivePlace();
  const place = useResolvedPlace(selection.place ?? activePlace);
  const display = useTimeDisplay(place.timeZone);
  const { zone } = display;
  const today = useToday(zone);
  const isPro = useIsPro();
  const runGated = useProGate();
  const date = resolveSlotDate(selection, { today, isPro });
  const forecast = isSkippedDate(date, zone)
    ? null
    : getDayForecast({ date, lat: place.lat, lon: place.lon, zone });

  function selectDate(nextDate: CalendarDate): void {
    runGated({ type: 'viewDate', date: nextDate, today }, () =>
      compare.getState().updateSelection(column, { date: nextDate }),
    );
  }

  return { column, place, date, today, display, forecast, selectDate };
}
