import { getLocalDay } from '../domain/time/wallTime';
import { FREE_LIMITS } from '../domain/vip/freeLimits';
import { getVipStatus } from '../domain/vip/vipStatus';
import type { Entitlement } from '../types/entitlement';
import type { Instant } from '../types/time';
import type { Localizer } from './localizer';

export const describeVipStatus = (
  entitlement: Entitlement | null,
  now: Instant,
  { t, formatDay, zone }: Localizer,
): string => {
  if (!entitlement?.isVip) {
    return t('vip.details.free', FREE_LIMITS);
  }
  if (getVipStatus(entitlement, now) === 'unverified') {
    return t('vip.details.unverified');
  }
  const { expiresAt, isExpiryEstimated } = entitlement;
  if (expiresAt === null) {
    return t('vip.details.noExpiry');
  }
  if (expiresAt <= now) {
    return t('vip.details.awaitingRenewal');
  }
  const date = formatDay(getLocalDay(expiresAt, zone));
  return isExpiryEstimated
    ? t('vip.details.renewsAbout', { date })
    : t('vip.details.expires', { date });
};
