import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { MoonEvent, Period } from '@/domain/forecast/types';
import { formatWeekday } from '@/domain/time/format-date';
import { formatTime } from '@/domain/time/format-time';
import type { CalendarDate, IsoInstant, TimeDisplay } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { MOON_EVENT_LABELS } from './period-text';

const DESCRIPTIONS: Record<MoonEvent, string> = {
  overhead: "2 hours, centered on the moon's highest point",
  underfoot: "2 hours, centered on the moon's lowest point",
  rise: '1 hour, centered on moonrise',
  set: '1 hour, centered on moonset',
};

interface PeriodWindowProps {
  period: Period;
  /** The displayed date. An instant on another date is labelled with its weekday. */
  date: CalendarDate;
  display: TimeDisplay;
}

export function PeriodWindow({ period, date, display }: PeriodWindowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const timeVariant = useIsNarrowWindow() ? 'title' : 'headline';

  function appendWeekday(label: string, instant: IsoInstant): string {
    const instantDate = getDateInZone(instant, display.zone);
    return instantDate === date ? label : `${label} ${formatWeekday(instantDate)}`;
  }

  const centerLabel = appendWeekday(MOON_EVENT_LABELS[period.centerEvent], period.centerTime);
  return (
    <View style={[styles.card, { backgroundColor: colors[`${period.kind}PeriodContainer`] }]}>
      <View style={styles.limits}>
        <View accessible>
          <Text variant="overline" color="textMuted">
            {appendWeekday('Starts', period.start)}
          </Text>
          <Text variant={timeVariant} isTabular>
            {formatTime(period.start, display)}
          </Text>
        </View>
        <View accessible style={!hasLargeText && styles.end}>
          <Text variant="overline" color="textMuted">
            {appendWeekday('Ends', period.end)}
          </Text>
          <Text variant={timeVariant} isTabular>
            {formatTime(period.end, display)}
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor: colors[`${period.kind}Period`] }]} />
        <View style={styles.centerMarker} />
      </View>
      <View accessible>
        <Text variant="bodyStrong" align="center" isTabular>
          {`${centerLabel} at ${formatTime(period.centerTime, display)}`}
        </Text>
        <Text variant="footnote" color="textMuted" align="center">
          {DESCRIPTIONS[period.centerEvent]}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  limits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  end: { flexGrow: 1, alignItems: 'flex-end' },
  track: { alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, height: 14, borderRadius: radii.full },
  centerMarker: {
    width: 28,
    height: 28,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.moonIlluminated,
  },
}));
