import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listMonths, type MonthIndex } from '@/domain/calendar/month';
import { resolveSeasonRange } from '@/domain/calendar/season-range';
import type { ZonedCoordinates } from '@/domain/location/place';
import { formatDateWithYear } from '@/domain/time/format-date';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { CalendarDate } from '@/domain/time/types';
import { useForecastLocation } from '@/hooks/use-forecast-location';
import { useSeasonForecasts } from '@/hooks/use-season-forecasts';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

import { GridCard } from './grid-card';
import { RatingLegend } from './rating-legend';
import { SeasonBestDays } from './season-best-days';
import { SeasonProgress } from './season-progress';
import { SeasonRangeSheet } from './season-range-sheet';
import { SmallMonth } from './small-month';

interface SeasonViewProps {
  place: ZonedCoordinates;
  onMonthPress(month: MonthIndex): void;
  onDatePress(date: CalendarDate): void;
}

/** The remembered date range, as small months and a ranking of its days. */
export function SeasonView({ place, onMonthPress, onDatePress }: SeasonViewProps): ReactElement {
  const location = useForecastLocation(place);
  const today = useToday(location.zone);
  const storedRange = useSetting('seasonRange');
  const updateSettings = useUpdateSettings();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const range = resolveSeasonRange(storedRange, today);
  const months = listMonths(range);
  const forecastsByMonth = useSeasonForecasts(location, months);
  const isComplete = forecastsByMonth.length === months.length;
  const rangeText = `${formatDateWithYear(range.start)} – ${formatDateWithYear(range.end)}`;

  return (
    <>
      <Touchable label={`Season dates, ${rangeText}`} onPress={() => setIsEditorOpen(true)}>
        <Card style={styles.rangeCard}>
          <View style={styles.rangeText}>
            <Text variant="overline" color="textMuted">
              {`Dates · ${formatZoneCity(location.zone)} time`}
            </Text>
            <Text variant="bodyStrong">{rangeText}</Text>
          </View>
          <Icon name="create-outline" size={22} />
        </Card>
      </Touchable>
      <GridCard parentPadding={spacing.lg} style={styles.monthsCard}>
        {isComplete ? (
          <RatingLegend />
        ) : (
          <SeasonProgress completedCount={forecastsByMonth.length} monthCount={months.length} />
        )}
        <View style={styles.months}>
          {months.map((month, index) => (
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
      <SeasonBestDays
        forecasts={isComplete ? forecastsByMonth.flat() : null}
        range={range}
        onDatePress={onDatePress}
        onChangeDatesPress={() => setIsEditorOpen(true)}
      />
      <SeasonRangeSheet
        isOpen={isEditorOpen}
        place={place}
        today={today}
        range={range}
        onChange={(seasonRange) => updateSettings({ seasonRange })}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rangeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  rangeText: { flex: 1 },
  monthsCard: { gap: spacing.md },
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
