import type { NativePurchase, Spec } from '../../specs/NativeBilling';
import type { StoreEntitlement } from '../../types/entitlement';
import type { Clock } from '../clock/Clock';
import {
  StoreError,
  type EntitlementService,
  type StoreErrorCode,
} from './EntitlementService';
import {
  NO_ENTITLEMENT,
  toVipEntitlement,
  VIP_PRODUCT_ID,
} from './storeEntitlement';

type EntitlementListener = (entitlement: StoreEntitlement) => void;

const SPECIFIC_ERROR_CODES: StoreErrorCode[] = [
  'cancelled',
  'pending',
  'unavailable',
];

const getErrorCode = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : null;

const throwStoreError = (error: unknown): never => {
  const code = SPECIFIC_ERROR_CODES.find(name => name === getErrorCode(error));
  throw new StoreError(code ?? 'failed');
};

/** For failures of work that the next entitlement check repeats. */
const ignoreRetriedFailure = () => {};

const findVipPurchase = (
  purchases: NativePurchase[],
  state: NativePurchase['state'],
) =>
  purchases.find(
    purchase =>
      purchase.productId === VIP_PRODUCT_ID && purchase.state === state,
  );

const rejectAsUnavailable = () => Promise.reject(new StoreError('unavailable'));

const UNAVAILABLE_SERVICE: EntitlementService = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  current: rejectAsUnavailable,
  openManagement: rejectAsUnavailable,
  subscribe: () => () => {},
};

export const createStoreEntitlementService = (
  billing: Spec | null,
  clock: Clock,
): EntitlementService => {
  if (!billing) {
    return UNAVAILABLE_SERVICE;
  }
  const listeners = new Set<EntitlementListener>();

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  const acknowledgePurchases = (purchases: NativePurchase[]) => {
    for (const { state, acknowledgementToken } of purchases) {
      if (state === 'purchased' && acknowledgementToken) {
        billing
          .acknowledgePurchase(acknowledgementToken)
          .catch(ignoreRetriedFailure);
      }
    }
  };

  const acceptPurchases = (purchases: NativePurchase[]): StoreEntitlement => {
    acknowledgePurchases(purchases);
    const purchase = findVipPurchase(purchases, 'purchased');
    if (purchase) {
      return toVipEntitlement(purchase, clock.getNow());
    }
    // A failed verification neither grants nor revokes VIP.
    if (findVipPurchase(purchases, 'unverified')) {
      throw new StoreError('failed');
    }
    return NO_ENTITLEMENT;
  };

  const getProduct = async () => ({
    productId: VIP_PRODUCT_ID,
    localizedPrice: await billing.getPrice(VIP_PRODUCT_ID),
  });

  const readEntitlement = async (): Promise<StoreEntitlement> => {
    const entitlement = acceptPurchases(await billing.getPurchases());
    if (!entitlement.isVip) {
      // Both stores answer from a cache that can be empty offline. The price
      // look-up rejects when the store is unreachable.
      await getProduct();
    }
    return entitlement;
  };

  const showPaymentSheet = async (): Promise<NativePurchase[]> => {
    try {
      return await billing.purchaseProduct(VIP_PRODUCT_ID);
    } catch (error) {
      if (getErrorCode(error) === 'alreadyOwned') {
        return billing.getPurchases();
      }
      throw error;
    }
  };

  const purchaseVip = async (): Promise<StoreEntitlement> => {
    const purchases = await showPaymentSheet();
    const entitlement = acceptPurchases(purchases);
    if (!entitlement.isVip) {
      const isPending = findVipPurchase(purchases, 'pending') !== undefined;
      throw new StoreError(isPending ? 'pending' : 'failed');
    }
    return entitlement;
  };

  const restorePurchases = async (): Promise<StoreEntitlement> => {
    await billing.syncPurchases();
    return readEntitlement();
  };

  const publishEntitlement = () => {
    readEntitlement().then(
      entitlement => listeners.forEach(listener => listener(entitlement)),
      ignoreRetriedFailure,
    );
  };

  const openManagement = async () => {
    await billing.openManagement(VIP_PRODUCT_ID);
    publishEntitlement();
  };

  billing.onPurchasesChanged(publishEntitlement);
  billing.startListening();

  return {
    getProduct: () => getProduct().catch(throwStoreError),
    purchase: () => purchaseVip().catch(throwStoreError),
    restore: () => restorePurchases().catch(throwStoreError),
    current: () => readEntitlement().catch(throwStoreError),
    openManagement: () => openManagement().catch(throwStoreError),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
