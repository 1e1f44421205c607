import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { PeriodSelection } from '@/components/forecast/period-detail-sheet';
import { SharePeriodButton } from '@/components/share/share-period-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { listAvailableLeadMinutes, type LeadMinutes } from '@/domain/reminders/reminder';
import { toEpochMs } from '@/domain/time/instant';
import { usePeriodReminder } from '@/hooks/use-period-reminder';
import { useSetting } from '@/hooks/use-settings';
import { useNow } from '@/hooks/use-system';
import { spacing } from '@/styles/tokens';

import { LeadTimePicker } from './lead-time-picker';
import { PeriodReminderNotice } from './period-reminder-notice';
import { ReminderStatus } from './reminder-status';

interface PeriodActionsProps {
  selection: PeriodSelection;
  /** The scroll view whose content ends with these actions. */
  scrollRef: RefObject<ScrollView | null>;
}

/** The reminder controls and the Share button of the period detail sheet. */
export function PeriodActions({ selection, scrollRef }: PeriodActionsProps): ReactElement {
  const { place, forecast, period } = selection;
  const display = { zone: forecast.zone, clock: useSetting('clock') };
  const now = useNow();
  const state = usePeriodReminder(place, period, display);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { reminder } = state;
  const leadOptions = listAvailableLeadMinutes(period, now);
  const canRemind = leadOptions.length > 0;
  const hasStarted = toEpochMs(period.start) <= now;

  useEffect(() => {
    if (!isPickerOpen) return;
    // In large text the lead times overflow the sheet. The content size updates by the next frame.
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [isPickerOpen, scrollRef]);

  async function selectLeadTime(leadMinutes: LeadMinutes): Promise<void> {
    if (await state.setReminder(leadMinutes)) setIsPickerOpen(false);
  }

  function dismissPicker(): void {
    state.clearFailure();
    setIsPickerOpen(false);
  }

  function renderControls(): ReactElement {
    if (isPickerOpen && canRemind) {
      return (
        <LeadTimePicker
          period={period}
          display={display}
          options={leadOptions}
          selectedOption={reminder?.leadMinutes}
          isDisabled={state.isScheduling}
          onSelect={selectLeadTime}
          onDismiss={dismissPicker}
        />
      );
    }
    return (
      <>
        {reminder && (
          <ReminderStatus
            reminder={reminder}
            display={display}
            onCancel={() => state.cancelReminder(reminder)}
          />
        )}
        {!canRemind && !hasStarted && (
          <Text variant="bodySmall" color="textMuted" align="center">
            This period starts too soon for a reminder.
          </Text>
        )}
        <View style={styles.buttons}>
          {canRemind && (
            <Button
              label={reminder ? 'Change' : 'Remind me'}
              icon="notifications-outline"
              onPress={() => setIsPickerOpen(true)}
              style={styles.button}
            />
          )}
          <SharePeriodButton selection={selection} style={styles.button} />
        </View>
      </>
    );
  }

  return (
    <>
      <PeriodReminderNotice state={state} />
      {renderControls()}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The minimum gives both buttons one width; a label that needs more wraps the row.
  button: { flexGrow: 1, minWidth: '48%' },
});
