import { defineCatalog } from '../defineCatalog';

export const mine = defineCatalog({
  en: {
    subtitle: 'No account. Your records stay on this device.',
    sections: {
      display: 'Display',
      reminders: 'Reminders',
      data: 'Your data',
      privacy: 'Privacy',
      about: 'About',
    },
    choices: { theme: 'Theme', textSize: 'Text size', language: 'Language' },
    options: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
      S: 'S',
      M: 'M',
      L: 'L',
      zh: '中文',
      en: 'English',
    },
    switches: {
      soundOn: { label: 'Sound', hint: 'Reminders play the default sound' },
      quietHoursOn: {
        label: 'Quiet hours',
        hint: 'Reviews arrive on time without sound or vibration. Tasks and timers are not silenced.',
      },
      makeUpDayNoticeOn: {
        label: 'Make-up workday notice',
        hint: 'At 20:00 the evening before',
      },
      tollFreeNoticeOn: {
        label: 'Toll-free notice',
        hint: 'At 09:00 the day before the first and the last free day',
      },
      diagnosticsOn: {
        label: 'Diagnostics',
        hint: 'Keeps error codes on this device. Turning it off clears the log.',
      },
    },
    quietHours: {
      label: 'Hours',
      sameTime: 'Choose different start and end times',
    },
    pages: {
      checkup: 'Reminder check-up',
      diagnostics: 'Diagnostics log',
      licences: 'Licences and credits',
      privacy: 'Privacy policy',
      terms: 'Terms of use',
    },
    version: 'Version',
    diagnostics: {
      summary:
        'The log holds times, error codes, screen names and the app and system versions. It leaves this device only if you share it.',
      share: 'Share log',
      shareFailed: 'The share sheet could not be opened. Try again.',
      empty: {
        title: 'No errors recorded',
        hint: 'If something goes wrong, its code appears here.',
      },
      off: {
        title: 'Diagnostics is off',
        hint: 'Turn it on in Mine to record error codes.',
      },
    },
  },
  zh: {
    subtitle: '无需账号，记录只保存在本机',
    sections: {
      display: '显示',
      reminders: '提醒',
      data: '数据',
      privacy: '隐私',
      about: '关于',
    },
    choices: { theme: '主题', textSize: '字号', language: '语言' },
    options: {
      system: '跟随系统',
      light: '浅色',
      dark: '深色',
      S: '小',
      M: '中',
      L: '大',
      zh: '中文',
      en: 'English',
    },
    switches: {
      soundOn: { label: '提示音', hint: '提醒时播放系统默认提示音' },
      quietHoursOn: {
        label: '免打扰时段',
        hint: '复习提醒照常送达，但不响铃、不振动；任务和计时不受影响。',
      },
      makeUpDayNoticeOn: { label: '调休上班提醒', hint: '前一天 20:00 提醒' },
      tollFreeNoticeOn: {
        label: '高速免费提醒',
        hint: '免费首日和最后一日的前一天 09:00 提醒',
      },
      diagnosticsOn: {
        label: '诊断',
        hint: '在本机记录错误代码，关闭后会清空日志。',
      },
    },
    quietHours: { label: '时段', sameTime: '开始和结束时间不能相同' },
    pages: {
      checkup: '提醒体检',
      diagnostics: '诊断日志',
      licences: '开源许可与致谢',
      privacy: '隐私政策',
      terms: '使用条款',
    },
    version: '版本',
    diagnostics: {
      summary:
        '日志只包含时间、错误代码、页面名称以及应用和系统版本。除非你主动分享，它不会离开本机。',
      share: '分享日志',
      shareFailed: '无法打开分享面板，请重试。',
      empty: {
        title: '没有错误记录',
        hint: '出现问题时，错误代码会显示在这里。',
      },
      off: {
        title: '诊断已关闭',
        hint: '在“我的”中开启后，才会记录错误代码。',
      },
    },
  },
});
