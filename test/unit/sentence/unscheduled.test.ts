import { testSentences } from './sentenceTable';

describe('Chinese text with no definite time', () => {
  testSentences(`
    买3斤苹果
    快一点
    十分重要
    三点建议
    3号线
    看《明天会更好》
    复习第三章第2节
    背50个单词
    写一篇关于春节的作文
    买2号电池和3段奶粉
    少放一点盐
    给孩子买六一礼物
    整理Q3销售数据
    升级到v2.10版本
    有空去看看爷爷
    过几天再说
    初一十五上香
    坐302路到人民医院
    买两斤五花肉一点葱
    中山路18号取件
    取件码8-2-3015
    把昨天的会议纪要发出去
    3.15消费者活动策划
    方案还有两点需要确认
    第二点要改一下
    利率3点5
    一会儿给妈回电话
    周杰伦演唱会抢票
    给周一鸣发合同
    看看明天天气怎么样
    看一下周五的排期
    跑步5公里30分钟
    三天两夜旅游攻略
    12月份的发票整理一下
    打电话13812345678
    iPhone 17 降价了看看
    比分2:1
    转500给二姐
    做完五三第42页
    高一三班家长群接龙
    宝宝6个月的时候加辅食
    买一点水果和两瓶奶
    双周会纪要归档
    跟进上周的客户投诉
    重点看第3、4章
    15:00开会15:30打电话
    加95号汽油
    去4S店做5000公里保养
    早点回家
    明天上午或下午去银行
    1月15日周三开会
    下周3点开会
    下个月第一个周六同学会
    一周跑三次步
    一天一个苹果
    周末作业没写完
    今天明天都要浇花
    饭后半小时吃药
    下班后1小时去健身
    找王国庆签字
    五一广场取货
    农历十三月初一
    把闹钟调慢5分钟
    打印两份简历
    还室友38块
    买130码的秋裤
    一年级语文上册练习册
    把上个月的账对一下
    审批3个采购单
    这几点都要落实
    有时间把阳台收拾一下
    换5号电池
    双十一清单
    刷两套真题
    买一箱六个核桃
    火开小一点
    更新12月考勤表
    联系三号楼的王师傅
    改天约老张喝茶
    快递放2号柜
  `);
});

describe('English text with no definite time', () => {
  testSentences(`
    buy 2 apples
    May I
    sat exam
    Read chapter 5
    buy sun cream
    March for climate posters
    write the weekly report
    add 1/2 cup of sugar
    meet at 221 Baker Street
    look at 3 apartments
    follow up with Dana next week
    Ask April about the 2 invoices
    call NY office 9am EST
    fix bug 1234 in module 2
    I am at the gym
    room 101 on the 3rd floor
    5 minute plank
    do problems 3-7 on page 120
    buy size 5 nappies
    update the 2027 roadmap
    second opinion on the quote
    night cream and day cream
    I may 2x the order
    watch 60 Minutes
    buy a 2 in 1 laptop
    see if Tuesday or Wednesday works
    take meds at 8am and 8pm daily
    oven at 180 for 25 min
    thermostat at 20 degrees
    read John 3:16
    email Prof. Day about lecture 12
    nap for 20 minutes
    2 dozen eggs, 1 gallon milk
    review last month's numbers
    order a second monitor
    read pages 10 to 25
    get 9 volt batteries
    fix the 404 on the pricing page
    reply to Monday's email
    sort the March receipts
  `);
});

describe('a repeat that a task cannot store', () => {
  testSentences(`
    每天早晚各刷一次牙
    每年体检一次
    每天8点和20点吃药
    每月1号和15号对账
    工作日每2小时起来走走
    pills twice a day
    all-hands first Monday of every month
    每周的周报模板改一下
    整理每日站会记录
    renew domain every year
  `);
});

describe('an impossible date or time', () => {
  testSentences(`
    2月30日交税
    明天25点开会
    meet on Feb 30 at 3pm
    4月31号交房
    8点70起床
    13月1号交表
    meeting at 13pm
    lunch at 25:00
    2020年农历闰四月三十
  `);
});
