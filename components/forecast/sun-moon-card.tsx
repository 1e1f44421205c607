import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { DayForecast } from '@/domain/forecast/types';
import type { ShootingHours } from '@/domain/spots/shooting-hours';
import { formatTime } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { spacing } from '@/styles/tokens';

import { formatCivilLight } from './light-text';
import { formatShootingHours } from './shooting-hours-text';

const EVENT_COLUMNS = [
  { name: 'sunrise', eventsKey: 'sunrises', label: 'Sunrise', color: 'ratingStar' },
  { name: 'sunset', eventsKey: 'sunsets', label: 'Sunset', color: 'ratingStar' },
  { name: 'moonrise', eventsKey: 'moonrises', label: 'Moonrise', color: 'primary' },
  { name: 'moonset', eventsKey: 'moonsets', label: 'Moonset', color: 'primary' },
] as const;

interface SunMoonCardProps {
  forecast: DayForecast;
  display: TimeDisplay;
  shootingHours: ShootingHours | null;
}

export function SunMoonCard({ forecast, display, shootingHours }: SunMoonCardProps): ReactElement {
  const isPolar = forecast.sunrise === null && forecast.sunset === null;
  const hasDaylight = forecast.daylightIntervals.length > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {EVENT_COLUMNS.map((column) => (
          <EventColumn
            key={column.name}
            column={column}
            times={forecast.events[column.eventsKey].map((time) => formatTime(time, display))}
          />
        ))}
      </View>
      <Divider />
      {isPolar && <ValueRow label="Sun" value={hasDaylight ? 'Up all day' : 'Down all day'} />}
      <ValueRow label="First and last light" value={formatCivilLight(forecast, display)} />
      {shootingHours && (
        <ValueRow
          label="My shooting hours"
          value={formatShootingHours(shootingHours, forecast, display)}
        />
      )}
    </Card>
  );
}

interface EventColumnProps {
  column: (typeof EVENT_COLUMNS)[number];
  times: string[];
}

function EventColumn({ column: { name, label, color }, times }: EventColumnProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const columnStyle = [styles.column, hasLargeText && styles.halfWidthColumn];
  if (times.length === 0) {
    return (
      <View style={columnStyle}>
        <Icon name={name} size={22} color="outline" />
        <Text variant="caption" color="textMuted" align="center">
          {isNarrow ? `No\n${name}\ntoday` : `No ${name}\ntoday`}
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${times.join(' and ')}`}
      style={columnStyle}
    >
      <Icon name={name} size={22} color={color} />
      <Text variant="labelStrong" align="center" isTabular>
        {times.join('\n')}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  column: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2 },
  halfWidthColumn: { minWidth: '50%' },
});
