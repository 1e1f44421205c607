import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { MonthHeader } from './month-header';
import { MonthPager, type MonthPagerProps } from './month-pager';
import { WeekdayStrip } from './weekday-strip';

interface MonthCalendarProps extends MonthPagerProps {
  /** The parent's horizontal padding. A narrow window draws over it to keep 44 dp cells. */
  parentPadding: number;
}

/** The month header and the swipeable grid, shared by the Calendar and the date picker. */
export function MonthCalendar({ parentPadding, ...pagerProps }: MonthCalendarProps): ReactElement {
  const { month, location, selectableRange, onMonthChange } = pagerProps;
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <MonthHeader
        month={month}
        zone={location.zone}
        selectableRange={selectableRange}
        onMonthChange={onMonthChange}
      />
      <Card
        style={[styles.card, isNarrow && [styles.edgeToEdge, { marginHorizontal: -parentPadding }]]}
      >
        <WeekdayStrip />
        <MonthPager {...pagerProps} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  edgeToEdge: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});
