import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Timeline } from '@/components/timeline/timeline';
import { Card } from '@/components/ui/card';
import type { DayForecast, Period } from '@/domain/forecast/types';
import { findTopPeriod } from '@/domain/periods/select-periods';
import { formatTimeRange } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { useCurrentOrNextPeriod } from '@/hooks/use-current-or-next-period';
import { useToday } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

import { PeriodButtons } from './period-buttons';
import { PeriodCountdown } from './period-countdown';
import { PeriodHeadline } from './period-headline';

interface PeriodsCardProps {
  forecast: DayForecast;
  display: TimeDisplay;
  onPeriodPress(period: Period): void;
}

export function PeriodsCard({ forecast, display, onPeriodPress }: PeriodsCardProps): ReactElement {
  const isToday = useToday(forecast.zone) === forecast.date;
  const currentOrNextPeriod = useCurrentOrNextPeriod(forecast.periods);
  const topPeriod = findTopPeriod(forecast);
  return (
    <Card style={styles.card}>
      {isToday && <PeriodCountdown forecast={forecast} display={display} />}
      {!isToday && topPeriod && (
        <PeriodHeadline
          kind={topPeriod.kind}
          title="Best window"
          detail={formatTimeRange(topPeriod, display)}
        />
      )}
      <Timeline
        forecast={forecast}
        display={display}
        showsCurrentTime={isToday}
        onPeriodPress={onPeriodPress}
      />
      <PeriodButtons
        forecast={forecast}
        display={display}
        highlightedPeriod={isToday ? currentOrNextPeriod : topPeriod}
        onPeriodPress={onPeriodPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
