import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DateRange } from '@/domain/calendar/date-range';
import {
  getMonthStart,
  getYear,
  intersectsMonth,
  listYears,
  MONTHS_PER_YEAR,
  type MonthIndex,
} from '@/domain/calendar/month';
import { formatLongMonth, formatShortMonth } from '@/domain/time/format-date';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

const YEAR_HEIGHT = MIN_TOUCH_TARGET;
/** The half row shows that the list scrolls. */
const VISIBLE_YEAR_COUNT = 5.5;
const PRECEDING_YEAR_COUNT = 2;

interface MonthJumpProps {
  month: MonthIndex;
  selectableRange: DateRange;
  onSelect(month: MonthIndex): void;
}

interface MonthJumpSheetProps extends MonthJumpProps {
  isOpen: boolean;
  onClose(): void;
}

export function MonthJumpSheet({ isOpen, onClose, ...props }: MonthJumpSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="Go to month" layout="list" onClose={onClose}>
      <MonthJump {...props} />
    </BottomSheet>
  );
}

/** A scrolling list of years beside the twelve months of the selected one. */
function MonthJump({ month, selectableRange, onSelect }: MonthJumpProps): ReactElement {
  const styles = useStyles();
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const years = listYears(selectableRange);
  const months = Array.from(
    { length: MONTHS_PER_YEAR },
    (_, offset) => selectedYear * MONTHS_PER_YEAR + offset,
  );

  return (
    <View style={styles.columns}>
      <FlatList
        testID="year-list"
        data={years}
        extraData={selectedYear}
        keyExtractor={String}
        initialScrollIndex={Math.max(0, years.indexOf(getYear(month)) - PRECEDING_YEAR_COUNT)}
        getItemLayout={(_, index) => ({ index, length: YEAR_HEIGHT, offset: index * YEAR_HEIGHT })}
        style={styles.yearList}
        renderItem={({ item: year }) => (
          <Touchable
            role="radio"
            label={String(year)}
            aria-checked={year === selectedYear}
            onPress={() => setSelectedYear(year)}
            style={[styles.year, year === selectedYear && styles.selected]}
          >
            <Text
              variant={year === selectedYear ? 'heading' : 'bodyLarge'}
              color={year === selectedYear ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.5}
              isTabular
            >
              {year}
            </Text>
          </Touchable>
        )}
      />
      <View style={styles.months}>
        {months.map((option) => {
          const isDisabled = !intersectsMonth(selectableRange, option);
          return (
            <Touchable
              key={option}
              label={formatLongMonth(getMonthStart(option))}
              disabled={isDisabled}
              onPress={() => onSelect(option)}
              style={[
                styles.month,
                option === month && styles.selected,
                isDisabled && styles.disabled,
              ]}
            >
              <Text
                variant="bodyStrong"
                color={option === month ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={1.5}
              >
                {formatShortMonth(getMonthStart(option))}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { height: VISIBLE_YEAR_COUNT * YEAR_HEIGHT, flexDirection: 'row', gap: spacing.md },
  yearList: {
    width: 84,
    flexGrow: 0,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  year: {
    height: YEAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  months: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
  },
  month: {
    flexBasis: '28%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
