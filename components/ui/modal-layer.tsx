import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useModalFocus } from '@/hooks/use-modal-focus';
import { useModalStackEntry } from '@/hooks/use-modal-stack';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs } from '@/styles/tokens';

export interface ModalPanelProps {
  /** Animates from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  /** For the title, which receives the screen reader's focus. */
  titleRef: Ref<Text>;
}

interface ModalLayerProps {
  isOpen: boolean;
  label: string;
  onClose(): void;
  renderContent(progress: ModalPanelProps['progress'], titleRef: Ref<Text>): ReactNode;
}

const TRANSITION = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

/**
 * The scrim, stacking and dismissal that sheets and dialogs share. Content renders in a portal,
 * outside the screen's navigation and form contexts, so it takes callbacks as props.
 * `RootNavigator` hides the screen behind it from screen readers: `View` does not map `aria-modal`.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <ModalContent {...props} />
    </Portal>
  );
}

function ModalContent({ isOpen, label, onClose, renderContent }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const isTopmost = useModalStackEntry(isOpen, onClose);
  const titleRef = useModalFocus<Text>(isOpen);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    progress.set(withTiming(isOpen ? 1 : 0, TRANSITION));
  }, [isOpen, progress]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.layer} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {renderContent(progress, titleRef)}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'auto' },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
