import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { formatPlaceName } from '@/components/places/place-text';
import { PeriodActions } from '@/components/reminders/period-actions';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { DetailCard } from '@/components/ui/detail-card';
import type { DayForecast, Period } from '@/domain/forecast/types';
import type { ResolvedPlace } from '@/domain/location/resolve-place';
import { formatUtcOffset, formatZoneCity } from '@/domain/time/format-zone';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { ModalState } from '@/hooks/use-modal';
import { useSetting } from '@/hooks/use-settings';
import { spacing } from '@/styles/tokens';

import { ClockChangeNotice } from './clock-change-notice';
import { formatPeriodLight } from './light-text';
import { PERIOD_KIND_LABELS } from './period-text';
import { PeriodWindow } from './period-window';

/** A snapshot, so that an open sheet stays consistent when the date changes behind it. */
export interface PeriodSelection {
  place: ResolvedPlace;
  forecast: DayForecast;
  period: Period;
}

export function PeriodDetailSheet({
  sheet,
}: {
  sheet: ModalState<PeriodSelection>;
}): ReactElement | null {
  const clock = useSetting('clock');
  const formatDate = useDateFormatter();
  const scrollRef = useRef<ScrollView>(null);
  if (!sheet.value) return null;
  const { place, forecast, period } = sheet.value;
  const { date, zone } = forecast;
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      title={`${PERIOD_KIND_LABELS[period.kind]} period`}
      subtitle={`${formatDate(date)} · ${formatPlaceName(place)}`}
      onClose={sheet.close}
      scrollRef={scrollRef}
    >
      <PeriodWindow period={period} date={date} display={{ zone, clock }} />
      <ClockChangeNotice period={period} zone={zone} />
      <View style={styles.row}>
        <DetailCard
          icon={period.inDaylight ? 'sunny' : 'moon'}
          label="Light"
          value={formatPeriodLight(forecast, period)}
        />
        <DetailCard
          icon="time-outline"
          label="Time zone"
          value={`${formatZoneCity(zone)}, ${formatUtcOffset(period.centerTime, zone)}`}
        />
      </View>
      <PeriodActions key={period.centerTime} selection={sheet.value} scrollRef={scrollRef} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
