import { createStoreEntitlementService } from '../../../src/services/billing/createStoreEntitlementService';
import { StoreError } from '../../../src/services/billing/EntitlementService';
import { flushPromises } from '../support/loadReactNative';

const NOW = Date.parse('2027-01-07T01:00:00Z');
const PRODUCT_ID = 'app.cungui.vip.monthly';

const STOREKIT_PURCHASE = {
  productId: PRODUCT_ID,
  state: 'purchased',
  purchasedAt: NOW,
  expiresAt: Date.parse('2027-02-07T01:00:00Z'),
};

const PLAY_PURCHASE = {
  productId: PRODUCT_ID,
  state: 'purchased',
  purchasedAt: NOW,
  isAutoRenewing: true,
  acknowledgementToken: 'token',
};

const PENDING_PURCHASE = { ...PLAY_PURCHASE, state: 'pending' };

const createNativeError = (code: string) =>
  Object.assign(new Error('Native failure'), { code });

const createService = (purchases: object[] = [], now = NOW) => {
  const billing = {
    getPrice: jest.fn().mockResolvedValue('¥8.00'),
    purchaseProduct: jest.fn().mockResolvedValue(purchases),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    openManagement: jest.fn().mockResolvedValue(undefined),
    startListening: jest.fn(),
    onPurchasesChanged: jest.fn(),
  };
  const service = createStoreEntitlementService(billing, {
    getNow: () => now,
  } as any);
  const listener = jest.fn();
  const unsubscribe = service.subscribe(listener);
  const emitPurchasesChanged = async () => {
    billing.onPurchasesChanged.mock.calls[0][0]();
    await flushPromises();
  };
  return { billing, service, listener, unsubscribe, emitPurchasesChanged };
};

describe('getProduct', () => {
  it("returns the store's price", async () => {
    expect(await createService().service.getProduct()).toEqual({
      productId: PRODUCT_ID,
      localizedPrice: '¥8.00',
    });
  });
});

describe('purchase', () => {
  it("grants VIP with StoreKit's expiry", async () => {
    const { service } = createService([STOREKIT_PURCHASE]);
    expect(await service.purchase()).toEqual({
      isVip: true,
      expiresAt: STOREKIT_PURCHASE.expiresAt,
      productId: PRODUCT_ID,
      isExpiryEstimated: false,
    });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unavailable', 'unavailable'],
    ['EUNSPECIFIED', 'failed'],
  ] as const)('maps the native code %s to %s', async (nativeCode, code) => {
    const { service, billing } = createService();
    billing.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));
    await expect(service.purchase()).rejects.toEqual(new StoreError(code));
  });

  it('rejects a pending Google Play purchase as pending', async () => {
    const { service } = createService([PENDING_PURCHASE]);
    await expect(service.purchase()).rejects.toEqual(new StoreError('pending'));
  });

  it('queries the purchases when the product is already owned', async () => {
    const { service, billing } = createService([PLAY_PURCHASE]);
    billing.purchaseProduct.mockRejectedValue(
      createNativeError('alreadyOwned'),
    );
    expect(await service.purchase()).toMatchObject({ isVip: true });
  });
});

describe.each(['purchase', 'current', 'restore'] as const)('%s', methodName => {
  it('acknowledges a Google Play purchase', async () => {
    const { service, billing } = createService([PLAY_PURCHASE]);
    await service[methodName]();
    expect(billing.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('grants VIP although the acknowledgement fails', async () => {
    const { service, billing } = createService([PLAY_PURCHASE]);
    billing.acknowledgePurchase.mockRejectedValue(createNativeError('failed'));
    expect(await service[methodName]()).toMatchObject({ isVip: true });
  });

  it('fails on an unverified transaction', async () => {
    const { service } = createService([
      { ...STOREKIT_PURCHASE, state: 'unverified' },
    ]);
    await expect(service[methodName]()).rejects.toEqual(
      new StoreError('failed'),
    );
  });

  it('is unavailable without the native module', async () => {
    const service = createStoreEntitlementService(null, {} as any);
    await expect(service[methodName]()).rejects.toEqual(
      new StoreError('unavailable'),
    );
  });
});

describe('current', () => {
  it.each([
    ['no purchase', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['another product', [{ ...STOREKIT_PURCHASE, productId: 'other' }]],
  ])('is not VIP with %s', async (_, purchases) => {
    const { service } = createService(purchases);
    expect(await service.current()).toMatchObject({ isVip: false });
  });

  it('does not acknowledge a pending purchase', async () => {
    const { service, billing } = createService([PENDING_PURCHASE]);
    await service.current();
    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('keeps VIP, with no expiry, during a grace period', async () => {
    const now = STOREKIT_PURCHASE.expiresAt + 1;
    const { service } = createService([STOREKIT_PURCHASE], now);
    expect(await service.current()).toMatchObject({
      isVip: true,
      expiresAt: null,
    });
  });

  it('fails instead of revoking when the store is unreachable', async () => {
    const { service, billing } = createService([]);
    billing.getPrice.mockRejectedValue(createNativeError('failed'));
    await expect(service.current()).rejects.toEqual(new StoreError('failed'));
  });

  it.each([
    ['2027-01-07T01:00Z', '2027-01-07T01:00Z', '2027-02-07T01:00Z'],
    ['2027-01-07T01:00Z', '2027-01-07T00:59Z', '2027-02-07T01:00Z'],
    ['2024-03-20T12:00Z', '2027-01-07T01:00Z', '2027-01-20T12:00Z'],
    ['2027-01-31T08:00Z', '2027-02-01T00:00Z', '2027-02-28T08:00Z'],
    ['2026-05-15T08:00Z', '2026-12-31T00:00Z', '2027-01-15T08:00Z'],
  ])(
    'estimates that a Google Play purchase of %s, seen at %s, renews at %s',
    async (purchasedAt, now, expected) => {
      const { service } = createService(
        [{ ...PLAY_PURCHASE, purchasedAt: Date.parse(purchasedAt) }],
        Date.parse(now),
      );
      expect(await service.current()).toMatchObject({
        isVip: true,
        expiresAt: Date.parse(expected),
        isExpiryEstimated: true,
      });
    },
  );

  it('estimates no renewal for a cancelled Google Play subscription', async () => {
    const { service } = createService([
      { ...PLAY_PURCHASE, isAutoRenewing: false },
    ]);
    expect(await service.current()).toMatchObject({
      isVip: true,
      expiresAt: null,
    });
  });

  it('never shows the sign-in sheet', async () => {
    const { service, billing } = createService();
    await service.current();
    expect(billing.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('reads the purchases after synchronising', async () => {
    const { service, billing } = createService([]);
    billing.syncPurchases.mockImplementation(async () => {
      billing.getPurchases.mockResolvedValue([STOREKIT_PURCHASE]);
    });
    expect(await service.restore()).toMatchObject({ isVip: true });
  });

  it('is cancelled when the sign-in sheet is closed', async () => {
    const { service, billing } = createService();
    billing.syncPurchases.mockRejectedValue(createNativeError('cancelled'));
    await expect(service.restore()).rejects.toEqual(
      new StoreError('cancelled'),
    );
  });
});

describe('subscribe', () => {
  it('listens to the store from creation', () => {
    expect(createService().billing.startListening).toHaveBeenCalledTimes(1);
  });

  it('reports a purchase approved outside the app', async () => {
    const { listener, emitPurchasesChanged } = createService([PLAY_PURCHASE]);
    await emitPurchasesChanged();
    expect(listener.mock.calls).toMatchObject([[{ isVip: true }]]);
  });

  it('reports nothing when the query fails', async () => {
    const { billing, listener, emitPurchasesChanged } = createService();
    billing.getPurchases.mockRejectedValue(createNativeError('failed'));
    await emitPurchasesChanged();
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the entitlement after the management sheet closes', async () => {
    const { service, listener } = createService([]);
    await service.openManagement();
    await flushPromises();
    expect(listener.mock.calls).toMatchObject([[{ isVip: false }]]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe, emitPurchasesChanged } = createService();
    unsubscribe();
    await emitPurchasesChanged();
    expect(listener).not.toHaveBeenCalled();
  });
});
