import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs, MAX_HEADER_FONT_SCALE, radii, spacing } from '@/styles/tokens';

import { IconButton } from './icon-button';
import { ModalLayer, type ModalPanelProps } from './modal-layer';
import { Text } from './text';

const DISMISS_DISTANCE = 80;
/** In dp per second. */
const DISMISS_VELOCITY = 800;

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /**
   * `scroll` fits the content and scrolls it on overflow. `list` fits content that has its own
   * scrolling list. `fullHeightList` keeps the maximum height while a filter shortens that list.
   */
  layout?: 'scroll' | 'list' | 'fullHeightList';
  /** Receives the scroll view of the `scroll` layout. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <ModalLayer
      isOpen={props.isOpen}
      label={props.title}
      onClose={props.onClose}
      renderContent={(progress, titleRef) => (
        <SheetPanel {...props} progress={progress} titleRef={titleRef} />
      )}
    />
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  layout = 'scroll',
  scrollRef,
  progress,
  titleRef,
  children,
}: BottomSheetProps & ModalPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: durationsMs.normal }));
    });
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const bodyStyle = [styles.body, { paddingBottom: Math.max(insets.bottom, spacing.lg) }];

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}>
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, layout === 'fullHeightList' && styles.fullHeight, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text
                  ref={titleRef}
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </Text>
                {subtitle && (
                  <Text variant="bodySmall" color="textMuted" maxFontSizeMultiplier={1.5}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" variant="tonal" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={bodyStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[bodyStyle, styles.listBody]}>{children}</View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.xl },
  listBody: { flexGrow: 1, flexShrink: 1 },
}));
