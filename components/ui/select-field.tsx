import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { spacing } from '@/styles/tokens';

import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  /** Muted text after `value`. */
  detail?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({ label, value, detail, onPress }: SelectFieldProps): ReactElement {
  const separator = useHasLargeText() ? '\n' : ' · ';
  return (
    <Field label={label}>
      <Touchable
        label={[label, value, detail].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.control}
      >
        <Text variant="bodyLarge" style={styles.value}>
          {value}
          {detail && (
            <Text variant="bodySmall" color="textMuted">
              {separator + detail}
            </Text>
          )}
        </Text>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
