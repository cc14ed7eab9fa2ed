import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  type EntitlementService,
  StoreError,
} from '../../src/services/billing/EntitlementService';
import type { Clock } from '../../src/services/clock/Clock';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import type { StoreEntitlement } from '../../src/types/entitlement';
import { Listeners } from './Listeners';

const PRODUCT = { productId: 'sandbox.vip.monthly', localizedPrice: '¥6.00' };
const SUBSCRIPTION_MS = 30 * DAY_MS;
const DELAY_MS = MINUTE_MS;

/** The expiry that the store account holds. It outlives a reinstall. */
const ACCOUNT_KEY = 'accountExpiry';
/** The expiry that this installation knows of. */
const RECEIPT_KEY = 'receiptExpiry';

export const STORE_OUTCOMES = [
  'success',
  'cancel',
  'error',
  'delayed',
  'pending',
  'unavailable',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

/** A local app store. `delayed` answers every call after a minute on the clock. */
export class SandboxStore implements EntitlementService {
  outcome: StoreOutcome = 'success';
  private readonly updates = new Listeners<StoreEntitlement>();
  private readonly clock: Clock;
  private readonly storage: KeyValueStore;
  private readonly isOnline: () => boolean;

  constructor(clock: Clock, storage: KeyValueStore, isOnline: () => boolean) {
    this.clock = clock;
    this.storage = storage;
    this.isOnline = isOnline;
  }

  subscribe = this.updates.subscribe;

  async getProduct() {
    await this.connectToStore();
    return PRODUCT;
  }

  async purchase() {
    await this.connectToStore();
    if (this.outcome === 'cancel') {
      throw new StoreError('cancelled');
    }
    if (this.outcome === 'pending') {
      throw new StoreError('pending');
    }
    return this.startSubscription();
  }

  async restore() {
    await this.connectToStore();
    const expiry = await this.readExpiry(ACCOUNT_KEY);
    await this.storage.setMany({ [RECEIPT_KEY]: String(expiry) });
    return this.readReceipt();
  }

  async current() {
    await this.connectToStore();
    return this.readReceipt();
  }

  openManagement() {
    return this.connectToStore();
  }

  async approvePendingPurchase(): Promise<void> {
    await this.updates.emit(await this.startSubscription());
  }

  /** Leaves the purchase on the account, where only `restore` finds it. */
  deleteReceipt(): Promise<void> {
    return this.storage.removeMany([RECEIPT_KEY]);
  }

  private async connectToStore() {
    if (this.outcome === 'unavailable') {
      throw new StoreError('unavailable');
    }
    if (this.outcome === 'error' || !this.isOnline()) {
      throw new StoreError('failed');
    }
    if (this.outcome === 'delayed') {
      await new Promise<void>(resolve =>
        this.clock.startTimer(resolve, DELAY_MS),
      );
    }
  }

  private async startSubscription() {
    const expiry = String(this.clock.getNow() + SUBSCRIPTION_MS);
    await this.storage.setMany({
      [ACCOUNT_KEY]: expiry,
      [RECEIPT_KEY]: expiry,
    });
    return this.readReceipt();
  }

  private async readExpiry(key: string) {
    return Number((await this.storage.getMany([key]))[key] ?? 0);
  }

  private async readReceipt(): Promise<StoreEntitlement> {
    const expiresAt = await this.readExpiry(RECEIPT_KEY);
    const isVip = expiresAt > this.clock.getNow();
    return {
      isVip,
      expiresAt: isVip ? expiresAt : null,
      productId: PRODUCT.productId,
      isExpiryEstimated: false,
    };
  }
}
