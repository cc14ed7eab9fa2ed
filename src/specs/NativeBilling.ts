import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativePurchase = {
  productId: string;
  /** Only Google Play lists `pending` purchases, and only StoreKit `unverified` ones. */
  state: 'purchased' | 'pending' | 'unverified';
  /** Epoch milliseconds. Google Play keeps the first purchase's time across renewals. */
  purchasedAt: number;
  /** StoreKit only, in epoch milliseconds. It is in the past during a grace period. */
  expiresAt?: number;
  /** Google Play only. */
  isAutoRenewing?: boolean;
  /** Google Play only. Present until the purchase has been acknowledged. */
  acknowledgementToken?: string;
};

/**
 * A rejection's `code` is `alreadyOwned`, `cancelled`, `failed`, `pending` or
 * `unavailable`.
 */
export interface Spec extends TurboModule {
  /** The recurring price, formatted by the store. */
  getPrice(productId: string): Promise<string>;
  /** Shows the payment sheet and resolves to the purchases that it produced. */
  purchaseProduct(productId: string): Promise<NativePurchase[]>;
  /** Includes subscriptions in a grace period; omits expired and refunded ones. */
  getPurchases(): Promise<NativePurchase[]>;
  /** No effect on iOS, where the module finishes verified transactions itself. */
  acknowledgePurchase(token: string): Promise<void>;
  /** Can show a sign-in sheet on iOS. No effect on Android. */
  syncPurchases(): Promise<void>;
  /** Resolves when the sheet closes on iOS, and when the page opens on Android. */
  openManagement(productId: string): Promise<void>;
  /** Enables `onPurchasesChanged`. Later calls have no effect. */
  startListening(): void;
  /** Reports a change that did not come from `purchaseProduct`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

/** Null when the module is not registered. */
export const NativeBilling = TurboModuleRegistry.get<Spec>('NativeBilling');
