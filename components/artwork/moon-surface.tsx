import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';

import { artworkColors } from '@/styles/artwork-colors';
import { palette } from '@/styles/palette';

import { MOON_RADIUS } from './moon-geometry';

/** The near side's main maria, with north up. */
const MARIA = [
  { name: 'Procellarum', cx: -29, cy: -4, rx: 16, ry: 25 },
  { name: 'Imbrium', cx: -13, cy: -24, rx: 18, ry: 15 },
  { name: 'Serenitatis', cx: 12, cy: -22, rx: 12, ry: 12 },
  { name: 'Tranquillitatis', cx: 21, cy: -6, rx: 14, ry: 13 },
  { name: 'Crisium', cx: 37, cy: -16, rx: 7, ry: 8 },
  { name: 'Fecunditatis', cx: 34, cy: 9, rx: 8, ry: 12 },
  { name: 'Nectaris', cx: 22, cy: 16, rx: 7, ry: 7 },
  { name: 'Insularum', cx: -12, cy: 0, rx: 12, ry: 10 },
  { name: 'Nubium', cx: -11, cy: 19, rx: 13, ry: 11 },
  { name: 'Humorum', cx: -27, cy: 22, rx: 7, ry: 7 },
];

/** The fully lit disk with its maria. Render it inside an `Svg`. */
export function MoonSurface(): ReactElement {
  const diskGradientId = useId();
  const mariaGradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={diskGradientId}>
          <Stop offset={0} stopColor={artworkColors.moonHighlight} />
          <Stop offset={0.75} stopColor={palette.moonlight} />
          <Stop offset={1} stopColor={artworkColors.moonLimb} />
        </RadialGradient>
        <RadialGradient id={mariaGradientId}>
          <Stop offset={0} stopColor={artworkColors.moonMaria} stopOpacity={0.46} />
          <Stop offset={0.62} stopColor={artworkColors.moonMaria} stopOpacity={0.36} />
          <Stop offset={1} stopColor={artworkColors.moonMaria} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={MOON_RADIUS} fill={`url(#${diskGradientId})`} />
      {MARIA.map(({ name, ...geometry }) => (
        <Ellipse key={name} {...geometry} fill={`url(#${mariaGradientId})`} />
      ))}
    </G>
  );
}
