import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { spacing } from '@/styles/tokens';

/** The padded body of a screen. It scrolls clear of the tab bar and the system bar. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.sm;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
