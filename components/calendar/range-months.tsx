import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '@/domain/calendar/date-range';
import { listMonths, type MonthIndex } from '@/domain/calendar/month';
import type { DayForecast } from '@/domain/forecast/types';
import { spacing } from '@/styles/tokens';

import { GridCard } from './grid-card';
import { RatingLegend } from './rating-legend';
import { SmallMonth } from './small-month';

interface RangeMonthsProps {
  range: DateRange;
  /** One array for each leading month of `range` that is computed. */
  forecastsByMonth: DayForecast[][];
  onMonthPress(month: MonthIndex): void;
}

export function RangeMonths({
  range,
  forecastsByMonth,
  onMonthPress,
}: RangeMonthsProps): ReactElement {
  return (
    <GridCard parentPadding={spacing.lg} style={styles.card}>
      <RatingLegend />
      <View style={styles.months}>
        {listMonths(range).map((month, index) => (
          <SmallMonth
            key={month}
            month={month}
            range={range}
            forecasts={forecastsByMonth[index]}
            onPress={onMonthPress}
          />
        ))}
      </View>
    </GridCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
