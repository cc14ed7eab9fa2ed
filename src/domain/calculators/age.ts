import type { Result } from '../../types/result';
import type { DayNumber, LunarDate } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import {
  findNextAnniversary,
  findNextLunarAnniversary,
} from '../calendar/anniversary';
import { toLunarDate } from '../calendar/lunar';
import {
  getStarSign,
  getStemBranch,
  type StarSign,
  type StemBranch,
} from '../calendar/zodiac';
import { toDateParts } from '../time/dayNumber';
import { getCalendarDuration, type CalendarDuration } from '../time/months';

export type Age = {
  birthDay: DayNumber;
  lunarBirthDate: LunarDate;
  /** `duration.years` is the full age (周岁). */
  duration: CalendarDuration;
  /** 虚岁: one at birth, and one more at each Spring Festival. */
  nominalAge: number;
  stemBranch: StemBranch;
  starSign: StarSign;
  nextBirthday: DayNumber;
  /** Null when it falls after the end of the lunar table. */
  nextLunarBirthday: DayNumber | null;
};

export const calculateAge = (
  birthDay: DayNumber,
  today: DayNumber,
): Result<Age, 'outOfRange' | 'futureBirthDate'> => {
  const lunarBirthDate = toLunarDate(birthDay);
  const lunarToday = toLunarDate(today);
  if (!lunarBirthDate || !lunarToday) {
    return createFailure('outOfRange');
  }
  if (birthDay > today) {
    return createFailure('futureBirthDate');
  }
  const birthDate = toDateParts(birthDay);
  // The day of birth is not a birthday.
  const fromDay = Math.max(today, birthDay + 1);
  return createSuccess({
    birthDay,
    lunarBirthDate,
    duration: getCalendarDuration(birthDay, today),
    nominalAge: lunarToday.year - lunarBirthDate.year + 1,
    stemBranch: getStemBranch(lunarBirthDate.year),
    starSign: getStarSign(birthDate),
    nextBirthday: findNextAnniversary(birthDate, fromDay),
    nextLunarBirthday: findNextLunarAnniversary(lunarBirthDate, fromDay),
  });
};
