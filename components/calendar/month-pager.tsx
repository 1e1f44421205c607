import { useDeferredValue, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMonthIndex, type MonthIndex } from '@/domain/calendar/month';
import { durationsMs, spacing } from '@/styles/tokens';

import { MonthGrid, type MonthGridProps } from './month-grid';

const SLIDE = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };
/** The fraction of the page width that a swipe must reach to change the month. */
const SWIPE_THRESHOLD = 0.25;
/** A release counts as if the finger kept its velocity for this long. */
const PROJECTION_SECONDS = 0.15;

export interface MonthPagerProps extends MonthGridProps {
  onMonthChange(month: MonthIndex): void;
}

/** The grid of `month` between those of its neighbors, which slide in with a swipe. */
export function MonthPager({ month, onMonthChange, ...gridProps }: MonthPagerProps): ReactElement {
  const { selectableRange } = gridProps;
  const minMonth = getMonthIndex(selectableRange.start);
  const maxMonth = getMonthIndex(selectableRange.end);
  /** The displayed `MonthIndex`; fractional during a slide. */
  const position = useSharedValue(month);
  const pageWidth = useSharedValue(1);

  useLayoutEffect(() => {
    const isNearby = Math.abs(month - position.get()) < 2;
    position.set(isNearby ? withTiming(month, SLIDE) : month);
  }, [month, position]);

  // Neighbors mount in a deferred render, so they never delay the paint of `month`.
  const deferredMonth = useDeferredValue<MonthIndex | null>(month, null);
  const preloadedMonths =
    deferredMonth === null ? [] : [deferredMonth - 1, deferredMonth, deferredMonth + 1];
  const pageMonths = [...new Set([month, ...preloadedMonths])]
    .filter((pageMonth) => pageMonth >= minMonth && pageMonth <= maxMonth)
    .sort((left, right) => left - right);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.md, spacing.md])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / pageWidth.get(), minMonth, maxMonth));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = (translationX + velocityX * PROJECTION_SECONDS) / pageWidth.get();
      const step = isCompleted && Math.abs(distance) > SWIPE_THRESHOLD ? -Math.sign(distance) : 0;
      const nextMonth = clamp(month + step, minMonth, maxMonth);
      position.set(withTiming(nextMonth, SLIDE));
      if (nextMonth !== month) scheduleOnRN(onMonthChange, nextMonth);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        testID="month-pager"
        collapsable={false}
        onLayout={(event) => pageWidth.set(event.nativeEvent.layout.width)}
        style={styles.pager}
      >
        {pageMonths.map((pageMonth) => (
          <Page
            key={pageMonth}
            month={pageMonth}
            position={position}
            isCurrent={pageMonth === month}
          >
            <MonthGrid {...gridProps} month={pageMonth} />
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  month: MonthIndex;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

/** Only the current page is in the layout flow, so it alone sets the height. */
function Page({ month, position, isCurrent, children }: PageProps): ReactElement {
  // After a change of place, the current page renders and queues its forecasts first.
  const deferredChildren = useDeferredValue(children);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${clamp(month - position.get(), -1, 1) * 100}%` }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.neighbor, slideStyle]}>
      {isCurrent ? children : deferredChildren}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  neighbor: { position: 'absolute', top: 0, left: 0, right: 0 },
});
