import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useModalStackEntry } from '@/hooks/use-modal-stack';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs } from '@/styles/tokens';

interface ModalLayerProps {
  isOpen: boolean;
  label: string;
  onClose(): void;
  /** `progress` animates from 0 (closed) to 1 (open). */
  renderContent(progress: SharedValue<number>): ReactNode;
}

const TRANSITION = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

/**
 * The scrim, stacking and dismissal that sheets and dialogs share. Content renders in a portal,
 * outside the screen's navigation and form contexts, so it takes callbacks as props.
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
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    Keyboard.dismiss();
    progress.set(withTiming(isOpen ? 1 : 0, TRANSITION));
  }, [isOpen, progress]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.layer} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {renderContent(progress)}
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
