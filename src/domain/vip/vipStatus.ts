import type { Entitlement } from '../../types/entitlement';
import type { Instant } from '../../types/time';
import { DAY_MS } from '../time/units';

export const OFFLINE_TRUST_DAYS = 7;

const OFFLINE_TRUST_MS = OFFLINE_TRUST_DAYS * DAY_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

/** `unverified` is a saved VIP that the store must confirm before it applies again. */
export type VipStatus = 'free' | 'vip' | 'unverified';

/** `expiresAt` is ignored: the store grants grace periods, and Play's date is an estimate. */
export const getVipStatus = (
  entitlement: Entitlement | null,
  now: Instant,
): VipStatus => {
  if (!entitlement?.isVip) {
    return 'free';
  }
  const ageMs = now - entitlement.lastCheckedAt;
  return ageMs <= OFFLINE_TRUST_MS && ageMs >= -MAX_CLOCK_SKEW_MS
    ? 'vip'
    : 'unverified';
};
