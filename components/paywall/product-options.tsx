import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Product } from '@/services/billing-service';
import { radii, spacing } from '@/styles/tokens';

import { PERIOD_TEXT } from './billing-text';

interface ProductOptionsProps {
  products: Product[];
  selectedProduct: Product;
  isDisabled: boolean;
  onSelect(product: Product): void;
}

export function ProductOptions({
  products,
  selectedProduct,
  isDisabled,
  onSelect,
}: ProductOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {products.map((product) => {
        const { name, unit } = PERIOD_TEXT[product.period];
        const isSelected = product === selectedProduct;
        return (
          <Touchable
            key={product.id}
            role="radio"
            label={`${name}, ${product.price} ${unit}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(product)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.nameRow}>
              <Text variant="bodyStrong">{name}</Text>
              <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
            </View>
            <Text variant="headline" color="primary">
              {product.price}
            </Text>
            <Text variant="footnote" color="textMuted">
              {unit}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ProductOptionsLoading(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.option, styles.loading]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="bodySmall" color="textMuted">
        Getting prices from the store…
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: 96,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  // The minimum width exceeds a typical price, which makes both options equally wide.
  nameRow: { minWidth: 104, flexDirection: 'row', justifyContent: 'space-between' },
  loading: { flexGrow: 0, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}));
