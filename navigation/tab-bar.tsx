import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, shadows, spacing } from '@/styles/tokens';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; default: IconName }> = {
  Today: { selected: 'moon', default: 'moon-outline' },
  Calendar: { selected: 'calendar', default: 'calendar-outline' },
  Compare: { selected: 'git-compare', default: 'git-compare-outline' },
  Spots: { selected: 'location', default: 'location-outline' },
  Settings: { selected: 'settings', default: 'settings-outline' },
};

/** Android's inset can be filled with buttons; the top of iOS's is clear of the home indicator. */
const INSET_ADJUSTMENT = Platform.OS === 'android' ? spacing.sm : -spacing.md;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const isNarrow = useIsNarrowWindow();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const paddingBottom = Math.max(insets.bottom + INSET_ADJUSTMENT, spacing.md);

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    system.playSelectionHaptic();
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      style={[styles.frame, isNarrow && styles.narrowFrame, { paddingBottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParamList];
          const color = isSelected ? 'onHeaderSelection' : 'onHeaderMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icons.selected : icons.default} size={22} color={color} />
              <Text
                variant="captionStrong"
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  narrowFrame: { paddingHorizontal: spacing.xs },
  // Fades out the content that scrolls under the bar, from the bar's vertical center.
  backdrop: {
    ...StyleSheet.absoluteFill,
    top: '40%',
    backgroundColor: colors.background,
    boxShadow: `0 -12px 20px 12px ${colors.background}`,
  },
  bar: {
    flexDirection: 'row',
    padding: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.headerControl,
    borderRadius: radii.full,
    backgroundColor: colors.header,
    boxShadow: shadows.floating,
  },
  tab: {
    // Each tab starts at the width of its label, so the longest has room inside its pill.
    flexGrow: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedTab: { backgroundColor: colors.headerSelection },
}));
