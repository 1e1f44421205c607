import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Surface } from 'react-native-paper';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing, typography } from '@/styles/tokens';

import { Button } from './button';
import { ModalLayer } from './modal-layer';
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
      renderContent={(progress) => <DialogPanel {...props} progress={progress} />}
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
}: ConfirmDialogProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View style={styles.frame}>
      <Animated.View style={fadeStyle}>
        <Surface mode="flat" style={styles.panel}>
          <ScrollView alwaysBounceVertical={false}>
            <Dialog.Title style={styles.title}>{title}</Dialog.Title>
            <Dialog.Content>
              <Text>{message}</Text>
            </Dialog.Content>
            <View style={styles.actions}>
              <Button label={cancelLabel} variant="outlined" isCompact onPress={onCancel} />
              <Button label={confirmLabel} variant="destructive" isCompact onPress={onConfirm} />
            </View>
          </ScrollView>
        </Surface>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xxl, pointerEvents: 'box-none' },
  panel: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  title: { ...typography.title, marginBottom: spacing.sm, color: colors.text },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
}));
