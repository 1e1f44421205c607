import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { artworkColors } from '@/styles/artwork-colors';

import {
  createIlluminatedPath,
  createShadowPath,
  getIlluminatedFraction,
  MOON_RADIUS,
} from './moon-geometry';
import { MoonGlow } from './moon-glow';
import { MoonSurface } from './moon-surface';

interface MoonProps {
  /** Degrees: 0 new, 90 first quarter, 180 full, 270 last quarter. */
  phaseAngle: number;
  /** The diameter in dp. The glow extends past it without affecting layout. */
  size: number;
  /** True for an observer south of the equator. */
  isMirrored?: boolean;
  hasGlow?: boolean;
}

type MoonDiskProps = Pick<MoonProps, 'phaseAngle' | 'size'>;

const MAX_FLAT_SIZE = 32;
const GLOW_RADIUS = 92;
const MIN_GLOW_OPACITY = 0.08;
const MAX_GLOW_OPACITY = 0.36;
/** Below 1, so that the maria show faintly on the unlit side, as in earthshine. */
const SHADOW_OPACITY = 0.97;

export function Moon({
  phaseAngle,
  size,
  isMirrored = false,
  hasGlow = false,
}: MoonProps): ReactElement {
  const canvasRadius = hasGlow ? GLOW_RADIUS : MOON_RADIUS;
  const canvasSize = (size * canvasRadius) / MOON_RADIUS;
  const glowOpacity =
    MIN_GLOW_OPACITY + (MAX_GLOW_OPACITY - MIN_GLOW_OPACITY) * getIlluminatedFraction(phaseAngle);
  const Disk = size > MAX_FLAT_SIZE ? DetailedDisk : FlatDisk;

  return (
    <View
      aria-hidden
      style={[styles.frame, isMirrored && styles.mirrored, { width: size, height: size }]}
    >
      <Svg
        width={canvasSize}
        height={canvasSize}
        viewBox={`${-canvasRadius} ${-canvasRadius} ${2 * canvasRadius} ${2 * canvasRadius}`}
        style={styles.canvas}
      >
        {hasGlow && <MoonGlow radius={GLOW_RADIUS} opacity={glowOpacity} />}
        <Disk phaseAngle={phaseAngle} size={size} />
      </Svg>
    </View>
  );
}

/** Two shapes only, because a month grid draws 42 of these. */
function FlatDisk({ phaseAngle, size }: MoonDiskProps): ReactElement {
  const { colors } = useTheme();
  const rimWidth = getRimWidth(size);
  return (
    <>
      <Circle
        r={MOON_RADIUS - rimWidth / 2}
        fill={colors.moonShadow}
        stroke={artworkColors.moonRim}
        strokeWidth={rimWidth}
      />
      <Path
        d={createIlluminatedPath(phaseAngle, MOON_RADIUS - rimWidth)}
        fill={colors.moonIlluminated}
      />
    </>
  );
}

function DetailedDisk({ phaseAngle, size }: MoonDiskProps): ReactElement {
  const { colors } = useTheme();
  const rimWidth = getRimWidth(size);
  return (
    <>
      <Circle r={MOON_RADIUS} fill={artworkColors.moonRim} />
      <G transform={`scale(${1 - rimWidth / MOON_RADIUS})`}>
        <MoonSurface />
        <Path
          d={createShadowPath(phaseAngle, MOON_RADIUS)}
          fill={colors.moonShadow}
          fillOpacity={SHADOW_OPACITY}
        />
      </G>
    </>
  );
}

/** One dp, in the coordinate system of a moon that is `size` dp wide. */
function getRimWidth(size: number): number {
  return (2 * MOON_RADIUS) / size;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  canvas: { position: 'absolute' },
});
