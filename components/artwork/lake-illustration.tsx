import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { artworkColors } from '@/styles/artwork-colors';
import { palette } from '@/styles/palette';

import {
  CENTER_X,
  createStarsPath,
  DISTANT_TREES_PATH,
  FOREGROUND_BANKS_PATH,
  FOREGROUND_TREES_PATH,
  HILLS_PATH,
  HORIZON_Y,
  MOON_Y,
  REFLECTION_PATH,
  RIPPLES_PATH,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  SHORE_TREES_PATH,
} from './lake-geometry';
import { MoonGlow } from './moon-glow';
import { MoonSurface } from './moon-surface';

interface LakeIllustrationProps {
  /** Without a size here, the illustration fills its parent. */
  style?: StyleProp<ViewStyle>;
}

const FAINT_STARS_PATH = createStarsPath(110, 0.8, 70);
const BRIGHT_STARS_PATH = createStarsPath(30, 1.3, 83);

/** The moon over a lake between pines. */
export function LakeIllustration({ style }: LakeIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Sky />
        <Path d={HILLS_PATH} fill={artworkColors.hills} fillOpacity={0.6} />
        <Path d={DISTANT_TREES_PATH} fill={artworkColors.distantTrees} />
        <Path d={SHORE_TREES_PATH} fill={artworkColors.shoreTrees} />
        <Water />
        <Path d={FOREGROUND_TREES_PATH} fill={artworkColors.foregroundTrees} />
        <Path d={FOREGROUND_BANKS_PATH} fill={artworkColors.foregroundTrees} />
      </Svg>
    </View>
  );
}

function Sky(): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={artworkColors.skyZenith} />
          <Stop offset={0.36} stopColor={artworkColors.skyUpper} />
          <Stop offset={0.6} stopColor={artworkColors.skyMiddle} />
          <Stop offset={0.82} stopColor={artworkColors.skyLower} />
          <Stop offset={0.94} stopColor={artworkColors.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={HORIZON_Y + 1} fill={`url(#${gradientId})`} />
      <Path d={FAINT_STARS_PATH} fill={artworkColors.star} fillOpacity={0.45} />
      <Path d={BRIGHT_STARS_PATH} fill={artworkColors.star} fillOpacity={0.85} />
      <G transform={`translate(${CENTER_X} ${MOON_Y})`}>
        <MoonGlow radius={140} opacity={0.4} />
        <MoonSurface />
      </G>
    </G>
  );
}

function Water(): ReactElement {
  const waterGradientId = useId();
  const reflectionGradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={waterGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={artworkColors.waterHorizon} />
          <Stop offset={0.38} stopColor={artworkColors.waterMiddle} />
          <Stop offset={1} stopColor={artworkColors.waterForeground} />
        </LinearGradient>
        <LinearGradient id={reflectionGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.moonlight} />
          <Stop offset={0.45} stopColor={palette.moonlight} stopOpacity={0.8} />
          <Stop offset={1} stopColor={palette.moonlight} stopOpacity={0.2} />
        </LinearGradient>
      </Defs>
      <Rect
        y={HORIZON_Y}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT - HORIZON_Y}
        fill={`url(#${waterGradientId})`}
      />
      <Path
        d={SHORE_TREES_PATH}
        transform={`translate(0 ${HORIZON_Y}) scale(1 -0.75) translate(0 ${-HORIZON_Y})`}
        fill={artworkColors.shoreTrees}
        fillOpacity={0.7}
      />
      <Path d={RIPPLES_PATH} fill={artworkColors.ripple} fillOpacity={0.18} />
      <Path d={REFLECTION_PATH} fill={`url(#${reflectionGradientId})`} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', height: '100%', overflow: 'hidden', pointerEvents: 'none' },
});
