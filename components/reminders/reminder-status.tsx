import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getTriggerMs, type Reminder } from '@/domain/reminders/reminder';
import { formatTime } from '@/domain/time/format-time';
import type { TimeDisplay } from '@/domain/time/types';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

interface ReminderStatusProps {
  reminder: Reminder;
  display: TimeDisplay;
  onCancel(): void;
}

export function ReminderStatus({ reminder, display, onCancel }: ReminderStatusProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const time = formatTime(getTriggerMs(reminder), display);
  const detail = `${time} · ${reminder.leadMinutes}\u00A0min\u00A0before`;
  useAnnouncement(`Reminder set, ${detail}`);
  return (
    <View style={[styles.card, hasLargeText && styles.stackedCard]}>
      {!hasLargeText && <Icon name="notifications" />}
      <View accessible style={styles.text}>
        <Text variant="bodyStrong" color="primary">
          Reminder set
        </Text>
        <Text variant="footnote" isTabular>
          {detail}
        </Text>
      </View>
      <Touchable label="Cancel reminder" onPress={() => onCancel()} style={styles.cancelButton}>
        <Text variant="bodyStrong" color="primary">
          Cancel
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  stackedCard: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingBottom: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  cancelButton: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: spacing.md,
  },
}));
