import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs, radii, spacing } from '@/styles/tokens';

const BUTTON_WIDTH = 84;
const OPEN_OFFSET = -(BUTTON_WIDTH + spacing.sm);
const SLIDE = { duration: durationsMs.fast };
/** A release counts as if the finger kept its velocity for this long. */
const PROJECTION_SECONDS = 0.1;

interface SwipeToDeleteProps {
  /** Accessibility label of the revealed button. */
  label: string;
  /** True from the start of a swipe until the row closes. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

/**
 * A list row, with its margins, that reveals a Delete button when swiped to the left. It uses one
 * gesture and one animated view: `ReanimatedSwipeable` mounts several of each for every row.
 */
export function SwipeToDelete({
  label,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isOpen) return;
    return () => offset.set(withTiming(0, SLIDE));
  }, [isOpen, offset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.md, spacing.md])
    .onStart(() => scheduleOnRN(onOpenChange, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, OPEN_OFFSET, 0)))
    .onEnd(({ velocityX }) => {
      const shouldOpen = offset.get() + velocityX * PROJECTION_SECONDS < OPEN_OFFSET / 2;
      offset.set(withTiming(shouldOpen ? OPEN_OFFSET : 0, SLIDE));
      if (!shouldOpen) scheduleOnRN(onOpenChange, false);
    });

  return (
    <View style={styles.row}>
      {isOpen && (
        <Touchable
          label={label}
          onPress={() => {
            onOpenChange(false);
            onDelete();
          }}
          style={styles.button}
        >
          <Icon name="trash-outline" size={22} color="onError" />
          <Text variant="labelStrong" color="onError" maxFontSizeMultiplier={1.3}>
            Delete
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  button: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    right: spacing.lg,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
