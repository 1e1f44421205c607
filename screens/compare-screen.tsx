import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComparisonTable } from '@/components/compare/comparison-table';
import { DifferenceSummary } from '@/components/compare/difference-summary';
import { SlotCard } from '@/components/compare/slot-card';
import { SlotTimeline } from '@/components/compare/slot-timeline';
import { SKIPPED_DATE_MESSAGE } from '@/components/day/skipped-date-text';
import { UnknownZoneNotice } from '@/components/forecast/unknown-zone-notice';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { compareForecasts } from '@/domain/compare/compare-forecasts';
import { formatZoneCity } from '@/domain/time/format-zone';
import { useCompareSlot } from '@/hooks/use-compare-slot';
import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';
import { spacing } from '@/styles/tokens';

export function CompareScreen(): ReactElement {
  const { system } = useServices();
  const { compare } = useStores();
  const slotA = useCompareSlot('A');
  const slotB = useCompareSlot('B');
  const slots = [slotA, slotB];
  const hasSharedZone = slotA.display.zone === slotB.display.zone;

  function swapColumns(): void {
    system.playSelectionHaptic();
    compare.getState().swapSelections();
  }

  return (
    <Screen
      title="Compare"
      headerControls={
        <IconButton
          icon="swap-horizontal"
          label="Swap A and B"
          variant="header"
          onPress={swapColumns}
        />
      }
    >
      <ScrollContent>
        <View style={styles.columns}>
          {slots.map((slot) => (
            <SlotCard key={slot.column} slot={slot} shouldShowZone={!hasSharedZone} />
          ))}
        </View>
        <UnknownZoneNotice unknownZone={slotA.display.unknownZone ?? slotB.display.unknownZone} />
        {slotA.forecast && slotB.forecast ? (
          <DifferenceSummary comparison={compareForecasts(slotA.forecast, slotB.forecast)} />
        ) : (
          <Notice title="Nothing to compare on that date" message={SKIPPED_DATE_MESSAGE} />
        )}
        <Card style={styles.timelines}>
          {slots.map((slot) => (
            // The date in the key closes an open period sheet when its date becomes locked.
            <SlotTimeline key={slot.column + slot.date} slot={slot} />
          ))}
        </Card>
        <ComparisonTable
          slots={slots}
          caption={hasSharedZone ? `${formatZoneCity(slotA.display.zone)} time` : 'Local times'}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  timelines: { gap: spacing.md },
});
