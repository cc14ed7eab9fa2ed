import { parseSentence } from '../../../src/domain/sentence/parseSentence';
import { createTimeAt, testSentences } from './sentenceTable';

describe('late on a Sunday', () => {
  testSentences(
    `
    下周一开会 | 开会 | 01-11 09:00
    下周日聚餐 | 聚餐 | 01-17 09:00
    周日聚餐 | 聚餐 | 01-17 09:00
    这周三交表
    12点抢优惠券 | 抢优惠券 | 01-11 00:00
    一点半看球赛 | 看球赛 | 01-11 01:30
    周末大扫除 | 大扫除 | 01-10 23:00
    今晚倒垃圾 | 倒垃圾 | 01-10 23:00
    今晚8点倒垃圾 | 倒垃圾 | 01-10 20:00
    下午取件 | 取件 | 01-11 15:00
    3点开会 | 开会 | 01-11 15:00
    9点开会 | 开会 | 01-11 09:00
    11点关灯 | 关灯 | 01-10 23:00
    9点到18点每小时喝水 | 喝水 | 1 hour from 01-11 09:00 within 09:00-18:00
    晚上10点到早上6点每3小时喂奶 | 喂奶 | 3 hour from 01-11 01:00 within 22:00-06:00
    `,
    createTimeAt('2027-01-10T22:40'),
  );
});

describe('just after midnight', () => {
  testSentences(
    `
    明早7点出发
    明天8点考试
    flight tomorrow at 7am
    明天下午3点开会 | 开会 | 01-09 15:00
    一点关电脑 | 关电脑 | 01-08 01:00
    两点开会 | 开会 | 01-08 14:00
    seminar at 2 in room 5 | seminar in room 5 | 01-08 14:00
    两点前必须睡 | 必须睡 | 01-08 02:00
    3点开会 | 开会 | 01-08 15:00
    早上7点出发 | 出发 | 01-08 07:00
    今晚1点看球 | 看球 | 01-08 01:00
    今晚8点看球 | 看球 | 01-08 20:00
    `,
    createTimeAt('2027-01-08T00:30'),
  );
});

describe('before a make-up Sunday and a short month', () => {
  testSentences(
    `
    工作日7点半打卡 | 打卡 | workdays from 01-31 07:30
    休息日9点浇花 | 浇花 | restDays from 02-05 09:00
    下个工作日去银行 | 去银行 | 01-31 09:00
    一个月后复查 | 复查 | 02-28 09:00
    每月30号交租 | 交租 | monthly 30 from 02-28 09:00
    下个月30号交租
    `,
    createTimeAt('2027-01-30T12:00'),
  );
});

describe('on the last day of a year', () => {
  testSentences(
    `
    明天爬山 | 爬山 | 2028-01-01 09:00
    元旦爬山 | 爬山 | 2028-01-01 09:00
    5号交租 | 交租 | 2028-01-05 09:00
    dentist on Jan 3 | dentist | 2028-01-03 09:00
    `,
    createTimeAt('2027-12-31T15:00'),
  );
});

describe('on the eve of a clock change in New York', () => {
  const time = createTimeAt('2027-03-13T22:00', 'America/New_York');

  testSentences(
    `
    brunch tomorrow at 11am | brunch | 03-14 11:00
    dose in 8 hours | dose | 03-14 07:00
    feed at 2:30am | feed | 03-14 03:30
    `,
    time,
  );

  test('a repeat records the offsets in force at its start and its end', () => {
    expect(
      parseSentence('pills daily at 11pm for 3 days', time).schedule,
    ).toMatchObject({
      startOffsetMin: -300,
      endOffsetMin: -240,
    });
  });

  test('a repeat without an end has an end offset of 0', () => {
    expect(parseSentence('pills daily at 11pm', time).schedule).toMatchObject({
      endAt: null,
      endOffsetMin: 0,
    });
  });

  test('a time stated in Beijing time gives no schedule', () => {
    expect(parseSentence('北京时间晚上8点发布会', time).schedule).toBeNull();
  });
});
