import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs, radii, shadows, spacing } from '@/styles/tokens';

import { Icon } from './icon';
import { Text } from './text';

const DURATION_MS_BY_TONE = { info: 4000, error: 7000 };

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
      <View style={[styles.frame, { marginTop: insets.top }]}>
        <Animated.View entering={FadeInUp.duration(durationsMs.fast)} style={styles.toast}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? 'error' : 'primary'}
          />
          <Text variant="labelStrong" style={styles.text}>
            {toast.text}
          </Text>
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
