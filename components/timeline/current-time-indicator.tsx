import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Interval } from '@/domain/time/types';
import { useNow } from '@/hooks/use-system';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { formatPercentage, getDayPosition, isInsideDay } from './day-position';

interface CurrentTimeIndicatorProps {
  day: Interval;
}

const POINTER_WIDTH = 10;
const POINTER_HEIGHT = 7;
const POINTER_PATH = `M0 0H${POINTER_WIDTH}L${POINTER_WIDTH / 2} ${POINTER_HEIGHT}Z`;

/** Reads the clock itself, so that the rest of the timeline does not render each minute. */
export function CurrentTimeIndicator({ day }: CurrentTimeIndicatorProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const position = getDayPosition(useNow(), day);
  if (!isInsideDay(position)) return null;

  return (
    <View
      testID="current-time-indicator"
      style={[styles.indicator, { left: formatPercentage(position) }]}
    >
      <View style={styles.line} />
      <Svg aria-hidden width={POINTER_WIDTH} height={POINTER_HEIGHT}>
        <Path d={POINTER_PATH} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    top: -POINTER_HEIGHT,
    bottom: -3,
    width: POINTER_WIDTH,
    marginLeft: -POINTER_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // The border keeps the line visible where the sky has the same color.
  line: {
    position: 'absolute',
    top: POINTER_HEIGHT / 2,
    bottom: 0,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
