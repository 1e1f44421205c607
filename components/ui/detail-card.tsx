import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface DetailCardProps {
  icon: IconName;
  label: string;
  value: string;
}

/** One labelled value. Cards share a wrapping row. */
export function DetailCard({ icon, label, value }: DetailCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <Icon name={icon} />
      <View style={styles.text}>
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flexShrink: 1 },
}));
