import type { StoreEntitlement } from '../../types/entitlement';
import type { Unsubscribe } from '../../types/subscription';

export type StoreProduct = { productId: string; localizedPrice: string };

/**
 * - `cancelled`: the user closed the payment or sign-in sheet.
 * - `pending`: the purchase is waiting for approval or payment.
 * - `unavailable`: the device has no usable store.
 * - `failed`: the store was unreachable or refused; a retry can succeed.
 */
export type StoreErrorCode = 'cancelled' | 'pending' | 'unavailable' | 'failed';

export class StoreError extends Error {
  readonly code: StoreErrorCode;

  constructor(code: StoreErrorCode) {
    super(`Store request ended with code "${code}"`);
    this.code = code;
  }
}

/** Every call rejects with a `StoreError`. None has a timeout of its own. */
export interface EntitlementService {
  getProduct(): Promise<StoreProduct>;
  purchase(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  current(): Promise<StoreEntitlement>;
  openManagement(): Promise<void>;
  /** Reports changes made outside `purchase`, such as an approved pending purchase. */
  subscribe(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}
