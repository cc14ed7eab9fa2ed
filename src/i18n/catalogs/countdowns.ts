import { defineCatalog } from '../defineCatalog';

export const countdowns = defineCatalog({
  en: {
    title: 'Countdowns',
    add: 'Add countdown',
    addFromDate: 'Add as countdown',
    daysLeft_one: '{{count}} day',
    daysLeft_other: '{{count}} days',
    yearly: 'Yearly',
    empty: {
      title: 'No countdowns yet',
      hint: 'Count the days to an exam, a trip or a lunar birthday.',
      action: 'Add your first',
    },
    editor: {
      newTitle: 'New countdown',
      editTitle: 'Edit countdown',
      titlePlaceholder: 'Exam, trip, birthday…',
      targetDate: 'Target date',
      repeatYearly: 'Repeat yearly',
      lunar: 'Lunar date',
      lunarHint: 'Pick the date, and repeat it, by the lunar calendar',
      lunarRule:
        'In years without this leap month or 30th day, it falls in the ordinary month or on the 29th.',
      notices: 'Notify me at {{time}}',
      onTheDay: 'On the day',
      daysBefore_one: '{{count}} day before',
      daysBefore_other: '{{count}} days before',
    },
    delete: {
      title: 'Delete this countdown?',
      message: '“{{title}}” and its notices will be removed.',
    },
  },
  zh: {
    title: '倒数日',
    add: '添加倒数日',
    addFromDate: '添加为倒数日',
    daysLeft_other: '还有 {{count}}\u00A0天',
    yearly: '每年',
    empty: {
      title: '还没有倒数日',
      hint: '考试、旅行、农历生日，重要的日子都可以记在这里。',
      action: '添加第一个',
    },
    editor: {
      newTitle: '新建倒数日',
      editTitle: '编辑倒数日',
      titlePlaceholder: '考试、旅行、生日……',
      targetDate: '目标日期',
      repeatYearly: '每年重复',
      lunar: '按农历',
      lunarHint: '按农历选择日期，并按农历重复',
      lunarRule:
        '没有这个闰月的年份按同名的普通月份算；没有三十的月份按廿九算。',
      notices: '在 {{time}} 提醒我',
      onTheDay: '当天',
      daysBefore_other: '提前 {{count}}\u00A0天',
    },
    delete: {
      title: '删除这个倒数日？',
      message: '“{{title}}”及其提醒将被删除。',
    },
  },
});
