import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSkippedDate } from '@/components/day/skipped-date-text';
import { PeriodDetailSheet, type PeriodSelection } from '@/components/forecast/period-detail-sheet';
import { RatingStars } from '@/components/forecast/rating-stars';
import { Timeline } from '@/components/timeline/timeline';
import { Text } from '@/components/ui/text';
import type { DayForecast } from '@/domain/forecast/types';
import { getDaylightMajors } from '@/domain/periods/daylight-majors';
import { formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import type { CompareSlot } from '@/hooks/use-compare-slot';
import { useModal } from '@/hooks/use-modal';
import { spacing } from '@/styles/tokens';

import { ColumnBadge } from './column-badge';

/** One column's rating and timeline, with its daylight majors highlighted. */
export function SlotTimeline({ slot }: { slot: CompareSlot }): ReactElement {
  const { column, place, date, display, forecast } = slot;
  const periodSheet = useModal<PeriodSelection>();
  return (
    <View testID={`slot-timeline-${column}`} style={styles.container}>
      <View style={styles.heading}>
        <ColumnBadge column={column} />
        <Text variant="footnoteStrong" style={styles.title}>
          {forecast
            ? formatDaylightMajors(forecast, display)
            : formatSkippedDate(date, display.zone)}
        </Text>
        {forecast && <RatingStars rating={forecast.rating} size={13} />}
      </View>
      {forecast && (
        <Timeline
          variant="compact"
          forecast={forecast}
          display={display}
          isHighlighted={(period) => getDaylightMajors(forecast).includes(period)}
          onPeriodPress={(period) => periodSheet.open({ place, forecast, period })}
        />
      )}
      <PeriodDetailSheet sheet={periodSheet} />
    </View>
  );
}

function formatDaylightMajors(forecast: DayForecast, display: TimeDisplay): string {
  // No-break spaces keep each range on one line.
  const ranges = getDaylightMajors(forecast).map((period) =>
    formatTimeRange(period, display).replaceAll(' ', '\u00A0'),
  );
  if (ranges.length === 0) return 'No daylight major';
  return `Daylight ${ranges.length === 1 ? 'major' : 'majors'} ${ranges.join(' and ')}`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flex: 1 },
});
