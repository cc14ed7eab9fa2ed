import { testSentences } from './sentenceTable';

describe('time words that describe the subject stay in the title', () => {
  testSentences(`
    今天买的菜放冰箱
    双11买的东西退掉
    周五要用的材料打印好
    明天要交的作业今晚8点写 | 明天要交的作业写 | 01-07 20:00
    把周五开会的录音整理了
    星期天的事跟老李说一声
    九点的那个会的纪要补一下
    元旦贺卡买五张
    双十二凑单清单
    每小时工资算一下
    问一下每天多少钱
    问问明天上不上课
    问问师傅周末有没有空
    给孩子报周末班
    五一出游的行李清单
    今日份的练字
    一点资讯账号注销
    ask if the shop is open on Sunday
    check if the oven is off at 9pm | check if the oven is off | 01-07 21:00
  `);
});

describe('a past day gives no schedule', () => {
  testSentences(`
    昨天下午3点开会
    取件码8-3-2015
    订单号2024-01-15
    打印2026年12月5日会议纪要
    return the shoes I bought yesterday
  `);
});

describe('a frequency that names one dated event is no repeat', () => {
  testSentences(`
    weekly review tomorrow at 4pm | weekly review | 01-08 16:00
    daily standup notes on Monday at 10am | daily standup notes | 01-11 10:00
    hourly rate discussion tomorrow at 3 | hourly rate discussion | 01-08 15:00
    每周例会明天下午3点 | 每周例会 | 01-08 15:00
  `);
});

describe('a yearly date is its next occurrence, and the title says yearly', () => {
  testSentences(`
    每年3月5日上午9点交车险 | 每年交车险 | 03-05 09:00
    每年的5月20日结婚纪念日 | 每年结婚纪念日 | 05-20 09:00
    每年春节回家 | 每年回家 | 02-06 09:00
    每年农历九月十二奶奶生日 | 每年奶奶生日 | 10-11 09:00
    renew domain every year on May 5 | renew domain every year | 05-05 09:00
  `);
});

describe('a weekend or a list of weekdays', () => {
  testSentences(`
    周末去爬山 | 去爬山 | 01-09 09:00
    weekend 10am hike | hike | 01-09 10:00
    周一到周三出差 | 出差 | 01-11 09:00
    周末每天8点跑步 | 跑步 | weekdays 67 from 01-09 08:00
    每天8点跑步周末不用 | 跑步 | weekdays 12345 from 01-08 08:00
    每天8点打卡，周日休息 | 打卡 | weekdays 123456 from 01-08 08:00
    周末和工作日8点跑步
  `);
});

describe('a daily routine implies the time of day', () => {
  testSentences(`
    每天睡前吃药 | 睡前吃药 | 1 day from 01-07 21:00
    明天晚饭后散步 | 晚饭后散步 | 01-08 19:00
    明天放学接孩子 | 放学接孩子 | 01-08 16:00
    明天7点下班去健身 | 下班去健身 | 01-08 19:00
    平安夜8点聚餐 | 聚餐 | 12-24 20:00
    lunch on Friday | lunch | 01-08 12:00
    call mum tomorrow after work | call mum after work | 01-08 18:00
  `);
});

describe('a day or an hour that is read only in part gives no schedule', () => {
  testSentences(`
    每周9点开会
    每两周9点开会
    感恩节晚上6点聚餐
    元宵晚上7点看灯
    十五晚上7点看灯
    大寒早上8点腌肉
    开学第一天早上7点起床
    年后上午9点面试
    这两天下午3点取件
    明后天下午3点取件
    下周二三下午3点培训
    明天0830开会
    tomorrow 9 meeting
    meeting 21st at 2pm
    meeting next wk at 3
    meeting Wendesday at 3pm
    Friday after next at 3pm meeting
    Easter Sunday 10am church
    on my birthday at 7pm dinner
  `);
});

describe('colloquial and abbreviated times', () => {
  testSentences(`
    八月十五晚上六点吃团圆饭 | 吃团圆饭 | 09-15 18:00
    八月十五号晚上六点吃饭 | 吃饭 | 08-15 18:00
    二月二上午十点去理发 | 去理发 | 03-09 10:00
    二月二十上午十点去理发 | 去理发 | 02-20 10:00
    跨年夜晚上十点出门 | 出门 | 12-31 22:00
    待会儿四点去拿快递 | 去拿快递 | 01-07 16:00
    11点45点外卖 | 点外卖 | 01-07 11:45
    供应商来访，下周二 10:30，一楼大厅 | 供应商来访，一楼大厅 | 01-12 10:30
    过俩小时再测一次血糖 | 再测一次血糖 | 01-07 12:20
    过20分钟量一次体温 | 量一次体温 | 01-07 10:40
    后半夜三点换尿不湿 | 换尿不湿 | 01-08 03:00
    下午两点半年终盘点 | 年终盘点 | 01-07 14:30
    三点半导师见面 | 导师见面 | 01-07 15:30
    每天早起六点半喝温水 | 早起喝温水 | 1 day from 01-08 06:30
    元月五号上午九点体检 | 体检 | 2028-01-05 09:00
    早上六点五十升旗 | 升旗 | 01-08 06:50
    明天7.30起床 | 起床 | 01-08 07:30
    后天早晨五点来钟去赶集 | 去赶集 | 01-09 05:00
    两个月后的今天上午9点换滤芯 | 换滤芯 | 03-07 09:00
    等20分钟把粥盛出来 | 把粥盛出来 | 01-07 10:40
    还有半小时开会 | 开会 | 01-07 10:50
    今天之内把报销单交了 | 把报销单交了 | 01-07 11:00
    明天下午四点提醒我打电话谢谢 | 打电话 | 01-08 16:00
    每天中午饭后一点吃胃药 | 饭后吃胃药 | 1 day from 01-07 13:00
    以后每天晚上11点放下手机 | 放下手机 | 1 day from 01-07 23:00
    tomorrow 7.15 bus to the airport | bus to the airport | 01-08 07:15
    tomorrow pm call bank | call bank | 01-08 15:00
    vet appointment Wed 20th at 2pm | vet appointment | 01-20 14:00
  `);
});

describe('words that only resemble a routine or a time', () => {
  testSentences(`
    明天8点问一下班主任 | 问一下班主任 | 01-08 08:00
    明天发放学生证 | 发放学生证 | 01-08 09:00
    明天午睡前吃药 | 午睡前吃药 | 01-08 12:00
    明天带午饭 | 带午饭 | 01-08 09:00
    明天内蒙古出差 | 内蒙古出差 | 01-08 09:00
    明天跟小王说谢谢 | 跟小王说谢谢 | 01-08 09:00
    明天2000字作文 | 2000字作文 | 01-08 09:00
    周一到周五晚上8点复习考试 | 复习考试 | weekdays 12345 from 01-07 20:00
    每日鲜语买两瓶
    24点游戏的代码写完
    还有5分钟的视频没剪
    book dinner with Tom tomorrow | book dinner with Tom | 01-08 09:00
    tomorrow 10 km run | 10 km run | 01-08 09:00
  `);
});
