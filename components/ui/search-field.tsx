import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="textMuted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: spacing.md, marginRight: -spacing.xs } });
