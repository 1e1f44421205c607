import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DateRange } from '@/domain/calendar/date-range';
import { getMonthStart, intersectsMonth, type MonthIndex } from '@/domain/calendar/month';
import { formatLongMonth, formatShortMonthWithYear } from '@/domain/time/format-date';
import { formatZoneCity } from '@/domain/time/format-zone';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { MonthJumpSheet } from './month-jump-sheet';

interface MonthHeaderProps {
  month: MonthIndex;
  zone: string;
  selectableRange: DateRange;
  onMonthChange(month: MonthIndex): void;
}

/** The arrows, and the title that opens the jump to any month. */
export function MonthHeader({
  month,
  zone,
  selectableRange,
  onMonthChange,
}: MonthHeaderProps): ReactElement {
  const [isJumpOpen, setIsJumpOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const monthStart = getMonthStart(month);
  const title = formatLongMonth(monthStart);
  const zoneLabel = `${formatZoneCity(zone)} time`;

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        variant="outlined"
        isDisabled={!intersectsMonth(selectableRange, month - 1)}
        onPress={() => onMonthChange(month - 1)}
      />
      <Touchable
        label={`${title}, ${zoneLabel}, change month`}
        onPress={() => setIsJumpOpen(true)}
        style={styles.titleButton}
      >
        <View style={styles.titleRow}>
          <Text
            variant="title"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.title}
          >
            {isNarrow && hasLargeText ? formatShortMonthWithYear(monthStart) : title}
          </Text>
          <Icon name="chevron-down" size={16} color="text" />
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {zoneLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        variant="outlined"
        isDisabled={!intersectsMonth(selectableRange, month + 1)}
        onPress={() => onMonthChange(month + 1)}
      />
      <MonthJumpSheet
        isOpen={isJumpOpen}
        month={month}
        selectableRange={selectableRange}
        onSelect={(selectedMonth) => {
          setIsJumpOpen(false);
          onMonthChange(selectedMonth);
        }}
        onClose={() => setIsJumpOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
