import { useEffect, useState } from 'react';
import { logError } from '../../core/logError';
import type { Billing, StoreProduct } from '../../services/billing/Billing';

/** `products` is null while it loads, and empty when the store is unavailable. */
export function useStoreProducts(billing: Billing) {
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (!isLoading) return;
    billing.getProducts().then(setProducts, (error: unknown) => {
      logError('getProducts failed.', error);
      setProducts([]);
    });
  }, [billing, isLoading]);

  return { products, reload: () => setProducts(null) };
}
