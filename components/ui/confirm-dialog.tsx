import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { Button } from './button';
import { ModalLayer, type ModalPanelProps } from './modal-layer';
import { Text } from './text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  return (
    <ModalLayer
      isOpen={props.isOpen}
      label={props.title}
      onClose={props.onCancel}
      renderContent={(progress, titleRef) => (
        <DialogPanel {...props} progress={progress} titleRef={titleRef} />
      )}
    />
  );
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  progress,
  titleRef,
}: ConfirmDialogProps & ModalPanelProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const buttonStyle = hasLargeText && styles.wideButton;
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View
      style={[
        styles.frame,
        hasLargeText && styles.wideFrame,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View style={[styles.panel, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scroll}>
          <Dialog.Content style={styles.content}>
            <Text ref={titleRef} role="heading" variant="title">
              {title}
            </Text>
            <Text>{message}</Text>
          </Dialog.Content>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={cancelLabel}
            variant="outlined"
            isCompact
            onPress={onCancel}
            style={buttonStyle}
          />
          <Button
            label={confirmLabel}
            variant="destructive"
            isCompact
            onPress={onConfirm}
            style={buttonStyle}
          />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xxl, pointerEvents: 'box-none' },
  wideFrame: { padding: spacing.sm },
  panel: { flexShrink: 1, borderRadius: radii.sheet, backgroundColor: colors.surface },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  wideButton: { flexGrow: 1 },
}));
