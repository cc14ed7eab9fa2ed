import {
  formatLunarDate,
  formatLunarYearName,
} from '../../../src/i18n/describeCalendar';
import { createLocalizer } from '../../../src/i18n/localizer';
import { SHANGHAI } from '../../support/time';

const CHINESE = createLocalizer('zh', 0, SHANGHAI);
const ENGLISH = createLocalizer('en', 0, SHANGHAI);

describe('formatLunarDate', () => {
  it.each([
    ['正月初一', 'Month 1, day 1', 1, 1, false],
    ['闰四月初十', 'Leap month 4, day 10', 4, 10, true],
    ['八月十五', 'Month 8, day 15', 8, 15, false],
    ['十月二十', 'Month 10, day 20', 10, 20, false],
    ['冬月廿九', 'Month 11, day 29', 11, 29, false],
    ['腊月三十', 'Month 12, day 30', 12, 30, false],
  ])('writes %s and "%s"', (chinese, english, month, day, isLeapMonth) => {
    const date = { year: 2020, month, day, isLeapMonth };
    expect(formatLunarDate(date, CHINESE)).toBe(chinese);
    expect(formatLunarDate(date, ENGLISH)).toBe(english);
  });
});

describe('formatLunarYearName', () => {
  it('names the first twelve years of a cycle', () => {
    const names = Array.from({ length: 12 }, (_, index) =>
      formatLunarYearName(1984 + index, CHINESE),
    );
    expect(names.join(' ')).toBe(
      '甲子鼠年 乙丑牛年 丙寅虎年 丁卯兔年 戊辰龙年 己巳蛇年 庚午马年 辛未羊年 壬申猴年 癸酉鸡年 甲戌狗年 乙亥猪年',
    );
  });
});
