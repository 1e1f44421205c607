import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

interface SwipeToDeleteProps {
  /** Accessibility label of the revealed button. */
  label: string;
  onDelete(): void;
  /** Lets the list close the row that was open before. */
  onSwipeStart(row: SwipeableMethods | null): void;
  children: ReactNode;
}

/** A list row, with its margins, that reveals a Delete button when swiped to the left. */
export function SwipeToDelete({
  label,
  onDelete,
  onSwipeStart,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  // The button is mounted only while it can be seen, which keeps rows cheap to scroll.
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={rowRef}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => {
        setIsRevealed(true);
        onSwipeStart(rowRef.current);
      }}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, row) => (
        <View style={styles.actionFrame}>
          {isRevealed && (
            <Touchable
              label={label}
              onPress={() => {
                row.close();
                onDelete();
              }}
              style={styles.action}
            >
              <Icon name="trash-outline" size={22} color="onError" />
              <Text variant="labelStrong" color="onError" maxFontSizeMultiplier={1.3}>
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  actionFrame: { width: 84, marginRight: spacing.lg, marginVertical: spacing.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
