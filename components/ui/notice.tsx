import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message with an optional next step. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const accentColor = tone === 'error' ? 'error' : 'primary';
  useAnnouncement(title);
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={icon} color={accentColor} />
      <View style={styles.content}>
        <View accessible role="alert">
          <Text variant="bodyStrong" color={accentColor}>
            {title}
          </Text>
          {message && <Text variant="bodySmall">{message}</Text>}
        </View>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color="primary" style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  info: { backgroundColor: colors.primaryContainer },
  error: { backgroundColor: colors.errorContainer },
  content: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  actionLabel: { flexShrink: 1 },
}));
