import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DayForecast, Period } from '@/domain/forecast/types';
import { hasSunOverlap } from '@/domain/periods/select-periods';
import { formatTime } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { formatPeriodLabel, PERIOD_KIND_LABELS } from './period-text';

/** Window width per button, in dp, within which the smaller type keeps the buttons on one row. */
const COMPACT_WIDTH_RANGE = { min: 75, max: 90 };

interface PeriodButtonsProps {
  forecast: DayForecast;
  display: TimeDisplay;
  highlightedPeriod: Period | undefined;
  onPeriodPress(period: Period): void;
}

export function PeriodButtons({
  forecast,
  display,
  highlightedPeriod,
  onPeriodPress,
}: PeriodButtonsProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const widthPerButton = useWindowDimensions().width / forecast.periods.length;
  const isCompact =
    widthPerButton >= COMPACT_WIDTH_RANGE.min && widthPerButton < COMPACT_WIDTH_RANGE.max;
  const timeStyle = isCompact && styles.compactTime;

  return (
    <View style={styles.row}>
      {forecast.periods.map((period, index) => {
        const hasOverlap = hasSunOverlap(forecast, period);
        const overlapLabel = hasOverlap ? ', near sunrise or sunset' : '';
        return (
          <Touchable
            key={index}
            testID="period-button"
            label={formatPeriodLabel(period, display) + overlapLabel}
            onPress={() => onPeriodPress(period)}
            style={[
              styles.button,
              hasLargeText && styles.halfWidthButton,
              styles[period.kind],
              period === highlightedPeriod && styles.highlighted,
            ]}
          >
            <View style={[styles.kindRow, isCompact && styles.compactKindRow]}>
              <Text variant="captionStrong" color="primary">
                {PERIOD_KIND_LABELS[period.kind]}
              </Text>
              {hasOverlap && <Icon name="star" size={11} color="ratingStar" />}
            </View>
            <Text variant={isCompact ? 'captionStrong' : 'labelStrong'} isTabular style={timeStyle}>
              {/* A start time from the previous evening would read as tonight's. */}
              {period.start < forecast.day.start ? 'Until' : formatTime(period.start, display)}
            </Text>
            <Text variant="caption" color="textMuted" isTabular style={timeStyle}>
              {formatTime(period.end, display)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  // Over a third of the row, so that at most two buttons share it.
  halfWidthButton: { minWidth: '45%' },
  major: { backgroundColor: colors.majorPeriodContainer },
  minor: { backgroundColor: colors.minorPeriodContainer },
  highlighted: { borderColor: colors.primary },
  // The minimum width exceeds the longest time, which makes all buttons equally wide.
  kindRow: {
    minWidth: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  compactKindRow: { minWidth: 56 },
  compactTime: { letterSpacing: -0.4 },
}));
