import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { palette } from '@/styles/palette';

import { MOON_RADIUS } from './moon-geometry';

interface MoonGlowProps {
  /** The outer radius; greater than `MOON_RADIUS`. */
  radius: number;
  /** The opacity at the moon's limb. */
  opacity: number;
}

/** Fractions of the distance from the limb to the outer radius. */
const FALLOFF_POSITIONS = [0, 0.15, 0.3, 0.5, 0.75, 1];
const FALLOFF_EXPONENT = 2.2;

/** The halo behind the moon. Render it inside an `Svg`. */
export function MoonGlow({ radius, opacity }: MoonGlowProps): ReactElement {
  const gradientId = useId();
  const limbOffset = MOON_RADIUS / radius;
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF_POSITIONS.map((position) => (
            <Stop
              key={position}
              offset={limbOffset + position * (1 - limbOffset)}
              stopColor={palette.moonlight}
              stopOpacity={opacity * (1 - position) ** FALLOFF_EXPONENT}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </G>
  );
}
