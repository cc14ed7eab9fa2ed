import { defineCatalog } from '../defineCatalog';

const toOrderedList = (...steps: string[]): string =>
  steps.map((step, index) => `${index + 1}. ${step}`).join('\n');

const LOCK_STEP = {
  en: 'In Recents, lock Cungui’s card so that “Clear all” skips it.',
  zh: '在最近任务中锁定寸晷，避免被一键清理。',
};

const MANUAL_LAUNCH_STEP = {
  en: 'Turn off “Manage automatically” for Cungui, then turn on Auto-launch, Secondary launch and Run in background.',
  zh: '关闭寸晷的“自动管理”，再打开“允许自启动”“允许关联启动”和“允许后台活动”。',
};

/** Each entry of `steps` is Markdown. */
export const autostart = defineCatalog({
  en: {
    title: 'Autostart',
    reason:
      'Many phones drop an app’s reminders after a restart, or once it is swiped away, unless it may start by itself.',
    maker: 'Phone maker',
    makers: {
      xiaomi: 'Xiaomi',
      huawei: 'Huawei',
      honor: 'Honor',
      oppo: 'OPPO',
      vivo: 'vivo',
      other: 'Other',
    },
    steps: {
      xiaomi: toOrderedList(
        'Open Settings → Apps → Manage apps → Cungui.',
        'Turn on Autostart, and set Battery saver to “No restrictions”.',
        LOCK_STEP.en,
      ),
      huawei: toOrderedList(
        'Open Settings → Apps & services → App launch.',
        MANUAL_LAUNCH_STEP.en,
        LOCK_STEP.en,
      ),
      honor: toOrderedList(
        'Open Settings → Apps → App launch.',
        MANUAL_LAUNCH_STEP.en,
        LOCK_STEP.en,
      ),
      oppo: toOrderedList(
        'Open Settings → Apps → App management → Cungui → Battery usage.',
        'Turn on “Allow auto launch” and “Allow background activity”.',
        LOCK_STEP.en,
      ),
      vivo: toOrderedList(
        'Open Settings → Apps & permissions → Permission management → Autostart, and turn on Cungui.',
        'Under Battery → Background power consumption management, allow high background power use for Cungui.',
        LOCK_STEP.en,
      ),
      other: toOrderedList(
        'Open Settings → Apps → Cungui.',
        'Allow autostart and background activity, if your phone has these switches.',
      ),
    },
    menuNames:
      'Menu names differ between system versions. If one is missing, search Settings for “autostart” or “launch”.',
  },
  zh: {
    title: '自启动',
    reason: '不允许自启动时，许多手机会在重启或划掉应用后丢掉它的提醒。',
    maker: '手机品牌',
    makers: {
      xiaomi: '小米',
      huawei: '华为',
      honor: '荣耀',
      oppo: 'OPPO',
      vivo: 'vivo',
      other: '其他',
    },
    steps: {
      xiaomi: toOrderedList(
        '打开“设置 → 应用设置 → 应用管理 → 寸晷”。',
        '打开“自启动”，并将“省电策略”设为“无限制”。',
        LOCK_STEP.zh,
      ),
      huawei: toOrderedList(
        '打开“设置 → 应用和服务 → 应用启动管理”。',
        MANUAL_LAUNCH_STEP.zh,
        LOCK_STEP.zh,
      ),
      honor: toOrderedList(
        '打开“设置 → 应用 → 应用启动管理”。',
        MANUAL_LAUNCH_STEP.zh,
        LOCK_STEP.zh,
      ),
      oppo: toOrderedList(
        '打开“设置 → 应用 → 应用管理 → 寸晷 → 耗电管理”。',
        '打开“允许应用自启动”和“允许完全后台行为”。',
        LOCK_STEP.zh,
      ),
      vivo: toOrderedList(
        '打开“设置 → 应用与权限 → 权限管理 → 自启动”，开启寸晷。',
        '在“电池 → 后台耗电管理”中，允许寸晷后台高耗电。',
        LOCK_STEP.zh,
      ),
      other: toOrderedList(
        '打开“设置 → 应用 → 寸晷”。',
        '如有“自启动”或“后台活动”开关，请将其打开。',
      ),
    },
    menuNames: '菜单名称因系统版本而异。找不到时，请在设置中搜索“启动”。',
  },
});
