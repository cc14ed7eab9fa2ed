import { resolveLanguage } from '../../../src/domain/settings/language';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { createLocalizer } from '../../../src/i18n/localizer';
import { parseLocalTime, SHANGHAI } from '../../support/time';

const getLocalizer = language =>
  createLocalizer(language, fromIsoDate('2027-01-07'), SHANGHAI);

test.each([
  ['en', '2027-01-07 00:05', 'Today 00:05'],
  ['en', '2027-01-06 23:59', 'Yesterday 23:59'],
  ['en', '2027-01-16 10:00', 'Sat, Jan 16 10:00'],
  ['en', '2028-01-16 10:00', 'Jan 16, 2028 10:00'],
  ['zh', '2027-01-08 15:00', '明天 15:00'],
  ['zh', '2027-01-16 10:00', '1月16日 周六 10:00'],
])('%s formats %s as %s', (language, time, expected) => {
  expect(getLocalizer(language).formatDateTime(parseLocalTime(time))).toBe(
    expected,
  );
});

test.each([
  [0, '0 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
  [1565, '1 d 2 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(getLocalizer('en').formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  ['system', ['zh-Hans-CN', 'en-US'], 'zh'],
  ['system', ['ja-JP', 'zh-TW'], 'zh'],
  ['system', ['fr-FR'], 'en'],
  ['en', ['zh-CN'], 'en'],
])(
  'the setting %s with device languages %j gives %s',
  (setting, tags, expected) => {
    expect(resolveLanguage(setting, tags)).toBe(expected);
  },
);
