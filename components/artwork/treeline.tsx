import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { artworkColors } from '@/styles/artwork-colors';

import { createPineRowPath } from './pine-geometry';

interface TreelineProps {
  style?: StyleProp<ViewStyle>;
}

const WIDTH = 720;
const HEIGHT = 48;
/** The trunks start below the bottom edge, so that no gap shows between the lowest branches. */
const ROW = { startX: 0, endX: WIDTH, baseY: HEIGHT + 6 };

const BACK_ROW_PATH = createPineRowPath({ ...ROW, spacing: 12, getMaxHeight: () => 53, seed: 3 });
const FRONT_ROW_PATH = createPineRowPath({ ...ROW, spacing: 11, getMaxHeight: () => 38, seed: 8 });

/** A translucent silhouette of pines, 48 dp high, that darkens the background behind it. */
export function Treeline({ style }: TreelineProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Path d={BACK_ROW_PATH} fill={artworkColors.headerTrees} fillOpacity={0.2} />
        <Path d={FRONT_ROW_PATH} fill={artworkColors.headerTrees} fillOpacity={0.26} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, pointerEvents: 'none' },
});
