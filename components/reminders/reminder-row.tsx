import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERIOD_KIND_LABELS } from '@/components/forecast/period-text';
import { formatPlaceName } from '@/components/places/place-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getTriggerMs, type Reminder } from '@/domain/reminders/reminder';
import { formatShortDate } from '@/domain/time/format-date';
import { formatTime, formatTimeRange } from '@/domain/time/format-time';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { CalendarDate } from '@/domain/time/types';
import { getDateInZone } from '@/domain/time/zone';
import { useTheme } from '@/hooks/use-theme';
import { useTimeDisplay } from '@/hooks/use-time-display';
import { radii, spacing } from '@/styles/tokens';

interface ReminderRowProps {
  reminder: Reminder;
  onOpen(date: CalendarDate): void;
  onCancel(): void;
}

export function ReminderRow({ reminder, onOpen, onCancel }: ReminderRowProps): ReactElement {
  const { colors } = useTheme();
  const { place, period, spotName } = reminder;
  const display = useTimeDisplay(place.timeZone);
  const date = getDateInZone(period.start, display.zone);
  const heading = `${formatShortDate(date)} · ${PERIOD_KIND_LABELS[period.kind]}`;
  const timeRange = formatTimeRange(period, display);
  // Coordinates, since the user may have left what was the current location.
  const placeName = spotName ?? formatPlaceName({ ...place, type: 'manual', spot: null });
  const triggerTime = formatTime(getTriggerMs(reminder), display);
  const trigger = `${triggerTime}, ${formatZoneCity(display.zone)} time`;
  const summary = `${heading}, ${timeRange}, ${placeName}`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${summary}, reminder at ${trigger}`}
        onPress={() => onOpen(date)}
        style={styles.content}
      >
        <View style={[styles.stripe, { backgroundColor: colors[`${period.kind}Period`] }]} />
        <View style={styles.text}>
          <Text variant="overline" color="textMuted">
            {heading}
          </Text>
          <Text variant="heading" isTabular>
            {timeRange}
          </Text>
          <Text variant="bodySmall">{placeName}</Text>
          <View style={styles.trigger}>
            <Icon name="notifications" size={14} />
            <Text variant="footnote" color="primary" isTabular style={styles.text}>
              {trigger}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={`Cancel reminder for ${summary}`}
        variant="tonal"
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md },
  stripe: { width: 6, borderRadius: radii.full },
  text: { flex: 1 },
  trigger: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
