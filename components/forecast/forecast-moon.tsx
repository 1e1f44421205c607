import type { ReactElement } from 'react';

import { Moon } from '@/components/artwork/moon';
import type { DayForecast } from '@/domain/forecast/types';

interface ForecastMoonProps {
  forecast: DayForecast;
  size: number;
  hasGlow?: boolean;
}

/** The moon as it appears on the forecast's date and hemisphere. */
export function ForecastMoon({ forecast, size, hasGlow = false }: ForecastMoonProps): ReactElement {
  return (
    <Moon
      phaseAngle={forecast.phaseAngle}
      isMirrored={forecast.lat < 0}
      size={size}
      hasGlow={hasGlow}
    />
  );
}
