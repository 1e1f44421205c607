import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { CompareColumn } from '@/domain/compare/slot-selection';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii } from '@/styles/tokens';

export const COLUMN_BADGE_SIZE = 24;

export function ColumnBadge({ column }: { column: CompareColumn }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="labelStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {column}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: COLUMN_BADGE_SIZE,
    height: COLUMN_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
