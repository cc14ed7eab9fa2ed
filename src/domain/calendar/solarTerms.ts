import type { DateParts } from '../../types/time';
import { SOLAR_TERM_DAYS } from './generated/solarTermDays';
import { FIRST_TABLE_YEAR } from './lunar';

/** In Gregorian order: two terms per month, from 小寒 to 冬至. */
export const SOLAR_TERM_IDS = [
  'minorCold',
  'majorCold',
  'startOfSpring',
  'rainWater',
  'awakeningOfInsects',
  'springEquinox',
  'pureBrightness',
  'grainRain',
  'startOfSummer',
  'grainBuds',
  'grainInEar',
  'summerSolstice',
  'minorHeat',
  'majorHeat',
  'startOfAutumn',
  'endOfHeat',
  'whiteDew',
  'autumnEquinox',
  'coldDew',
  'frostDescent',
  'startOfWinter',
  'minorSnow',
  'majorSnow',
  'winterSolstice',
] as const;

export type SolarTermId = (typeof SOLAR_TERM_IDS)[number];

/** A month's first term is never after this day, and its second always is. */
const MID_MONTH_DAY = 15;

/** The term that begins on `date`, if any. */
export const findSolarTerm = (date: DateParts): SolarTermId | null => {
  const termDays: string | undefined =
    SOLAR_TERM_DAYS[date.year - FIRST_TABLE_YEAR];
  const termIndex = (date.month - 1) * 2 + (date.day > MID_MONTH_DAY ? 1 : 0);
  return termDays && parseInt(termDays[termIndex], 36) === date.day
    ? SOLAR_TERM_IDS[termIndex]
    : null;
};
