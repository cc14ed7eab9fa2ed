import type { Age } from '../domain/calculators/age';
import type { CalendarSystem } from '../types/countdown';
import type { DayNumber } from '../types/time';
import {
  formatCalendarDuration,
  formatDayDistance,
  formatLunarDateWithYear,
  formatStemBranch,
} from './describeCalendar';
import type { Localizer } from './localizer';

export type Fact = { label: string; value: string };

/** The texts of an age result, for both the screen and the share sheet. */
export const describeAge = (age: Age, localizer: Localizer) => {
  const { t, today, formatDay } = localizer;
  const describeBirthday = (calendar: CalendarSystem, day: DayNumber) => ({
    calendar,
    label: t(`calculators.age.nextBirthday.${calendar}`),
    dateText: formatDay(day, 'dateWithWeekday'),
    distanceText: formatDayDistance(day, localizer),
  });

  const figures: Fact[] = [
    { label: t('calculators.age.fullAge'), value: String(age.duration.years) },
    { label: t('calculators.age.nominalAge'), value: String(age.nominalAge) },
    {
      label: t('calculators.age.animal'),
      value: t(`calendar.animals.${age.stemBranch.animal}.name`),
    },
    {
      label: t('calculators.age.starSign'),
      value: t(`calendar.starSigns.${age.starSign}`),
    },
  ];
  const details: Fact[] = [
    {
      label: t('calculators.age.gregorianBirthday'),
      value: formatDay(age.birthDay, 'dateWithWeekday'),
    },
    {
      label: t('calculators.age.lunarBirthday'),
      value: formatLunarDateWithYear(age.lunarBirthDate, localizer),
    },
    {
      label: t('calculators.age.stemBranch'),
      value: formatStemBranch(age.stemBranch, localizer),
    },
    {
      label: t('calculators.age.exactAge'),
      value: formatCalendarDuration(age.duration, localizer),
    },
    {
      label: t('calculators.age.daysLived'),
      value: t('calendar.days', { count: today - age.birthDay }),
    },
  ];
  const birthdays = [describeBirthday('gregorian', age.nextBirthday)];
  if (age.nextLunarBirthday !== null) {
    birthdays.push(describeBirthday('lunar', age.nextLunarBirthday));
  }
  const birthdayFacts = birthdays.map(({ label, dateText, distanceText }) => ({
    label,
    value: `${dateText} · ${distanceText}`,
  }));
  const shareText = [...details, ...figures, ...birthdayFacts]
    .map(fact => t('calculators.age.shareLine', fact))
    .join('\n');
  return { figures, details, birthdays, shareText };
};
