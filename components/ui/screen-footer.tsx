import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

/** The area below a screen's scrolling content that holds its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.sm;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
