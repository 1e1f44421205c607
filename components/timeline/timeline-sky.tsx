import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { DayForecast } from '@/domain/forecast/types';
import { useTheme } from '@/hooks/use-theme';
import { artworkColors } from '@/styles/artwork-colors';
import type { ColorName } from '@/styles/themes';

import { createAltitudePath } from './altitude-geometry';
import { computeSkyStops, type LightLevel } from './sky-stops';

interface TimelineSkyProps {
  forecast: DayForecast;
  showsAltitude: boolean;
}

/** Close to the size on a typical phone, so that stretching barely distorts the strokes. */
const WIDTH = 332;
const HEIGHT = 98;

const LEVEL_COLORS: Record<LightLevel, ColorName> = {
  night: 'timelineNight',
  twilight: 'timelineTwilight',
  daylight: 'timelineDaylight',
};

/** The light through the day and, optionally, the moon's altitude over the horizon. */
export function TimelineSky({ forecast, showsAltitude }: TimelineSkyProps): ReactElement {
  const { colors, isDark } = useTheme();
  const curveColor = isDark ? artworkColors.timelineCurveDark : artworkColors.timelineCurveLight;
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          {computeSkyStops(forecast).map(({ offset, level }, index) => (
            <Stop key={index} offset={offset} stopColor={colors[LEVEL_COLORS[level]]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      {showsAltitude && (
        <>
          <Line
            x1={0}
            y1={HEIGHT / 2}
            x2={WIDTH}
            y2={HEIGHT / 2}
            stroke={curveColor}
            strokeDasharray={[2, 4]}
          />
          <Path
            d={createAltitudePath(forecast.moonAltitudes, WIDTH, HEIGHT)}
            fill="none"
            stroke={curveColor}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}
