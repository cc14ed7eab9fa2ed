import type { Language } from '../../types/settings';

export const CREDITS: Record<Language, string> = {
  en: `
## Content and data

- The essays are in the public domain. Some texts come from the chinese-poetry collection by JackeyGao.
- Appreciations and life tips were written by an AI model for this app. A tip names the authority that its main facts were checked against.
- The reading font is a subset of Noto Serif SC, by Adobe and Google.
- Lunar months and solar terms were generated with tyme4ts by 6tail. Two dates follow the Hong Kong Observatory's tables instead.
- Holidays come from State Council notices, as collected in holiday-cn by NateScarlet.
- Toll-free periods follow the standing national rule, 国发〔2012〕37号, and published reports.
- Sunrise and sunset are computed with SunCalc by Volodymyr Agafonkin.
`,
  zh: `
## 内容与数据

- 古文原文均属公有领域，部分文本取自 JackeyGao 的 chinese-poetry 数据集。
- 赏析和生活常识由 AI 模型为本应用撰写。生活常识文末注明了核对主要事实时依据的来源。
- 阅读字体是 Noto Serif SC 的子集，由 Adobe 与 Google 制作。
- 农历月份和节气由 6tail 的 tyme4ts 生成，其中两个日期以香港天文台的对照表为准。
- 节假日安排来自国务院的放假通知，由 NateScarlet 的 holiday-cn 整理。
- 高速免费时段依据国发〔2012〕37号文件及公开报道。
- 日出日落时间使用 Volodymyr Agafonkin 的 SunCalc 计算。
`,
};
