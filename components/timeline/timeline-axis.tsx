import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { DayForecast } from '@/domain/forecast/types';
import type { TimeDisplay } from '@/domain/time/types';

import { computeAxisTicks } from './axis-ticks';
import { formatPercentage } from './day-position';

interface TimelineAxisProps {
  forecast: DayForecast;
  display: TimeDisplay;
}

/** The width of the box in which an inner label is centered, as a fraction of the axis. */
const LABEL_BOX_WIDTH = 0.4;

/** Hidden from screen readers, because each band's label has its own times. */
export function TimelineAxis({ forecast, display }: TimelineAxisProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const ticks = computeAxisTicks(forecast, display, width / fontScale);
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ position, label }, index) => {
        const isInner = index > 0 && index < ticks.length - 1;
        const left = formatPercentage(position - LABEL_BOX_WIDTH / 2);
        return (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            style={isInner && [styles.innerLabel, { left }]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    position: 'absolute',
    width: formatPercentage(LABEL_BOX_WIDTH),
    textAlign: 'center',
  },
});
