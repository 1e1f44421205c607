import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/use-theme';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { AccentStripe } from './accent-stripe';
import { IconButton } from './icon-button';
import { Text, type TextProps } from './text';

interface ScreenProps {
  title?: string;
  titleRef?: TextProps['ref'];
  /** Shows a back button. */
  onBack?(): void;
  /** Controls after the title; without a title they fill the header. */
  headerControls?: ReactNode;
  /** False where the content continues the header's color. */
  hasStripe?: boolean;
  children: ReactNode;
}

/** A screen with the teal header. */
export function Screen({
  title,
  titleRef,
  onBack,
  headerControls,
  hasStripe = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon="chevron-back" label="Back" variant="headerPlain" onPress={onBack} />
          </View>
        )}
        {title && (
          <View style={[styles.title, !headerControls && styles.shrinkableTitle]}>
            <Text
              ref={titleRef}
              role="heading"
              variant="title"
              color="onHeader"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          </View>
        )}
        {headerControls}
      </View>
      {hasStripe && <AccentStripe />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  shrinkableTitle: { flexShrink: 1 },
}));
