import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LakeIllustration } from '@/components/artwork/lake-illustration';
import { radii, spacing } from '@/styles/tokens';

import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration where space is short, as in a sheet. */
  icon?: IconName;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} />
      ) : (
        <View style={styles.illustration}>
          <LakeIllustration style={StyleSheet.absoluteFill} />
        </View>
      )}
      <Text role="heading" variant={icon ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  illustration: {
    width: 200,
    height: 200,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
