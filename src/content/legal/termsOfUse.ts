import { FREE_LIMITS } from '../../domain/vip/freeLimits';
import { OFFLINE_TRUST_DAYS } from '../../domain/vip/vipStatus';
import type { Language } from '../../types/settings';

const { essays, memoryItems, specialPlans, tasks } = FREE_LIMITS;

export const TERMS_OF_USE: Record<Language, string> = {
  en: `
These terms apply when you use Cungui, together with the terms of the store where you got it. On Apple devices that includes Apple's standard licensed application end user licence agreement.

## Free use

Without paying you can have ${tasks} active tasks, ${memoryItems} active review items and ${specialPlans} work/rest plan, and read the first ${essays} essays. Countdowns, the calendar, the calculators and life tips are free.

## VIP

VIP removes those limits. It is a monthly subscription, sold by the App Store or Google Play at the price shown before you confirm, and cannot be bought on a device that has neither store.

- It renews automatically each month unless you cancel at least 24 hours before the period ends.
- Cancel in Mine, under Manage subscription, or in your store account. VIP continues to the end of the paid period.
- Wiping your data or uninstalling the app does not cancel it.
- The store handles refunds under its own rules.
- On another device with the same store account, use Restore. A purchase does not carry over between the two stores.
- Without an answer from the store, VIP holds for ${OFFLINE_TRUST_DAYS} days after the last check. It resumes when the store confirms it.

When VIP ends, your records stay editable and keep reminding you. The free limits then apply to new and re-activated records, and to essays.

## Reminders

Your phone delivers the reminders. Permissions, battery saving, Do Not Disturb and the system's limit on scheduled notifications can delay or stop them. Use the Reminder check-up and open the app regularly. For medicine or anything else that matters to health or safety, keep a second reminder too.

## Your data

Your records belong to you and exist only on your device. The developer has no copy and cannot recover them, so export a backup regularly and before you change phones.

## Calendar and articles

Holiday schedules arrive with app updates. Most toll-free periods are derived from the standing national rule. Official notices take precedence.

Appreciations and life tips were written by an AI model. They are general information, not medical, legal or financial advice.

## Your rights

The app is provided as it is, to the extent that the law allows. Nothing here limits your rights as a consumer. These terms change only with an app update. For questions, use the developer contact on the store page.
`,
  zh: `
使用寸晷即适用本条款，以及你下载本应用的商店的条款。在 Apple 设备上，还适用 Apple 的标准《获许可应用程序最终用户许可协议》。

## 免费使用

免费版可以有 ${tasks} 个进行中的任务、${memoryItems} 条进行中的记忆内容和 ${specialPlans} 个工作休息计划，并可阅读前 ${essays} 篇古文。倒数日、日历、计算器和生活常识均免费。

## VIP

VIP 取消上述限制。它是按月订阅的服务，由 App Store 或 Google Play 按你确认前显示的价格销售；没有这两个商店的设备无法购买。

- 除非在当前周期结束前至少 24 小时取消，订阅将按月自动续费。
- 可在“我的 → 管理订阅”或商店账号中取消。取消后，VIP 持续到已付费的周期结束。
- 清除数据或卸载应用不会取消订阅。
- 退款由商店按其规则处理。
- 在登录同一商店账号的其他设备上，请使用“恢复购买”。两个商店的购买互不通用。
- 商店没有响应时，VIP 自上次确认起保留 ${OFFLINE_TRUST_DAYS} 天，商店再次确认后即恢复。

VIP 到期后，已有记录仍可编辑，也照常提醒；新建或重新启用记录以及阅读古文时，适用免费版的限制。

## 提醒

提醒由手机系统送达。权限、省电策略、勿扰模式以及系统对待发通知数量的限制，都可能使提醒延迟或无法送达。请使用“提醒体检”，并经常打开应用。服药等关系健康和安全的事项，请同时设置其他提醒方式。

## 你的数据

记录归你所有，只存在于你的设备上。开发者没有副本，也无法帮你找回。请定期导出备份，换手机前务必导出。

## 日历与文章

节假日安排随应用更新提供。多数高速免费时段是按现行国家规定推算的，请以官方通知为准。

赏析和生活常识由 AI 模型撰写，仅供一般参考，不构成医疗、法律或财务建议。

## 你的权利

在法律允许的范围内，本应用按现状提供。本条款不限制你依法享有的消费者权利，且只随应用更新而变更。如有疑问，请通过商店页面联系开发者。
`,
};
