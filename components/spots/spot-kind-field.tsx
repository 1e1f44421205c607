import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPOT_KINDS } from '@/domain/spots/spot';
import type { SpotFormValues } from '@/domain/spots/spot-form-schema';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { SPOT_KIND_LABELS } from './spot-text';

/** Edits the `kind` of the enclosing `FormProvider`. */
export function SpotKindField(): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const isNarrow = useIsNarrowWindow();
  const { field } = useController<SpotFormValues, 'kind'>({ name: 'kind' });
  return (
    <View role="radiogroup" aria-label="Kind" style={styles.group}>
      {SPOT_KINDS.map((kind) => {
        const isSelected = kind === field.value;
        return (
          <Touchable
            key={kind}
            role="radio"
            label={SPOT_KIND_LABELS[kind]}
            aria-checked={isSelected}
            onPress={() => {
              system.playSelectionHaptic();
              field.onChange(kind);
            }}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconBadge
              icon={kind}
              color={isSelected ? 'onPrimary' : 'primary'}
              backgroundColor={isSelected ? 'primary' : 'primaryContainer'}
            />
            <Text variant="bodyStrong" style={styles.label}>
              {SPOT_KIND_LABELS[kind]}
            </Text>
            {!isNarrow && (
              <View style={!isSelected && styles.hiddenMark}>
                <Icon name="checkmark-circle" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexGrow: 1 },
  // The mark keeps its space, so that a selection does not resize the options.
  hiddenMark: { opacity: 0 },
}));
