import type { Instant } from './time';

/** The store's answer about the subscription. */
export type StoreEntitlement = {
  isVip: boolean;
  expiresAt: Instant | null;
  productId: string;
  /** True when `expiresAt` is the estimated next renewal, as on Google Play. */
  isExpiryEstimated: boolean;
};

export type Entitlement = StoreEntitlement & { lastCheckedAt: Instant };
