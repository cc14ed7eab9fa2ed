import { toClampedDayNumber, toDateParts } from '../../domain/time/dayNumber';
import { DAY_MS } from '../../domain/time/units';
import type { NativePurchase } from '../../specs/NativeBilling';
import type { StoreEntitlement } from '../../types/entitlement';
import type { Instant } from '../../types/time';

/** The id of the monthly subscription in both stores. */
export const VIP_PRODUCT_ID = 'app.cungui.vip.monthly';

export const NO_ENTITLEMENT: StoreEntitlement = {
  isVip: false,
  expiresAt: null,
  productId: VIP_PRODUCT_ID,
  isExpiryEstimated: false,
};

const getUtcDateParts = (instant: Instant) =>
  toDateParts(Math.floor(instant / DAY_MS));

/** The first monthly anniversary of `purchasedAt` after `now`, in UTC. */
const estimateNextRenewal = (purchasedAt: Instant, now: Instant): Instant => {
  const purchaseDay = getUtcDateParts(purchasedAt).day;
  const lowerBound = Math.max(now, purchasedAt);
  const { year, month } = getUtcDateParts(lowerBound);
  const getRenewalInMonth = (renewalMonth: number): Instant =>
    toClampedDayNumber(year, renewalMonth, purchaseDay) * DAY_MS +
    (purchasedAt % DAY_MS);
  const renewalAt = getRenewalInMonth(month);
  return renewalAt > lowerBound ? renewalAt : getRenewalInMonth(month + 1);
};

/** A listed purchase grants VIP whatever its dates say; `expiresAt` is for display. */
export const toVipEntitlement = (
  purchase: NativePurchase,
  now: Instant,
): StoreEntitlement => {
  const entitlement = { ...NO_ENTITLEMENT, isVip: true };
  if (purchase.expiresAt !== undefined && purchase.expiresAt > now) {
    return { ...entitlement, expiresAt: purchase.expiresAt };
  }
  if (purchase.isAutoRenewing) {
    return {
      ...entitlement,
      expiresAt: estimateNextRenewal(purchase.purchasedAt, now),
      isExpiryEstimated: true,
    };
  }
  return entitlement;
};
