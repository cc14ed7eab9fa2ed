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
    ['正月初一', 'Month 1, day\u00A01', 1, 1, false],
    ['闰四月初十', 'Leap month 4, day\u00A010', 4, 10, true],
    ['八月十五', 'Month 8, day\u00A015', 8, 15, false],
    ['十月二十', 'Month 10, day\u00A020', 10, 20, false],
    ['冬月廿九', 'Month 11, day\u00A029', 11, 29, false],
    ['腊月三十', 'Month 12, day\u00A030', 12, 30, false],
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
