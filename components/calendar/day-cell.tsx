import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ForecastMoon } from '@/components/forecast/forecast-moon';
import { formatStarCount } from '@/components/forecast/rating-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DayForecast } from '@/domain/forecast/types';
import { getDayOfMonth } from '@/domain/time/calendar-date';
import { formatLongDate } from '@/domain/time/format-date';
import type { CalendarDate } from '@/domain/time/types';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { radii } from '@/styles/tokens';

export const DAY_CELL_HEIGHT = 64;
const MOON_SIZE = 15;

export type DayAvailability = 'available' | 'locked' | 'disabled';

interface DayCellProps {
  date: CalendarDate;
  /** Undefined while it is computed. It is displayed only if the day is `available`. */
  forecast: DayForecast | undefined;
  availability: DayAvailability;
  isToday: boolean;
  isSelected: boolean;
  onPress(date: CalendarDate): void;
}

export function DayCell({
  date,
  forecast,
  availability,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors, ratingBackground, onRatingBackground, isDark } = useTheme();
  const visibleForecast = availability === 'available' ? forecast : undefined;
  const rating = visibleForecast?.rating ?? 0;
  const color = availability === 'available' ? onRatingBackground[rating] : colors.textMuted;
  const starColor = rating === 4 && !isDark ? colors.ratingStarOnHeader : color;
  const labelParts = [
    formatLongDate(date),
    isToday && 'today',
    isSelected && 'selected',
    availability === 'locked' && 'needs Pro',
    visibleForecast && `${formatStarCount(rating)}, ${visibleForecast.phaseName}`,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      disabled={availability === 'disabled'}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        { backgroundColor: ratingBackground[rating] },
        availability === 'locked' && styles.locked,
        availability === 'disabled' && styles.disabled,
        isToday && styles.today,
      ]}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={{ color }}>
        {getDayOfMonth(date)}
      </Text>
      {availability === 'locked' && <Icon name="lock-closed" size={MOON_SIZE} color="outline" />}
      {visibleForecast && (
        <>
          <ForecastMoon forecast={visibleForecast} size={MOON_SIZE} />
          <Text allowFontScaling={false} style={[styles.stars, { color: starColor }]}>
            {rating === 0 ? '–' : '★'.repeat(rating)}
          </Text>
        </>
      )}
      {isSelected && (
        <View style={styles.selection}>
          <View style={styles.checkBadge}>
            <Icon name="checkmark" size={11} color="onPrimary" />
          </View>
        </View>
      )}
    </Touchable>
  );
}

/** The gap between cells is each cell's border, so the whole column width is a touch target. */
const BORDER_WIDTH = 2;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    width: `${100 / 7}%`,
    minHeight: DAY_CELL_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingTop: 5,
    paddingBottom: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.tile,
  },
  locked: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.45 },
  today: { borderColor: colors.error },
  stars: { fontSize: 9, lineHeight: 13, letterSpacing: -0.5 },
  selection: {
    position: 'absolute',
    inset: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
  checkBadge: {
    position: 'absolute',
    top: -5,
    right: -BORDER_WIDTH,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
