import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayForecast } from '@/domain/forecast/types';
import type { IsoInstant } from '@/domain/time/types';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii } from '@/styles/tokens';

import { getCurvePosition } from './altitude-geometry';
import { formatPercentage, getDayPosition, isInsideDay } from './day-position';

interface MoonEventMarkerProps {
  forecast: DayForecast;
  time: IsoInstant;
}

const MARKER_SIZE = 8;

/** A dot on the altitude curve, or nothing when `time` is on an adjacent day. */
export function MoonEventMarker({ forecast, time }: MoonEventMarkerProps): ReactElement | null {
  const styles = useStyles();
  const position = getDayPosition(time, forecast.day);
  if (!isInsideDay(position)) return null;

  const left = formatPercentage(position);
  const top = formatPercentage(getCurvePosition(forecast.moonAltitudes, position));
  return <View style={[styles.marker, { left, top }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.moonShadow,
    backgroundColor: colors.moonIlluminated,
  },
}));
