import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-app-store';
import type { ProductsResult } from '@/lib/services/billing';

interface ProductsQuery {
  result: ProductsResult | { status: 'loading' };
  retry(): void;
}

/** Asks the store at each mount, because prices and trial eligibility change. */
export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const [result, setResult] = useState<ProductsQuery['result']>({ status: 'loading' });
  const loadProducts = useCallback(() => void billing.getProducts().then(setResult), [billing]);
  useEffect(loadProducts, [loadProducts]);
  return {
    result,
    retry() {
      setResult({ status: 'loading' });
      loadProducts();
    },
  };
}
