import { defineCatalog } from '../defineCatalog';

export const backup = defineCatalog({
  en: {
    newPhoneNote:
      'Records are not part of system backups or phone transfers. A new phone needs an export from this one.',
    lists: {
      countdowns: 'Countdowns',
      memoryItems: 'Review items',
      specialPlans: 'Work/rest plans',
      specialSessions: 'Work/rest runs',
      tasks: 'Tasks',
    },
    export: {
      label: 'Export data',
      hint: 'All records and settings in one file',
      failed: 'The export failed. Free some storage and try again.',
      oversized: {
        title: 'This export cannot be imported',
        message:
          'The file is complete, but it is over the import limit of {{megabytes}} MB. Delete completed tasks or finished review items, then export again.',
      },
    },
    import: {
      label: 'Import data',
      hint: 'Restore from an exported file',
      title: 'Import this backup?',
      message:
        'It replaces every record and setting on this device, which cannot be undone. VIP is not affected.',
      exportedAt: 'Exported',
      confirm: 'Replace my data',
      done: 'Backup imported',
      refused: 'Nothing was imported',
    },
    wipe: {
      label: 'Wipe all data',
      first: {
        title: 'Wipe all data?',
        message:
          'This deletes every record, reminder and setting, the saved location and the diagnostics log. VIP is kept, and wiping does not cancel a subscription.',
        confirm: 'Continue',
      },
      second: {
        title: 'This cannot be undone',
        message: 'Only a file that you exported can bring your records back.',
        confirm: 'Wipe everything',
      },
      done: 'All data was wiped',
      failed: 'Not everything could be wiped. Try again.',
    },
    errors: {
      duplicateId:
        'Record {{position}} of {{list}} has the same id as an earlier one: “{{label}}”.',
      empty: 'This file is empty.',
      format: ' It must look like {{example}}, in the years 1900 to 2100.',
      garbledText:
        'The text in this file was damaged by a wrong encoding. Import the original export instead.',
      invalidField: 'The field {{field}} is not valid.',
      invalidRecord:
        'The field {{field}} is missing or not valid in record {{position}} of {{list}}: “{{label}}”.',
      newerVersion:
        'A newer Cungui made this backup. Please update the app to import it.',
      notBackup: 'This is not a Cungui backup.',
      notJson:
        'This file is not complete JSON. It may have been cut off or edited.',
      notUtf8:
        'This file is not UTF-8 text. Choose the original export, or save it with the UTF-8 encoding.',
      secondActiveSession:
        'Only one run can be unfinished. Check the field {{field}} in record {{position}} of {{list}}: “{{label}}”.',
      tooLarge: 'This file is larger than {{megabytes}} MB.',
      unreadable:
        'This file could not be read. Save it to this device and try again.',
    },
  },
  zh: {
    newPhoneNote:
      '记录不会进入系统备份，也不会随换机工具迁移。换手机前请先导出，再到新手机上导入。',
    lists: {
      countdowns: '倒数日',
      memoryItems: '记忆内容',
      specialPlans: '工作休息计划',
      specialSessions: '计时记录',
      tasks: '任务',
    },
    export: {
      label: '导出数据',
      hint: '把全部记录和设置存为一个文件',
      failed: '导出失败，请清理存储空间后重试。',
      oversized: {
        title: '这份导出文件无法再导入',
        message:
          '文件内容完整，但超过了 {{megabytes}} MB 的导入上限。请删除已完成的任务或记忆内容后重新导出。',
      },
    },
    import: {
      label: '导入数据',
      hint: '从导出的文件恢复',
      title: '导入这份备份？',
      message: '本机的全部记录和设置都会被替换，且无法撤销。VIP 不受影响。',
      exportedAt: '导出时间',
      confirm: '替换本机数据',
      done: '备份已导入',
      refused: '未导入任何内容',
    },
    wipe: {
      label: '清除全部数据',
      first: {
        title: '清除全部数据？',
        message:
          '将删除所有记录、提醒和设置，以及保存的位置和诊断日志。VIP 会保留，清除数据不会取消订阅。',
        confirm: '继续',
      },
      second: {
        title: '此操作无法撤销',
        message: '清除后，只能通过之前导出的文件找回记录。',
        confirm: '全部清除',
      },
      done: '数据已全部清除',
      failed: '数据未能全部清除，请重试。',
    },
    errors: {
      duplicateId:
        '{{list}} 第 {{position}} 条记录的 id 与前面的记录重复：“{{label}}”。',
      empty: '这个文件是空的。',
      format: '格式应如 {{example}}，年份须在 1900 至 2100 之间。',
      garbledText: '文件中的文字因编码错误变成了乱码，请导入最初导出的文件。',
      invalidField: '字段 {{field}} 的内容无效。',
      invalidRecord:
        '{{list}} 第 {{position}} 条记录的字段 {{field}} 缺失或无效：“{{label}}”。',
      newerVersion: '这份备份来自更新版本的寸晷，请先更新应用。',
      notBackup: '这不是寸晷的备份文件。',
      notJson: '文件不是完整的 JSON，可能被截断或改动过。',
      notUtf8:
        '文件不是 UTF-8 文本。请选择最初导出的文件，或用 UTF-8 编码另存后重试。',
      secondActiveSession:
        '同时只能有一次未结束的计时，请检查 {{list}} 第 {{position}} 条记录的字段 {{field}}：“{{label}}”。',
      tooLarge: '文件超过 {{megabytes}} MB。',
      unreadable: '无法读取这个文件，请先把它保存到本机再试。',
    },
  },
});
