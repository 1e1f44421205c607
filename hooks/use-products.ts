import { useEffect, useState } from 'react';

import { BILLING_TIMEOUT_MS, type Product } from '@/services/billing-service';
import { withTimeout } from '@/services/with-timeout';

import { useServices } from './use-services';

interface ProductsState {
  /** Null while loading; empty when the store failed or offers nothing. Annual comes first. */
  products: Product[] | null;
  reloadProducts(): void;
}

export function useProducts(): ProductsState {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (!isLoading) return;
    withTimeout(billing.getProducts(), BILLING_TIMEOUT_MS).then(
      (storeProducts) =>
        setProducts([
          ...storeProducts.filter(({ period }) => period === 'annual'),
          ...storeProducts.filter(({ period }) => period === 'monthly'),
        ]),
      () => setProducts([]),
    );
  }, [billing, isLoading]);

  return { products, reloadProducts: () => setProducts(null) };
}
