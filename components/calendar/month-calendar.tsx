import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GridCard } from './grid-card';
import { MonthHeader } from './month-header';
import { MonthPager, type MonthPagerProps } from './month-pager';
import { WeekdayStrip } from './weekday-strip';

interface MonthCalendarProps extends MonthPagerProps {
  /** The parent's horizontal padding. */
  parentPadding: number;
}

/** The month header and the swipeable grid, shared by the Calendar and the date picker. */
export function MonthCalendar({ parentPadding, ...pagerProps }: MonthCalendarProps): ReactElement {
  const { month, location, selectableRange, onMonthChange } = pagerProps;
  return (
    <>
      <MonthHeader
        month={month}
        zone={location.zone}
        selectableRange={selectableRange}
        onMonthChange={onMonthChange}
      />
      <GridCard parentPadding={parentPadding} style={styles.card}>
        <WeekdayStrip />
        <MonthPager {...pagerProps} />
      </GridCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
