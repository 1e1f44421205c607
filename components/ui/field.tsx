import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { Text } from './text';

interface FieldProps {
  label?: string;
  errorMessage?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and error text around a form control. */
export function Field({
  label,
  errorMessage,
  isFocused,
  style,
  children,
}: FieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text aria-hidden variant="footnoteStrong" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.outline, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {children}
      </View>
      {errorMessage && (
        <Text role="alert" variant="footnoteStrong" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  outline: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
