import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSkippedDate } from '@/components/day/skipped-date-text';
import { PeriodDetailSheet, type PeriodSelection } from '@/components/forecast/period-detail-sheet';
import { RatingStars } from '@/components/forecast/rating-stars';
import { Timeline } from '@/components/timeline/timeline';
import { Text } from '@/components/ui/text';
import type { DayForecast } from '@/domain/forecast/types';
import { countDaylightMajorMinutes, getDaylightMajors } from '@/domain/periods/daylight-majors';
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
  const titleSegments = forecast
    ? formatDaylightMajors(forecast, display)
    : [formatSkippedDate(date, display.zone)];
  return (
    <View testID={`slot-timeline-${column}`} style={styles.container}>
      <View style={styles.heading}>
        <ColumnBadge column={column} />
        <View accessible style={styles.title}>
          {titleSegments.map((segment) => (
            <Text key={segment} variant="footnoteStrong">
              {segment}
            </Text>
          ))}
        </View>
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

/** Returns segments that wrap as units, so that a time range stays on one line. */
function formatDaylightMajors(forecast: DayForecast, display: TimeDisplay): string[] {
  const ranges = getDaylightMajors(forecast).map((period, index) =>
    index === 0 ? formatTimeRange(period, display) : `and ${formatTimeRange(period, display)}`,
  );
  if (ranges.length === 0) {
    const hasDaylightOverlap = countDaylightMajorMinutes(forecast) > 0;
    return [hasDaylightOverlap ? 'No major centered in daylight' : 'No daylight major'];
  }
  return [ranges.length === 1 ? 'Daylight major' : 'Daylight majors', ...ranges];
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
});
