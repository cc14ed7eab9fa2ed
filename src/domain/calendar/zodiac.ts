import type { DateParts } from '../../types/time';

const STEMS = [
  'jia',
  'yi',
  'bing',
  'ding',
  'wu',
  'ji',
  'geng',
  'xin',
  'ren',
  'gui',
] as const;

/** Each animal also identifies its earthly branch, from 子 to 亥. */
const ANIMALS = [
  'rat',
  'ox',
  'tiger',
  'rabbit',
  'dragon',
  'snake',
  'horse',
  'goat',
  'monkey',
  'rooster',
  'dog',
  'pig',
] as const;

/** A 甲子 year that precedes the lunar table. */
const CYCLE_START_YEAR = 1864;

/** The sign that begins in each month, from January. */
const STAR_SIGNS = [
  { id: 'aquarius', firstDay: 20 },
  { id: 'pisces', firstDay: 19 },
  { id: 'aries', firstDay: 21 },
  { id: 'taurus', firstDay: 20 },
  { id: 'gemini', firstDay: 21 },
  { id: 'cancer', firstDay: 22 },
  { id: 'leo', firstDay: 23 },
  { id: 'virgo', firstDay: 23 },
  { id: 'libra', firstDay: 23 },
  { id: 'scorpio', firstDay: 24 },
  { id: 'sagittarius', firstDay: 23 },
  { id: 'capricorn', firstDay: 22 },
] as const;

export type StemBranch = {
  stem: (typeof STEMS)[number];
  animal: (typeof ANIMALS)[number];
};

export type StarSign = (typeof STAR_SIGNS)[number]['id'];

export const getStemBranch = (lunarYear: number): StemBranch => ({
  stem: STEMS[(lunarYear - CYCLE_START_YEAR) % STEMS.length],
  animal: ANIMALS[(lunarYear - CYCLE_START_YEAR) % ANIMALS.length],
});

export const getStarSign = ({ month, day }: DateParts): StarSign => {
  const startingSign = STAR_SIGNS[month - 1];
  const previousSign = STAR_SIGNS[(month + 10) % 12];
  return day >= startingSign.firstDay ? startingSign.id : previousSign.id;
};
