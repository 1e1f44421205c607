import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { radii } from '@/styles/tokens';

interface ProgressTrackProps {
  percent: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws only the bar. The parent sets the `progressbar` role, label and values. */
export function ProgressTrack({ percent, style }: ProgressTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.segmentedTrack,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
