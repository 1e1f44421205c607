import { useEffect, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import { createThemedStyles } from '@/hooks/use-theme';
import { durationsMs, MIN_TOUCH_TARGET, shadows, spacing } from '@/styles/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DURATION_MS_BY_TONE = { info: 4000, error: 7000 };

/** Shows the message last passed to `useShowToast` as a banner. Render it once, at the root. */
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
        entering={SlideInUp.duration(durationsMs.normal)}
        style={[
          styles.banner,
          styles[toast.tone],
          { paddingTop: Math.max(insets.top, spacing.sm) },
        ]}
      >
        <Touchable
          label={`${toast.text}, dismiss`}
          onPress={() => overlay.getState().setToast(null)}
          style={styles.content}
        >
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={22} color="onToast" />
          <Text variant="bodyStrong" color="onToast" style={styles.text}>
            {toast.text}
          </Text>
          <Icon name="close" size={22} color="onToast" />
        </Touchable>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { boxShadow: shadows.floating },
  info: { backgroundColor: colors.infoToast },
  error: { backgroundColor: colors.errorToast },
  content: {
    // Covers the whole header of a screen, so that no control shows in part.
    minHeight: MIN_TOUCH_TARGET + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
}));
