import { DAY_MS } from '../../../src/domain/time/units';
import { getLocalDay } from '../../../src/domain/time/wallTime';
import { describeVipStatus } from '../../../src/i18n/describeVipStatus';
import { createLocalizer } from '../../../src/i18n/localizer';
import { createTime, parseLocalTime } from '../../support/time';

const { now, zone } = createTime();
const localizer = createLocalizer('en', getLocalDay(now, zone), zone);

const ENTITLEMENT = {
  isVip: true,
  expiresAt: parseLocalTime('2027-02-07 00:30'),
  productId: 'vip',
  isExpiryEstimated: false,
  lastCheckedAt: now,
};

test.each([
  [{}, 'Expires Feb 7, 2027'],
  [{ isExpiryEstimated: true }, 'Renews about Feb 7, 2027'],
  [{ expiresAt: null }, 'Active. The date is under Manage subscription.'],
  [{ expiresAt: now }, 'Active. Waiting for the store'],
  [{ lastCheckedAt: now - 8 * DAY_MS }, 'Reconnect'],
  [{ isVip: false }, 'Up to 10 tasks, 5 review items, 1 work/rest plan'],
])('an entitlement with %j reads "%s"', (fields, expected) => {
  expect(
    describeVipStatus({ ...ENTITLEMENT, ...fields }, now, localizer),
  ).toContain(expected);
});
