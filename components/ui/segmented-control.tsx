import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/themes';
import { durationsMs, MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

const COLORS_BY_VARIANT = {
  surface: { track: 'segmentedTrack', thumb: 'primary', text: 'textMuted', selected: 'onPrimary' },
  header: {
    track: 'headerControl',
    thumb: 'headerSelection',
    text: 'onHeaderMuted',
    selected: 'onHeaderSelection',
  },
} satisfies Record<string, Record<string, ColorName>>;

const THUMB_INSET = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Displayed instead of `label` in a narrow window or with large text. */
  shortLabel?: string;
}

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { system } = useServices();
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const colorNames = COLORS_BY_VARIANT[variant];
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%`, { duration: durationsMs.fast }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[colorNames.track] }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, thumbStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors[colorNames.thumb] }]} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => {
            system.playSelectionHaptic();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant={index === selectedIndex ? 'labelStrong' : 'label'}
            color={index === selectedIndex ? colorNames.selected : colorNames.text}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {((isNarrow || hasLargeText) && option.shortLabel) || option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.tile },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: radii.tile - THUMB_INSET },
  segment: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', padding: spacing.xs },
});
