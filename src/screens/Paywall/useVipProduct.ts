import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import {
  loadVipProduct,
  refreshEntitlement,
  type StoreResult,
} from '../../redux/thunks/entitlement';
import type { StoreProduct } from '../../services/billing/EntitlementService';

/** `product` is null while the lookup runs. */
export const useVipProduct = () => {
  const dispatch = useAppDispatch();
  const [product, setProduct] = useState<StoreResult<StoreProduct> | null>(
    null,
  );

  const loadProduct = useCallback(async () => {
    setProduct(null);
    // A subscriber whose saved entitlement is stale must not be asked to pay.
    dispatch(refreshEntitlement());
    setProduct(await dispatch(loadVipProduct()));
  }, [dispatch]);

  useEffect(() => {
    loadProduct();
  }, [loadProduct]);

  return { product, loadProduct };
};
