import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listMonths, type MonthIndex } from '@/domain/calendar/month';
import { resolveDateRange } from '@/domain/calendar/range-selection';
import type { ZonedCoordinates } from '@/domain/location/place';
import { formatDateWithYear } from '@/domain/time/format-date';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { CalendarDate } from '@/domain/time/types';
import { useForecastLocation } from '@/hooks/use-forecast-location';
import { useRangeForecasts } from '@/hooks/use-range-forecasts';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { spacing } from '@/styles/tokens';

import { DateRangeSheet } from './date-range-sheet';
import { DeferredContent } from './deferred-content';
import { RangeMonths } from './range-months';
import { RangeRankedDays } from './range-ranked-days';

interface SeasonViewProps {
  place: ZonedCoordinates;
  today: CalendarDate;
  onMonthPress(month: MonthIndex): void;
  onDatePress(date: CalendarDate): void;
}

/** The remembered date range, as a ranking of its days above its small months. */
export function SeasonView({
  place,
  today,
  onMonthPress,
  onDatePress,
}: SeasonViewProps): ReactElement {
  const location = useForecastLocation(place);
  const storedRange = useSetting('dateRange');
  const updateSettings = useUpdateSettings();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const range = resolveDateRange(storedRange, today);
  const months = listMonths(range);
  const forecastsByMonth = useRangeForecasts(location, months);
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
      <RangeRankedDays
        forecastsByMonth={forecastsByMonth}
        monthCount={months.length}
        range={range}
        onDatePress={onDatePress}
        onChangeDatesPress={() => setIsEditorOpen(true)}
      />
      <DeferredContent>
        <RangeMonths
          range={range}
          forecastsByMonth={forecastsByMonth}
          onMonthPress={onMonthPress}
        />
      </DeferredContent>
      <DateRangeSheet
        isOpen={isEditorOpen}
        place={place}
        today={today}
        range={range}
        onChange={(dateRange) => updateSettings({ dateRange })}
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
});
