import { defineCatalog } from '../defineCatalog';

export const backup = defineCatalog({
  en: {
    errors: {
      duplicateId:
        'Record {{position}} of {{list}} has the same id as an earlier one: “{{label}}”.',
      empty: 'This file is empty.',
      invalidField: 'The field {{field}} is not valid.',
      invalidRecord:
        'The field {{field}} is missing or not valid in record {{position}} of {{list}}: “{{label}}”.',
      newerVersion:
        'A newer Cungui made this backup. Please update the app to import it.',
      notBackup: 'This is not a Cungui backup.',
      notJson:
        'This file is not complete JSON. It may have been cut off or edited.',
      notUtf8: 'This file is not UTF-8 text. Save it as UTF-8 and try again.',
      secondActiveSession:
        'Only one run can be unfinished. Check the field {{field}} in record {{position}} of {{list}}: “{{label}}”.',
      tooLarge: 'This file is larger than {{megabytes}} MB.',
    },
  },
  zh: {
    errors: {
      duplicateId:
        '{{list}} 第 {{position}} 条记录的 id 与前面的记录重复：“{{label}}”。',
      empty: '这个文件是空的。',
      invalidField: '字段 {{field}} 的内容无效。',
      invalidRecord:
        '{{list}} 第 {{position}} 条记录的字段 {{field}} 缺失或无效：“{{label}}”。',
      newerVersion: '这份备份来自更新版本的寸晷，请先更新应用。',
      notBackup: '这不是寸晷的备份文件。',
      notJson: '文件不是完整的 JSON，可能被截断或改动过。',
      notUtf8: '文件不是 UTF-8 文本，请另存为 UTF-8 后重试。',
      secondActiveSession:
        '同时只能有一次未结束的计时，请检查 {{list}} 第 {{position}} 条记录的字段 {{field}}：“{{label}}”。',
      tooLarge: '文件超过 {{megabytes}} MB。',
    },
  },
});
