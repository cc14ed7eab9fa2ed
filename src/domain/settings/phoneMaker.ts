export const PHONE_MAKERS = [
  'xiaomi',
  'huawei',
  'honor',
  'oppo',
  'vivo',
  'other',
] as const;

export type PhoneMaker = (typeof PHONE_MAKERS)[number];

/** Brands that run another maker's system and so share its settings pages. */
const MAKERS_BY_SUB_BRAND = new Map<unknown, PhoneMaker>([
  ['iqoo', 'vivo'],
  ['oneplus', 'oppo'],
  ['poco', 'xiaomi'],
  ['realme', 'oppo'],
  ['redmi', 'xiaomi'],
]);

/** `manufacturer` is Android's manufacturer name in lower case. */
export const findPhoneMaker = (
  manufacturer: string | null | undefined,
): PhoneMaker =>
  PHONE_MAKERS.find(maker => maker === manufacturer) ??
  MAKERS_BY_SUB_BRAND.get(manufacturer) ??
  'other';
