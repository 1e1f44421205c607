import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsDate, type DateRange } from '@/domain/calendar/date-range';
import { DAYS_PER_WEEK, listWeeks, type MonthIndex } from '@/domain/calendar/month';
import { isSkippedDay, type ForecastLocation } from '@/domain/calendar/month-forecasts';
import { isActionAllowed } from '@/domain/entitlement/gates';
import type { DayForecast } from '@/domain/forecast/types';
import { getDayOfMonth } from '@/domain/time/calendar-date';
import type { CalendarDate } from '@/domain/time/types';
import { useMonthForecasts } from '@/hooks/use-month-forecasts';
import { useIsPro } from '@/hooks/use-pro-gate';
import { useRegionalSettings } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

import { DayCell, type DayAvailability } from './day-cell';

export interface MonthGridProps {
  location: ForecastLocation;
  month: MonthIndex;
  /** The current date in `location.zone`. */
  today: CalendarDate;
  /** Dates outside it are disabled. */
  selectableRange: DateRange;
  selectedDate?: CalendarDate;
  /** The rows stretch to fill it. */
  minHeight?: number;
  onDatePress(date: CalendarDate): void;
}

/** The day cells of one month. Numbers appear at once and ratings when they are computed. */
export function MonthGrid({
  location,
  month,
  today,
  selectableRange,
  selectedDate,
  minHeight,
  onDatePress,
}: MonthGridProps): ReactElement {
  const { firstWeekday } = useRegionalSettings();
  const isPro = useIsPro();
  const forecasts = useMonthForecasts(location, month);

  function getAvailability(date: CalendarDate, forecast?: DayForecast): DayAvailability {
    if (!containsDate(selectableRange, date)) return 'disabled';
    if (forecast && isSkippedDay(forecast)) return 'disabled';
    return isActionAllowed({ type: 'viewDate', date, today }, isPro) ? 'available' : 'locked';
  }

  return (
    <View style={[styles.grid, { minHeight }]}>
      {listWeeks(month, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => {
            if (date === null) return <View key={column} style={styles.emptyCell} />;
            const forecast = forecasts?.[getDayOfMonth(date) - 1];
            return (
              <DayCell
                key={column}
                date={date}
                forecast={forecast}
                availability={getAvailability(date, forecast)}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={onDatePress}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.xs },
  week: { flexGrow: 1, flexDirection: 'row' },
  emptyCell: { width: `${100 / DAYS_PER_WEEK}%` },
});
