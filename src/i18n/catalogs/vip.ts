import { defineCatalog } from '../defineCatalog';

export const vip = defineCatalog({
  en: {
    status: { free: 'Free plan', vip: 'VIP', unverified: 'VIP not confirmed' },
    details: {
      free: 'Up to {{tasks}} tasks, {{memoryItems}} review items, {{specialPlans}} work/rest plan and {{essays}} essays',
      expires: 'Expires {{date}}',
      renewsAbout: 'Renews about {{date}}',
      noExpiry: 'Active. The date is under Manage subscription.',
      awaitingRenewal: 'Active. Waiting for the store to confirm the renewal.',
      unverified:
        'Reconnect to the internet so that the store can confirm your subscription.',
    },
    actions: {
      manage: 'Manage subscription',
      purchase: 'Subscribe',
      refresh: 'Check again',
      restore: 'Restore',
    },
    activated: 'VIP is active',
    notices: {
      failed:
        'The store did not answer or refused the request. Check your connection and try again.',
      notSubscribed: 'This store account has no active subscription.',
      pending:
        'Your purchase is waiting for approval. VIP starts as soon as the store confirms it.',
      unavailable:
        'VIP cannot be bought on this device, because it has no supported store.',
    },
    paywall: {
      title: 'Cungui VIP',
      tagline: 'Plan and learn without limits.',
      limits: {
        essays: 'The first {{limit}} essays are free. This one needs VIP.',
        memoryItems:
          'You have reached the free limit of {{limit}} active review items.',
        specialPlans:
          'You have reached the free limit of {{limit}} work/rest plan.',
        tasks: 'You have reached the free limit of {{limit}} active tasks.',
      },
      product: 'Monthly VIP',
      period: 'per month, renews automatically',
      loadingPrice: 'Getting the price from the store',
      benefitsTitle: 'What you get',
      benefits: {
        tasks: 'Unlimited tasks',
        memoryItems: 'Unlimited review items',
        specialPlans: 'Unlimited work/rest plans',
        essays: 'Every classical essay',
      },
      freeLimit: 'Free plan: {{limit}}',
      renewal:
        'Payment is charged to your {{store}} account. The subscription renews automatically each month unless you cancel at least 24 hours before the period ends. Cancel at any time in Mine, under Manage subscription. Your records stay usable after VIP ends.',
      terms: 'Terms',
      privacy: 'Privacy',
      dismiss: 'Not now',
    },
  },
  zh: {
    status: { free: '免费版', vip: 'VIP 会员', unverified: 'VIP 待确认' },
    details: {
      free: '可用 {{tasks}} 个任务、{{memoryItems}} 项记忆内容、{{specialPlans}} 个工作休息计划和 {{essays}} 篇古文',
      expires: '{{date}}到期',
      renewsAbout: '预计 {{date}}续费',
      noExpiry: '生效中，具体日期请在“管理订阅”中查看。',
      awaitingRenewal: '生效中，正在等待商店确认续费。',
      unverified: '请重新联网，以便商店确认你的订阅。',
    },
    actions: {
      manage: '管理订阅',
      purchase: '订阅',
      refresh: '重新确认',
      restore: '恢复购买',
    },
    activated: 'VIP 已生效',
    notices: {
      failed: '商店没有响应或拒绝了请求，请检查网络后重试。',
      notSubscribed: '当前商店账号没有生效中的订阅。',
      pending: '购买正在等待批准，商店确认后 VIP 会自动生效。',
      unavailable: '这台设备没有受支持的应用商店，无法购买 VIP。',
    },
    paywall: {
      title: '寸晷 VIP',
      tagline: '计划与学习，不再受数量限制。',
      limits: {
        essays: '前 {{limit}} 篇古文可免费阅读，这一篇需要 VIP。',
        memoryItems: '免费版最多可有 {{limit}} 项进行中的记忆内容，已达上限。',
        specialPlans: '免费版最多可有 {{limit}} 个工作休息计划，已达上限。',
        tasks: '免费版最多可有 {{limit}} 个进行中的任务，已达上限。',
      },
      product: 'VIP 连续包月',
      period: '每月，自动续费',
      loadingPrice: '正在从商店获取价格',
      benefitsTitle: '会员权益',
      benefits: {
        tasks: '任务不限数量',
        memoryItems: '记忆内容不限数量',
        specialPlans: '工作休息计划不限数量',
        essays: '畅读全部古文与赏析',
      },
      freeLimit: '免费版上限：{{limit}}',
      renewal:
        '费用从你的 {{store}} 账号扣除。除非在当前周期结束前至少 24 小时取消，订阅将按月自动续费。可随时在“我的 → 管理订阅”中取消。VIP 到期后，已有记录仍可照常使用。',
      terms: '使用条款',
      privacy: '隐私政策',
      dismiss: '暂不订阅',
    },
  },
});
