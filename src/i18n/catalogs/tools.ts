import { defineCatalog } from '../defineCatalog';

export const tools = defineCatalog({
  en: {
    calculators: 'Calculators',
    Special: {
      title: 'Special tasks',
      detail: 'Work and rest in timed cycles',
    },
    Holidays: {
      title: 'Holiday calendar',
      detail: 'Days off, make-up days and free roads',
    },
    LeavePlanner: {
      title: 'Leave planner',
      detail: 'The longest break for your leave days',
    },
    Other: { title: 'Other', detail: 'Classical essays and life tips' },
    Span: { title: 'Date span', detail: 'How long between two dates' },
    Offset: { title: 'Date offset', detail: 'Count forwards or backwards' },
    Age: { title: 'Age', detail: 'Zodiac, star sign and lunar birthday' },
  },
  zh: {
    calculators: '计算器',
    Special: { title: '特殊任务', detail: '工作与休息交替计时' },
    Holidays: { title: '节假日日历', detail: '放假、调休与高速免费' },
    LeavePlanner: { title: '拼假助手', detail: '请几天假，休最长的假期' },
    Other: { title: '其他', detail: '古文赏析与生活常识' },
    Span: { title: '日期间隔', detail: '两个日期相差多少天' },
    Offset: { title: '日期推算', detail: '往前或往后推算日期' },
    Age: { title: '年龄计算', detail: '周岁、虚岁、生肖与农历生日' },
  },
});
