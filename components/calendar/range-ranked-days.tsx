import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { rankDays, type DayFilter } from '@/domain/calendar/ranked-days';
import type { DateRange } from '@/domain/calendar/date-range';
import type { DayForecast } from '@/domain/forecast/types';
import type { CalendarDate } from '@/domain/time/types';
import { spacing } from '@/styles/tokens';

import { RankedDayRow } from './ranked-day-row';
import { RankingProgress } from './ranking-progress';

/** Short enough that the small months start on the first screen. */
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 10;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All days' },
  { value: 'weekends', label: 'Weekends' },
] as const;

interface RangeRankedDaysProps {
  /** One array for each of the `monthCount` months of `range` that is computed. */
  forecastsByMonth: DayForecast[][];
  monthCount: number;
  range: DateRange;
  onDatePress(date: CalendarDate): void;
  onChangeDatesPress(): void;
}

export function RangeRankedDays({
  forecastsByMonth,
  monthCount,
  range,
  onDatePress,
  onChangeDatesPress,
}: RangeRankedDaysProps): ReactElement {
  const [filter, setFilter] = useState<DayFilter>('all');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The ranking waits for every month, so that rows never move under a finger.
  const isComplete = forecastsByMonth.length === monthCount;
  const rankedDays = isComplete ? rankDays(forecastsByMonth.flat(), range, filter) : null;

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Best days
        </Text>
        <ChipGroup
          label="Days to rank"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {rankedDays === null && (
        <RankingProgress completedCount={forecastsByMonth.length} monthCount={monthCount} />
      )}
      {rankedDays?.length === 0 && (
        <Card>
          <EmptyState
            icon="calendar-outline"
            title={filter === 'weekends' ? 'No good weekend days' : 'No good days'}
            message="Nothing rates Good or better between these dates. Try a longer season."
          >
            <Button
              label="Change dates"
              variant="outlined"
              isCompact
              onPress={onChangeDatesPress}
            />
          </EmptyState>
        </Card>
      )}
      {rankedDays !== null && rankedDays.length > 0 && (
        <RowGroup>
          {rankedDays.slice(0, rowCount).map((forecast) => (
            <RankedDayRow key={forecast.date} forecast={forecast} onPress={onDatePress} />
          ))}
          {rankedDays.length > rowCount && (
            <Button
              label="Show more days"
              variant="text"
              isCompact
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
