import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { containsDate, type DateRange } from '@/domain/calendar/date-range';
import {
  countWeeks,
  getMonthStart,
  listWeekdays,
  listWeeks,
  type MonthIndex,
} from '@/domain/calendar/month';
import type { DayForecast, Rating } from '@/domain/forecast/types';
import { getDayOfMonth } from '@/domain/time/calendar-date';
import { formatLongMonth, formatShortWeekday } from '@/domain/time/format-date';
import type { CalendarDate } from '@/domain/time/types';
import { useRegionalSettings } from '@/hooks/use-system';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { RATING_TILE_HEIGHT, RatingTile } from './rating-tile';

const TILE_GAP = 2;
const WEEKDAY_ROW_HEIGHT = 16;

interface SmallMonthProps {
  month: MonthIndex;
  /** Days outside it have no rating. */
  range: DateRange;
  /** Undefined while they are computed. */
  forecasts: DayForecast[] | undefined;
  onPress(month: MonthIndex): void;
}

export function SmallMonth({ month, range, forecasts, onPress }: SmallMonthProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useRegionalSettings();
  const title = formatLongMonth(getMonthStart(month));
  const weekCount = countWeeks(month, firstWeekday);
  const height = WEEKDAY_ROW_HEIGHT + weekCount * (RATING_TILE_HEIGHT + TILE_GAP);

  function getRating(date: CalendarDate | null): Rating | null {
    if (date === null || !containsDate(range, date)) return null;
    return forecasts?.[getDayOfMonth(date) - 1]?.rating ?? null;
  }

  return (
    <Touchable label={`Open ${title}`} onPress={() => onPress(month)} style={styles.month}>
      <Text variant="labelStrong">{title}</Text>
      {forecasts ? (
        <View aria-hidden style={styles.days}>
          <View style={styles.row}>
            {listWeekdays(firstWeekday).map((weekday) => (
              <Text
                key={weekday}
                variant="captionStrong"
                color="textMuted"
                align="center"
                allowFontScaling={false}
                style={styles.weekday}
              >
                {formatShortWeekday(weekday).charAt(0)}
              </Text>
            ))}
          </View>
          {listWeeks(month, firstWeekday).map((week, row) => (
            <View key={row} style={styles.row}>
              {week.map((date, column) => (
                <RatingTile
                  key={column}
                  rating={getRating(date)}
                  dayOfMonth={date === null ? null : getDayOfMonth(date)}
                />
              ))}
            </View>
          ))}
        </View>
      ) : (
        <View style={[styles.skeleton, { height }]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  month: { width: '48%', gap: spacing.xs },
  days: { gap: TILE_GAP },
  row: { flexDirection: 'row', columnGap: 1 },
  weekday: { flex: 1, height: WEEKDAY_ROW_HEIGHT },
  skeleton: { borderRadius: radii.input, backgroundColor: colors.surfaceVariant },
}));
