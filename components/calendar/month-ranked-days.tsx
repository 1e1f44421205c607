import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { getRankedRange, rankDays } from '@/domain/calendar/ranked-days';
import { getMonthIndex, type MonthIndex } from '@/domain/calendar/month';
import type { ForecastLocation } from '@/domain/calendar/month-forecasts';
import type { CalendarDate } from '@/domain/time/types';
import { useMonthForecasts } from '@/hooks/use-month-forecasts';
import { spacing } from '@/styles/tokens';

import { RankedDayRow } from './ranked-day-row';

const MAX_ROW_COUNT = 5;

interface MonthRankedDaysProps {
  location: ForecastLocation;
  month: MonthIndex;
  today: CalendarDate;
  onDatePress(date: CalendarDate): void;
}

export function MonthRankedDays({
  location,
  month,
  today,
  onDatePress,
}: MonthRankedDaysProps): ReactElement | null {
  const forecasts = useMonthForecasts(location, month);
  if (forecasts === null) return null;
  const rankedDays = rankDays(forecasts, getRankedRange(month, today)).slice(0, MAX_ROW_COUNT);
  const isCurrentMonth = month === getMonthIndex(today);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {isCurrentMonth ? 'Best days left this month' : 'Best days of the month'}
      </Text>
      <RowGroup>
        {rankedDays.map((forecast) => (
          <RankedDayRow key={forecast.date} forecast={forecast} onPress={onDatePress} />
        ))}
        {rankedDays.length === 0 && (
          <Text color="textMuted" style={styles.emptyText}>
            Nothing rates Good or better. Try next month.
          </Text>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  emptyText: { paddingVertical: spacing.md },
});
