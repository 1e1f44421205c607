import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { listWeekdays } from '@/domain/calendar/month';
import { isWeekendDay } from '@/domain/time/calendar-date';
import { formatShortWeekday } from '@/domain/time/format-date';
import { useRegionalSettings } from '@/hooks/use-system';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayStrip(): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useRegionalSettings();
  return (
    <View aria-hidden style={styles.strip}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="overline"
          color={isWeekendDay(weekday) ? 'headerLink' : 'onHeaderMuted'}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {formatShortWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.heroSurface,
  },
  weekday: { flex: 1 },
}));
