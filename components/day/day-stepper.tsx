import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '@/domain/time/calendar-date';
import { formatDateWithYear } from '@/domain/time/format-date';
import type { CalendarDate } from '@/domain/time/types';
import { createThemedStyles } from '@/hooks/use-theme';
import { MAX_HEADER_FONT_SCALE, radii } from '@/styles/tokens';

const DAY_OFFSET_LABELS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

interface DayStepperProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** The date between buttons for its neighbors, drawn on the header color. */
export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const styles = useStyles();
  const offsetLabel = DAY_OFFSET_LABELS[countDaysBetween(today, date)];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="arrow-back"
        label="Previous day"
        variant="headerPlain"
        isDisabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        color="onHeader"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.date}
      >
        {offsetLabel ? `${offsetLabel} · ${formatDateWithYear(date)}` : formatDateWithYear(date)}
      </Text>
      <IconButton
        icon="arrow-forward"
        label="Next day"
        variant="headerPlain"
        isDisabled={date >= MAX_DATE}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.headerControl,
  },
  date: { flex: 1 },
}));
