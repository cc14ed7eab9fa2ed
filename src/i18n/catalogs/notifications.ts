import { defineCatalog } from '../defineCatalog';

export const notifications = defineCatalog({
  en: {
    task: {
      due: 'Due at {{time}}',
      snooze: 'Snoozed from {{time}}',
      followUp: 'Not done yet, due at {{time}}',
    },
    reviewStage: 'Time for review {{stage}} of {{total}}',
    reviewGroup: '{{count}} reviews are due',
    extraReview: 'One more review before ',
    overdue_one: '{{count}} review is overdue',
    overdue_other: '{{count}} reviews are overdue',
    overdueBody: 'A few minutes now keeps it fresh.',
    overdueLastBody: 'This is the last morning notice until you open Cungui.',
    countdown_zero: 'It is today',
    countdown_one: 'It is tomorrow',
    countdown_other: '{{count}} days to go',
    phase: {
      work: 'Back to work for {{minutes}} min ({{cycle}}/{{cycles}})',
      rest: 'Rest for {{minutes}} min ({{cycle}}/{{cycles}})',
      finished: 'Finished. Well done!',
    },
    live: {
      work: 'Work {{cycle}}/{{cycles}}',
      rest: 'Rest {{cycle}}/{{cycles}}',
    },
    alsoToday: 'Also today: ',
    andMore: ' and {{count}} more',
    coverageEnd: {
      title: 'Open the app to keep reminders coming',
      body: 'Some reminders from now on are not scheduled yet.',
    },
    missed_one: '{{count}} reminder did not arrive on time',
    missed_other: '{{count}} reminders did not arrive on time',
    makeUpDay: {
      title: 'Tomorrow is a make-up workday',
      body: 'It is a weekend day marked 班. Check your alarm.',
    },
    tollFreeStart: {
      title: 'Expressways are toll-free from tomorrow',
      body: 'From 00:00, for cars of 7 seats or fewer. The exit time counts.',
    },
    tollFreeEnd: {
      title: 'Toll-free travel ends tomorrow',
      body: 'Leave the expressway by 24:00 tomorrow. The exit time counts.',
    },
    test: {
      title: 'Test reminder',
      body: 'This reminder reached you.',
    },
    actionFailed: {
      title: 'Your tap was not saved',
      body: 'Storage may be full. Open Cungui and try again.',
    },
    labels: {
      channels: {
        sound: 'Reminders',
        vibrate: 'Reminders without sound',
        quiet: 'Reviews in quiet hours',
        liveCountdown: 'Running timer',
      },
      actions: {
        done: 'Done',
        snooze: 'Snooze',
        reviewed: 'Reviewed',
        forgot: 'Forgot',
      },
    },
  },
  zh: {
    task: {
      due: '{{time}} 到点了',
      snooze: '{{time}} 的提醒已推迟到现在',
      followUp: '{{time}} 的提醒还没有完成',
    },
    reviewStage: '该复习了：第 {{stage}} 次，共 {{total}} 次',
    reviewGroup: '有 {{count}} 项该复习了',
    extraReview: '前一晚再复习一遍：',
    overdue_other: '有 {{count}} 项复习已逾期',
    overdueBody: '现在花几分钟，记得更牢。',
    overdueLastBody: '再次打开寸晷之前，这是最后一条晨间提示。',
    countdown_zero: '就是今天',
    countdown_other: '还有 {{count}} 天',
    phase: {
      work: '开始工作 {{minutes}} 分钟（{{cycle}}/{{cycles}}）',
      rest: '休息 {{minutes}} 分钟（{{cycle}}/{{cycles}}）',
      finished: '全部完成，辛苦了！',
    },
    live: {
      work: '工作中 {{cycle}}/{{cycles}}',
      rest: '休息中 {{cycle}}/{{cycles}}',
    },
    alsoToday: '今天还有：',
    andMore: '，另有 {{count}} 项',
    coverageEnd: {
      title: '请打开应用，以继续接收提醒',
      body: '此后的部分提醒还没有排入系统。',
    },
    missed_other: '有 {{count}} 项提醒未能按时送达',
    makeUpDay: {
      title: '明天调休上班',
      body: '明天虽是周末，但要上班，记得定好闹钟。',
    },
    tollFreeStart: {
      title: '明天起高速免费',
      body: '0 点起，7 座及以下小型客车免费，以驶离出口的时间为准。',
    },
    tollFreeEnd: {
      title: '高速免费明天结束',
      body: '请在明天 24 点前驶离高速，以驶离出口的时间为准。',
    },
    test: {
      title: '测试提醒',
      body: '这条提醒已顺利送达。',
    },
    actionFailed: {
      title: '刚才的操作没有保存',
      body: '存储空间可能已满，请打开寸晷重试。',
    },
    labels: {
      channels: {
        sound: '提醒',
        vibrate: '无声提醒',
        quiet: '免打扰时段的复习',
        liveCountdown: '进行中的计时',
      },
      actions: {
        done: '完成',
        snooze: '稍后提醒',
        reviewed: '已复习',
        forgot: '忘记了',
      },
    },
  },
});
