import { defineCatalog } from '../defineCatalog';
import { autostart } from './checkupAutostart';

export const checkup = defineCatalog({
  en: {
    hint: 'Find what could stop a reminder',
    problemCount_one: '{{count}} setting needs attention',
    problemCount_other: '{{count}} settings need attention',
    introduction:
      'Your phone decides whether a reminder appears. Cungui cannot read every setting, so go through the list and send a test.',
    schedule: {
      titles: {
        blocked: 'Reminders cannot appear',
        complete: 'All upcoming reminders are scheduled',
        empty: 'No reminders to schedule',
        failed: 'The phone refused some reminders',
      },
      hints: {
        blocked: 'Turn on the settings marked below.',
        complete: 'The settings below decide whether they reach you.',
        empty: 'Add a task or a review item, or send a test.',
        failed: 'Cungui tries again each time you open it.',
        partial:
          'A phone holds a limited number. Open Cungui before then to schedule more.',
      },
    },
    test: {
      send: 'Send a test reminder',
      scheduled:
        'The test is due in {{seconds}} seconds. Lock the screen and see whether it arrives.',
      blocked: 'Notifications are blocked. Turn them on, then test again.',
      failed: 'The phone refused the test reminder. Try again.',
    },
    allow: 'Allow',
    openSettings: 'Open settings',
    openSettingsFailed:
      'That page could not be opened. Find Cungui in the Settings app.',
    unreadable: 'Check this yourself',
    items: {
      permission: {
        title: 'Notification permission',
        ok: 'Allowed',
        problem: 'Not allowed',
        reason: 'Without it, no reminder can appear.',
      },
      channels: {
        title: 'Notification categories',
        ok: 'None is blocked',
        problem: 'A category is blocked',
        reason:
          'A blocked category hides its reminders, even when notifications are allowed.',
      },
      exactAlarms: {
        title: 'Exact alarms',
        ok: 'On',
        problem: 'Off',
        reason:
          'Without “Alarms & reminders”, Android can deliver a reminder late.',
      },
      batteryOptimization: {
        title: 'Battery optimisation',
        ok: 'Cungui is exempt',
        problem: 'Applies to Cungui',
        reason:
          'It can hold back reminders while the phone is idle. Choose “Unrestricted” or “Don’t optimise” for Cungui.',
      },
    },
    autostart: autostart.en,
    doNotDisturb: {
      android: {
        title: 'Do Not Disturb',
        reason:
          'It can silence or hide reminders. Let Cungui override it, and allow notifications on the lock screen.',
      },
      ios: {
        title: 'Focus and Scheduled Summary',
        reason:
          'Both can hold back reminders. Allow Cungui in each Focus, choose Immediate Delivery and keep Time Sensitive Notifications on.',
      },
    },
  },
  zh: {
    hint: '排查可能拦截提醒的设置',
    problemCount_other: '{{count}} 项设置需要留意',
    introduction:
      '提醒能否出现由手机系统决定。有些设置寸晷读取不到，请逐项检查，再发一条测试提醒。',
    schedule: {
      titles: {
        blocked: '提醒目前无法显示',
        complete: '接下来的提醒已全部排入系统',
        empty: '暂时没有待发的提醒',
        failed: '系统拒绝了部分提醒',
      },
      hints: {
        blocked: '请开启下方标出的设置。',
        complete: '能否送达，还取决于下方的设置。',
        empty: '可以添加任务或记忆内容，也可以先发一条测试提醒。',
        failed: '每次打开寸晷都会重试。',
        partial: '手机能保存的提醒数量有限，请在此之前打开寸晷，以便继续排入。',
      },
    },
    test: {
      send: '发送测试提醒',
      scheduled: '测试提醒将在 {{seconds}} 秒后发出，请锁屏看看能否收到。',
      blocked: '通知已被关闭，请开启后再测试。',
      failed: '系统拒绝了测试提醒，请重试。',
    },
    allow: '允许',
    openSettings: '打开设置',
    openSettingsFailed: '无法打开该页面，请在系统设置中找到寸晷。',
    unreadable: '需自行确认',
    items: {
      permission: {
        title: '通知权限',
        ok: '已允许',
        problem: '未允许',
        reason: '所有提醒都要靠这项权限才能显示。',
      },
      channels: {
        title: '通知类别',
        ok: '均未关闭',
        problem: '有类别被关闭',
        reason: '如果关闭某个类别，即使允许了通知，这一类提醒也不会显示。',
      },
      exactAlarms: {
        title: '精确闹钟',
        ok: '已开启',
        problem: '未开启',
        reason: '如果关闭“闹钟和提醒”权限，系统可能推迟提醒。',
      },
      batteryOptimization: {
        title: '电池优化',
        ok: '寸晷不受限制',
        problem: '寸晷受到限制',
        reason:
          '电池优化可能在手机闲置时拦下提醒，将寸晷设为“无限制”或“不优化”即可避免。',
      },
    },
    autostart: autostart.zh,
    doNotDisturb: {
      android: {
        title: '勿扰模式',
        reason:
          '勿扰模式会让提醒静音或不显示。请允许寸晷在勿扰时提醒，并允许锁屏通知。',
      },
      ios: {
        title: '专注模式与定时推送摘要',
        reason:
          '两者都可能推迟提醒。请在各个专注模式中允许寸晷，选择“立即推送”，并保持“即时通知”开启。',
      },
    },
  },
});
