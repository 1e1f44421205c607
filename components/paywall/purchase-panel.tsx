import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useProducts } from '@/hooks/use-products';
import { usePurchase } from '@/hooks/use-purchase';
import { useShowToast } from '@/hooks/use-toast';
import type { Product } from '@/services/billing-service';

import { FAILURE_TEXT, PERIOD_TEXT } from './billing-text';
import { ProductOptions, ProductOptionsLoading } from './product-options';

/** The products with Buy and Restore, in every state of the store. */
export function PurchasePanel(): ReactElement {
  const showToast = useShowToast();
  const { products, reloadProducts } = useProducts();
  const { pendingOperation, failure, buyProduct, restorePurchases } = usePurchase(() =>
    showToast('Moonwake Pro is on'),
  );
  const [chosenProduct, setChosenProduct] = useState<Product>();
  const product = chosenProduct ?? products?.[0];
  const isBusy = pendingOperation !== null;

  return (
    <>
      {products === null && <ProductOptionsLoading />}
      {products?.length === 0 && (
        <Notice
          tone="error"
          icon="cloud-offline"
          title="Couldn't load prices"
          message="The store can't be reached right now."
          action={{ label: 'Try again', onPress: reloadProducts }}
        />
      )}
      {products && product && (
        <ProductOptions
          products={products}
          selectedProduct={product}
          isDisabled={isBusy}
          onSelect={setChosenProduct}
        />
      )}
      {failure && <Notice {...FAILURE_TEXT[failure]} />}
      <View>
        <Button
          label={product ? `Buy · ${product.price} ${PERIOD_TEXT[product.period].unit}` : 'Buy'}
          isDisabled={!product || isBusy}
          isLoading={pendingOperation === 'buy'}
          onPress={() => product && buyProduct(product.id)}
        />
        <Button
          label="Restore"
          variant="text"
          isCompact
          isDisabled={isBusy}
          isLoading={pendingOperation === 'restore'}
          onPress={restorePurchases}
        />
      </View>
    </>
  );
}
