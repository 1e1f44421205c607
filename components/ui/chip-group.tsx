import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined selects no chip. */
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A wrapping row of chips, at most one of which is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              system.playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {isSelected && <Icon name="checkmark" size={14} color="onPrimary" />}
            <Text variant="footnoteStrong" color={isSelected ? 'onPrimary' : 'primary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
