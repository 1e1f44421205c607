import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getTriggerMs, type LeadMinutes } from '@/domain/reminders/reminder';
import { formatTime } from '@/domain/time/format-time';
import type { Interval, TimeDisplay } from '@/domain/time/types';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

interface LeadTimePickerProps {
  period: Interval;
  display: TimeDisplay;
  options: LeadMinutes[];
  selectedOption: LeadMinutes | undefined;
  isDisabled: boolean;
  onSelect(leadMinutes: LeadMinutes): void;
  onDismiss(): void;
}

export function LeadTimePicker({
  period,
  display,
  options,
  selectedOption,
  isDisabled,
  onSelect,
  onDismiss,
}: LeadTimePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          How long before?
        </Text>
        <Button label="Not now" variant="text" isCompact onPress={onDismiss} />
      </View>
      <View style={[styles.options, isDisabled && styles.disabled]}>
        {options.map((leadMinutes) => {
          const time = formatTime(getTriggerMs({ period, leadMinutes }), display);
          const isSelected = leadMinutes === selectedOption;
          const color = isSelected ? 'onPrimary' : 'primary';
          return (
            <Touchable
              key={leadMinutes}
              label={`${leadMinutes} minutes before, at ${time}${isSelected ? ', set' : ''}`}
              disabled={isDisabled}
              onPress={() => onSelect(leadMinutes)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="heading" color={color}>{`${leadMinutes} min`}</Text>
              <Text variant="footnote" color={color} isTabular>
                {time}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
