import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatPeriodLabel } from '@/components/forecast/period-text';
import type { DayForecast, Period } from '@/domain/forecast/types';
import type { TimeDisplay } from '@/domain/time/types';
import { recordPressedControl } from '@/hooks/use-modal-focus';
import { artworkColors } from '@/styles/artwork-colors';
import { radii, spacing } from '@/styles/tokens';

import { computeBandLayouts } from './band-layout';
import { CurrentTimeIndicator } from './current-time-indicator';
import { formatPercentage } from './day-position';
import { MoonEventMarker } from './moon-event-marker';
import { TimelineAxis } from './timeline-axis';
import { TimelineBand, type BandEmphasis } from './timeline-band';
import { TimelineSky } from './timeline-sky';

export interface TimelineProps {
  forecast: DayForecast;
  display: TimeDisplay;
  onPeriodPress: (period: Period) => void;
  showsCurrentTime?: boolean;
  /** The compact variant is shorter and omits the moon's altitude. */
  variant?: 'full' | 'compact';
  /** When given, the periods that it accepts are outlined and the others are dimmed. */
  isHighlighted?: (period: Period) => boolean;
}

const SKY_HEIGHTS = { full: 98, compact: 58 };

/** Bands hold no state, and index keys let another day reuse their views. */
export function Timeline({
  forecast,
  display,
  onPeriodPress,
  showsCurrentTime = false,
  variant = 'full',
  isHighlighted,
}: TimelineProps): ReactElement {
  const showsAltitude = variant === 'full';
  const layouts = computeBandLayouts(forecast.periods, forecast.day);
  // Near the poles a minor can lie inside a major, so the minors are drawn last.
  const layoutsInDrawOrder = [
    ...layouts.filter(({ period }) => period.kind === 'major'),
    ...layouts.filter(({ period }) => period.kind === 'minor'),
  ];

  function getEmphasis(period: Period): BandEmphasis {
    if (!isHighlighted) return 'normal';
    return isHighlighted(period) ? 'highlighted' : 'dimmed';
  }

  return (
    <View testID="timeline" style={styles.timeline}>
      <View style={{ height: SKY_HEIGHTS[variant] }}>
        <View style={styles.sky}>
          <TimelineSky forecast={forecast} showsAltitude={showsAltitude} />
          {layoutsInDrawOrder.map(({ period, band }, index) => (
            <TimelineBand
              key={index}
              kind={period.kind}
              span={band}
              emphasis={getEmphasis(period)}
            />
          ))}
          {showsAltitude &&
            forecast.periods.map((period, index) => (
              <MoonEventMarker key={index} forecast={forecast} time={period.centerTime} />
            ))}
        </View>
        {layouts.map(({ period, target }, index) => (
          <Pressable
            key={index}
            testID="timeline-band"
            role="button"
            aria-label={formatPeriodLabel(period, display)}
            onPress={(event) => {
              recordPressedControl(event);
              onPeriodPress(period);
            }}
            style={({ pressed }) => [
              styles.target,
              pressed && styles.pressedTarget,
              {
                left: formatPercentage(target.start),
                width: formatPercentage(target.end - target.start),
              },
            ]}
          />
        ))}
        {showsCurrentTime && <CurrentTimeIndicator day={forecast.day} />}
      </View>
      <TimelineAxis forecast={forecast} display={display} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs },
  sky: { flex: 1, borderRadius: radii.tile, overflow: 'hidden' },
  target: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.tile },
  pressedTarget: { backgroundColor: artworkColors.timelinePressed },
});
