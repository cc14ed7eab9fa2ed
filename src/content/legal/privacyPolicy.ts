import { LOG_LIMITS } from '../../domain/validation/limits';
import type { Language } from '../../types/settings';

export const PRIVACY_POLICY: Record<Language, string> = {
  en: `
Cungui has no account, server, advertising or analytics. It sends nothing to its developer.

## Your records

Countdowns, review items, tasks, work/rest plans, their history and your settings are stored only on this device. They are left out of system backups and phone-to-phone transfers.

An export is a file that you send wherever you choose. It is not encrypted, so anyone who has it can read your records. It holds no location, purchase or diagnostics data. To import, the app reads only the file that you pick.

## Notifications

Reminders are scheduled on this device. Their titles and notes can appear on the lock screen, depending on your system settings.

## Location

The app asks for your approximate location only after you tap the sunrise and sunset chip, and reads it only while the app is open. It keeps one position, rounded to about a kilometre, and computes the times on the device. Withdrawing the permission deletes that position the next time the app checks it. Your system may use its own network service to find the position, under its maker's privacy policy.

## Purchases

The App Store or Google Play handles payment, under its own privacy policy. The app asks the store for the price and whether your subscription is active. It keeps that answer, the product's identifier, the expiry or renewal date and the time of the check. It never sees your name or payment details.

## Diagnostics

While Diagnostics is on, the app keeps its last ${LOG_LIMITS.diagnostics} error codes on this device, each with a time and a screen name. The log holds no record text, location or device identifier. It leaves the device only if you share it, together with the app and system versions. Turning Diagnostics off stops the log and clears it.

## Deleting your data

Wipe all data, in Mine, removes your records, settings, position, log, temporary files and reminders, and keeps only your VIP status. Uninstalling removes everything that the app stored. Neither deletes exports that you saved elsewhere, or cancels a subscription.

## Changes and questions

This policy changes only with an app update. For questions, use the developer contact on the store page where you got the app.
`,
  zh: `
寸晷没有账号、服务器、广告和统计分析，不会向开发者发送任何信息。

## 你的记录

倒数日、记忆内容、任务、工作休息计划及其历史记录和你的设置，都只保存在本机，不会进入系统备份，也不会随换机工具迁移。

导出的文件由你决定发往何处。文件没有加密，拿到它的人都能读到你的记录。文件不含位置、购买和诊断信息。导入时，应用只读取你选中的那个文件。

## 通知

提醒在本机排定。提醒的标题和备注是否显示在锁屏上，取决于你的系统设置。

## 位置

只有在你点按日出日落的定位按钮后，应用才会申请大致位置，并且只在应用打开时读取。应用只保留一个精确到约一公里的位置，在本机计算日出日落时间。撤回授权后，应用下次检查权限时会删除这个位置。系统在定位时可能使用自己的网络服务，适用设备厂商的隐私政策。

## 购买

付款由 App Store 或 Google Play 处理，适用它们各自的隐私政策。应用向商店查询价格和订阅是否有效，并保存查询结果、商品编号、到期或续费日期以及查询时间。应用无法获知你的姓名和付款信息。

## 诊断

开启“诊断”时，应用在本机保留最近 ${LOG_LIMITS.diagnostics} 条错误代码及其时间和页面名称。日志不含记录内容、位置和设备标识。只有你主动分享时，日志才会连同应用和系统版本一起离开本机。关闭“诊断”会停止记录并清空日志。

## 删除数据

“我的 → 清除全部数据”会删除记录、设置、位置、日志、临时文件和提醒，只保留 VIP 状态。卸载会删除应用保存的全部内容。两者都不会删除你另存的导出文件，也不会取消订阅。

## 变更与咨询

本政策只随应用更新而变更。如有疑问，请通过下载本应用的商店页面联系开发者。
`,
};
