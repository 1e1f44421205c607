import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';
import { radii } from '@/styles/tokens';

import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export const ICON_BADGE_SIZE = 44;

export function IconBadge({
  icon,
  color = 'primary',
  backgroundColor = 'primaryContainer',
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
