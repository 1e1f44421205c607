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

import { DAY_STARS_HEIGHT, DayStars } from './day-stars';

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
  const { colors, ratingBackground, onRatingBackground } = useTheme();
  const visibleForecast = availability === 'available' ? forecast : undefined;
  const rating = visibleForecast?.rating ?? 0;
  const color = availability === 'available' ? onRatingBackground[rating] : colors.textMuted;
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
      <View style={styles.details}>
        {availability === 'locked' && <Icon name="lock-closed" size={MOON_SIZE} color="outline" />}
        {visibleForecast && <ForecastMoon forecast={visibleForecast} size={MOON_SIZE} />}
        {visibleForecast && <DayStars rating={rating} />}
      </View>
      {isSelected && (
        <View style={styles.selection}>
          <View style={styles.innerRing} />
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
const CONTENT_GAP = 2;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    width: `${100 / 7}%`,
    minHeight: DAY_CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CONTENT_GAP,
    paddingTop: 5,
    paddingBottom: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.tile,
  },
  locked: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.45 },
  today: { borderColor: colors.error },
  // The height is fixed, so that numbers align across rated, locked and disabled cells.
  details: {
    height: MOON_SIZE + CONTENT_GAP + DAY_STARS_HEIGHT,
    alignItems: 'center',
    gap: CONTENT_GAP,
  },
  selection: {
    position: 'absolute',
    inset: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
  // Separates the selection ring from a rating background of the same color.
  innerRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.tile - BORDER_WIDTH,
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
