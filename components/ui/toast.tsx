import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs, radii, shadows, spacing } from '@/styles/tokens';

import { Icon } from './icon';
import { Text } from './text';

const DURATION_MS_BY_TONE = { info: 4000, error: 7000 };
/** Keeps the toast above the tab bar and above the Save button of a form. */
const BOTTOM_CLEARANCE = 80;
/** Limits how much of the screen a long message covers. */
const MAX_TOAST_FONT_SCALE = 1.3;

/** Shows the message last passed to `useShowToast`. Render it once, at the root. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { overlay } = useStores();
  const toast = useStore(overlay, (state) => state.toast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = DURATION_MS_BY_TONE[toast.tone];
    const timer = setTimeout(() => overlay.getState().setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [overlay, toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    // A new key mounts the portal above any sheet that opened since the previous message.
    <Portal key={toast.text}>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.frame, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
      >
        <View style={[styles.toast, styles[toast.tone]]}>
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={22} color="onToast" />
          <Text
            variant="bodyStrong"
            color="onToast"
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
            style={styles.text}
          >
            {toast.text}
          </Text>
        </View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    // A control under the toast stays usable.
    pointerEvents: 'none',
  },
  info: { backgroundColor: colors.infoToast },
  error: { backgroundColor: colors.errorToast },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
