import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  selectEntitlement,
  selectVipStatus,
} from '../../../src/redux/slices/deviceSlice';
import {
  loadVipProduct,
  manageSubscription,
  purchaseVip,
  refreshEntitlement,
  restoreVip,
} from '../../../src/redux/thunks/entitlement';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { createTime } from '../../support/time';

const { now } = createTime();

let app: TestApp;

const getStatus = () => selectVipStatus(app.getState());
const getEntitlement = () => selectEntitlement(app.getState());

const reopenAfter = async (durationMs: number) => {
  app.killProcess();
  app.phone.clock.adjustBy(durationMs);
  await app.openApp();
};

beforeEach(async () => {
  app = await launchTestApp();
});

describe('the price lookup', () => {
  test("returns the store's price", async () => {
    const { value } = await app.dispatch(loadVipProduct());

    expect(value.localizedPrice).toBe('¥6.00');
  });

  test('times out after exactly 8 seconds', async () => {
    const handleResult = jest.fn();
    app.phone.store.outcome = 'delayed';
    app.store.dispatch(loadVipProduct()).then(handleResult);

    await app.advanceBy(7999);
    expect(handleResult).not.toHaveBeenCalled();
    await app.advanceBy(1);
    expect(handleResult).toHaveBeenCalledWith({ ok: false, error: 'failed' });
  });
});

describe('a purchase', () => {
  test('is saved with the time of the check', async () => {
    await app.dispatch(purchaseVip());
    app.phone.isOnline = false;
    await app.restartApp();

    expect(getEntitlement()).toMatchObject({
      isVip: true,
      expiresAt: now + 30 * DAY_MS,
      lastCheckedAt: now,
    });
  });

  test('paid after 60 seconds gives VIP', async () => {
    app.phone.store.outcome = 'delayed';
    app.store.dispatch(purchaseVip());

    await app.advanceBy(30_000);
    await app.advanceBy(30_000);

    expect(getStatus()).toBe('vip');
  });

  test.each([
    ['cancel', 'cancelled'],
    ['error', 'failed'],
    ['pending', 'pending'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'with outcome %s reports %s and changes nothing',
    async (outcome, error) => {
      const expected = getEntitlement();
      app.phone.store.outcome = outcome;
      await app.advanceBy(MINUTE_MS);

      expect(await app.dispatch(purchaseVip())).toEqual({ ok: false, error });
      expect(getEntitlement()).toBe(expected);
    },
  );

  test('that was pending gives VIP on approval', async () => {
    app.phone.store.outcome = 'pending';
    await app.dispatch(purchaseVip());

    await app.phone.store.approvePendingPurchase();

    expect(getStatus()).toBe('vip');
  });

  test('is not overwritten by a lookup that started earlier', async () => {
    const staleAnswer = await app.phone.store.current();
    let resolveLookup;
    app.phone.store.current = () =>
      new Promise(resolve => {
        resolveLookup = resolve;
      });
    const refresh = app.store.dispatch(refreshEntitlement());

    await app.dispatch(purchaseVip());
    resolveLookup(staleAnswer);
    await refresh;

    expect(getStatus()).toBe('vip');
  });
});

describe('restore after a reinstall', () => {
  beforeEach(async () => {
    await app.dispatch(purchaseVip());
    app.killProcess();
    app.storage.values.clear();
    await app.phone.store.deleteReceipt();
    await app.openApp();
  });

  test('acceptance check 11: gives VIP with its expiry', async () => {
    expect(getStatus()).toBe('free');

    await app.dispatch(restoreVip());

    expect(getStatus()).toBe('vip');
    expect(getEntitlement().expiresAt).toBe(now + 30 * DAY_MS);
  });

  test('waits for a sign-in that takes 60 seconds', async () => {
    app.phone.store.outcome = 'delayed';
    app.store.dispatch(restoreVip());

    await app.advanceBy(30_000);
    await app.advanceBy(30_000);

    expect(getStatus()).toBe('vip');
  });
});

describe('a saved VIP', () => {
  beforeEach(() => app.dispatch(purchaseVip()));

  test.each([
    ['7 days after the check', 'vip', 7 * DAY_MS],
    ['over 7 days after the check', 'unverified', 7 * DAY_MS + 1],
    ['with the check a day in the future', 'vip', -DAY_MS],
    ['with the check over a day in the future', 'unverified', -DAY_MS - 1],
  ])('offline %s is %s', async (_, expected, elapsedMs) => {
    app.phone.isOnline = false;

    await reopenAfter(elapsedMs);

    expect(getStatus()).toBe(expected);
  });

  test.each(['error', 'delayed', 'unavailable'] as const)(
    'keeps lastCheckedAt when the lookup ends as %s',
    async outcome => {
      app.phone.store.outcome = outcome;

      await reopenAfter(DAY_MS);
      await app.advanceBy(8000);

      expect(getEntitlement()).toMatchObject({
        isVip: true,
        lastCheckedAt: now,
      });
    },
  );

  test('applies again after reconnecting', async () => {
    app.phone.isOnline = false;
    await reopenAfter(8 * DAY_MS);
    app.phone.isOnline = true;

    await app.dispatch(refreshEntitlement());

    expect(getStatus()).toBe('vip');
  });

  test('ends as soon as the store reports no subscription', async () => {
    await app.phone.store.deleteReceipt();

    await app.restartApp();

    expect(getStatus()).toBe('free');
  });

  test('is not revoked by its expiry date while the store is unreachable', async () => {
    await reopenAfter(29 * DAY_MS);
    app.phone.isOnline = false;

    await reopenAfter(2 * DAY_MS);

    expect(getStatus()).toBe('vip');
  });

  test('is checked again after the management sheet closes', async () => {
    await app.phone.store.deleteReceipt();

    await app.dispatch(manageSubscription());

    expect(getStatus()).toBe('free');
  });
});
