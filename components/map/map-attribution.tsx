import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import { createThemedStyles } from '@/hooks/use-theme';
import { spacing } from '@/styles/tokens';

/** Sits in the bottom right corner of its parent. About has the full credits. */
export function MapAttribution({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.attribution}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.text}>
        © OpenStreetMap contributors · GeoNames
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderTopLeftRadius: spacing.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  text: { fontSize: 10 },
}));
