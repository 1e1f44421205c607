import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DatePickerSheet } from '@/components/calendar/date-picker-sheet';
import { PlacePickerSheet } from '@/components/places/place-picker-sheet';
import { formatPlaceName } from '@/components/places/place-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatShortDate } from '@/domain/time/format-date';
import { formatZoneCity } from '@/domain/time/format-zone';
import type { CalendarDate } from '@/domain/time/types';
import type { CompareSlot } from '@/hooks/use-compare-slot';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { COLUMN_BADGE_SIZE, ColumnBadge } from './column-badge';

/** In dp at the default text size. Larger text wraps the second card below the first. */
const MIN_CARD_WIDTH = 132;

interface SlotCardProps {
  slot: CompareSlot;
  shouldShowZone: boolean;
}

/** The place and date of one column, with their pickers. */
export function SlotCard({ slot, shouldShowZone }: SlotCardProps): ReactElement {
  const { column, place, date } = slot;
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const [openPicker, setOpenPicker] = useState<'place' | 'date' | null>(null);
  const placeName = formatPlaceName(place);
  const dateDetail = formatDateDetail(slot, shouldShowZone);

  function selectDate(nextDate: CalendarDate): void {
    setOpenPicker(null);
    slot.selectDate(nextDate);
  }

  return (
    <Card style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Touchable
        label={`Place ${column}, ${placeName}`}
        onPress={() => setOpenPicker('place')}
        style={[styles.row, styles.placeRow]}
      >
        <ColumnBadge column={column} />
        <Text
          variant={isNarrow ? 'footnoteStrong' : 'labelStrong'}
          numberOfLines={isNarrow ? 3 : 2}
          style={styles.text}
        >
          {placeName}
        </Text>
        <Icon name="chevron-down" size={14} color="text" />
      </Touchable>
      <Divider />
      <Touchable
        label={[`Date ${column}`, formatShortDate(date), dateDetail].filter(Boolean).join(', ')}
        onPress={() => setOpenPicker('date')}
        style={styles.row}
      >
        {!isNarrow && (
          <View style={styles.icon}>
            <Icon name="calendar-outline" />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="label">{formatShortDate(date)}</Text>
          {dateDetail !== '' && (
            <Text variant="caption" color="textMuted">
              {dateDetail}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={14} color="text" />
      </Touchable>
      <PlacePickerSheet
        isOpen={openPicker === 'place'}
        target={column}
        selectedPlace={place}
        onClose={() => setOpenPicker(null)}
      />
      <DatePickerSheet
        isOpen={openPicker === 'date'}
        title={`Choose a date for ${column}`}
        place={place}
        selectedDate={date}
        onSelect={selectDate}
        onClose={() => setOpenPicker(null)}
      />
    </Card>
  );
}

/** Returns the year unless it is the current year, followed by the zone if `shouldShowZone`. */
function formatDateDetail({ date, today, display }: CompareSlot, shouldShowZone: boolean): string {
  const year = date.slice(0, 'YYYY'.length);
  const parts = today.startsWith(year) ? [] : [year];
  if (shouldShowZone) parts.push(`${formatZoneCity(display.zone)}\u00A0time`);
  return parts.join(' · ');
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 0, paddingHorizontal: spacing.sm + 2 },
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.xs,
  },
  placeRow: { flexGrow: 1 },
  icon: { width: COLUMN_BADGE_SIZE, alignItems: 'center' },
  text: { flex: 1 },
});
