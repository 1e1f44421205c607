import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnknownZoneNotice } from '@/components/forecast/unknown-zone-notice';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SUPPORTED_RANGE } from '@/domain/calendar/date-range';
import { getMonthIndex, type MonthIndex } from '@/domain/calendar/month';
import type { CalendarDate } from '@/domain/time/types';
import { useActivePlace } from '@/hooks/use-active-place';
import { useForecastLocation } from '@/hooks/use-forecast-location';
import { useToday } from '@/hooks/use-system';
import { useTimeDisplay } from '@/hooks/use-time-display';
import { spacing } from '@/styles/tokens';

import { DeferredContent } from './deferred-content';
import { MonthCalendar } from './month-calendar';
import { MonthRankedDays } from './month-ranked-days';
import { SeasonView } from './season-view';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'season', label: 'Season' },
] as const;

interface CalendarContentProps {
  onDatePress(date: CalendarDate): void;
}

/** The Month and Season views of the active place. */
export function CalendarContent({ onDatePress }: CalendarContentProps): ReactElement {
  const place = useActivePlace();
  const location = useForecastLocation(place);
  const { unknownZone } = useTimeDisplay(place.timeZone);
  const today = useToday(location.zone);
  const currentMonth = getMonthIndex(today);
  const [view, setView] = useState<'month' | 'season'>('month');
  // Null follows today into the next month.
  const [browsedMonth, setBrowsedMonth] = useState<MonthIndex | null>(null);
  const month = browsedMonth ?? currentMonth;
  // A new key remounts the scroll view, so a month opened from far down starts at the top.
  const [scrollKey, setScrollKey] = useState(0);

  function openMonth(selectedMonth: MonthIndex): void {
    setBrowsedMonth(selectedMonth);
    setView('month');
    setScrollKey(scrollKey + 1);
  }

  return (
    <ScrollContent key={scrollKey}>
      <View style={styles.controls}>
        <View style={styles.viewSwitch}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
        {view === 'month' && month !== currentMonth && (
          <Button
            label="Today"
            variant="outlined"
            isCompact
            onPress={() => setBrowsedMonth(null)}
          />
        )}
      </View>
      <UnknownZoneNotice unknownZone={unknownZone} />
      {view === 'month' ? (
        <>
          <MonthCalendar
            location={location}
            month={month}
            today={today}
            selectableRange={SUPPORTED_RANGE}
            parentPadding={spacing.lg}
            onMonthChange={setBrowsedMonth}
            onDatePress={onDatePress}
          />
          <DeferredContent>
            <MonthRankedDays
              location={location}
              month={month}
              today={today}
              onDatePress={onDatePress}
            />
          </DeferredContent>
        </>
      ) : (
        <SeasonView
          place={place}
          today={today}
          onMonthPress={openMonth}
          onDatePress={onDatePress}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  viewSwitch: { flexGrow: 1 },
});
