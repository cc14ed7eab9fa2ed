import { defineCatalog } from '../defineCatalog';

export const shell = defineCatalog({
  en: {
    tabs: {
      Today: 'Today',
      ReviewTab: 'Review',
      TasksTab: 'Tasks',
      ToolsTab: 'Tools',
      MineTab: 'Mine',
    },
    acknowledge: 'Got it',
    settings: 'Settings',
    remindersOff: 'Reminders are off',
    schedulingFailed: 'Some reminders could not be scheduled',
    scheduledUntil: 'Reminders are scheduled until {{time}}',
    mayBeLate: 'Exact alarms are off, so reminders may be late',
    damaged_one: '{{count}} damaged record was set aside. The rest are intact.',
    damaged_other:
      '{{count}} damaged records were set aside. The rest are intact.',
    missed: {
      banner_one: '{{count}} reminder may have been missed',
      banner_other: '{{count}} reminders may have been missed',
      show: 'Show',
      title: 'Missed reminders',
      message:
        'These fell due while the phone had no alarm for them. Reminders are scheduled again now.',
    },
    permission: {
      title: 'Allow notifications',
      message:
        'Cungui reminds you through notifications, so it needs your permission to show them. They are made on this device and are never adverts.',
    },
    crash: {
      title: 'This screen stopped working',
      hint: 'Your records and reminders are safe.',
      action: 'Back to Today',
    },
    loadFailure: {
      title: 'Your data could not be opened',
      readFailed:
        'Storage could not be read. Nothing was changed, and scheduled reminders are still in place.',
      newerVersion:
        'A newer Cungui saved this data. Update the app to open it. Nothing was changed.',
    },
  },
  zh: {
    tabs: {
      Today: '今日',
      ReviewTab: '复习',
      TasksTab: '任务',
      ToolsTab: '工具',
      MineTab: '我的',
    },
    acknowledge: '知道了',
    settings: '去设置',
    remindersOff: '提醒已关闭',
    schedulingFailed: '部分提醒未能排入系统',
    scheduledUntil: '提醒已排到 {{time}}',
    mayBeLate: '未开启精确闹钟，提醒可能会延迟',
    damaged_other: '有 {{count}} 条记录已损坏并被隔离，其余记录完好。',
    missed: {
      banner_other: '可能错过了 {{count}} 项提醒',
      show: '查看',
      title: '错过的提醒',
      message: '以下提醒到点时，手机里没有对应的闹钟。之后的提醒已重新排好。',
    },
    permission: {
      title: '允许通知',
      message:
        '寸晷通过通知来提醒你，因此需要通知权限。通知全部在本机生成，不会有广告。',
    },
    crash: {
      title: '这个页面出了问题',
      hint: '你的记录和提醒都不受影响。',
      action: '回到今日',
    },
    loadFailure: {
      title: '无法打开数据',
      readFailed: '读取存储失败。数据没有被改动，已排好的提醒仍然有效。',
      newerVersion:
        '这些数据由更新版本的寸晷保存，请更新应用。数据没有被改动。',
    },
  },
});
