import type { ReactElement } from 'react';

import { ForecastMoon } from '@/components/forecast/forecast-moon';
import { PERIOD_KIND_LABELS } from '@/components/forecast/period-text';
import { RatingStars } from '@/components/forecast/rating-stars';
import { formatStarCount } from '@/components/forecast/rating-text';
import { ListRow } from '@/components/ui/list-row';
import type { DayForecast } from '@/domain/forecast/types';
import { findTopPeriod } from '@/domain/periods/select-periods';
import { formatShortDate } from '@/domain/time/format-date';
import { formatTimeRange } from '@/domain/time/format-time';
import type { CalendarDate } from '@/domain/time/types';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useSetting } from '@/hooks/use-settings';

interface RankedDayRowProps {
  forecast: DayForecast;
  onPress(date: CalendarDate): void;
}

export function RankedDayRow({ forecast, onPress }: RankedDayRowProps): ReactElement {
  const clock = useSetting('clock');
  const isNarrow = useIsNarrowWindow();
  const { date, zone, rating } = forecast;
  const period = findTopPeriod(forecast);
  const title = formatShortDate(date);
  const subtitle =
    period && `${PERIOD_KIND_LABELS[period.kind]} ${formatTimeRange(period, { zone, clock })}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={[title, formatStarCount(rating), subtitle].filter(Boolean).join(', ')}
      leading={!isNarrow && <ForecastMoon forecast={forecast} size={30} />}
      trailing={<RatingStars rating={rating} />}
      onPress={() => onPress(date)}
    />
  );
}
