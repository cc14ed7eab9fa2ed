import * as v from 'valibot';
import {
  fromIsoDate,
  isIsoDate,
  isWeekend,
  toDayNumber,
  toIsoDate,
} from '../../src/domain/time/dayNumber';
import {
  HOLIDAY_IDS,
  TOLL_FREE_BASES,
  type DayRange,
  type HolidayId,
} from '../../src/types/holiday';

const MAX_PERIOD_LENGTH = 14;
const MAX_MAKE_UP_DISTANCE = 14;
const FIRST_FULL_TOLL_FREE_YEAR = 2013;
const ANNUAL_HOLIDAYS = HOLIDAY_IDS.filter(id => id !== 'victoryDay');
const TOLL_FREE_HOLIDAYS: HolidayId[] = [
  'springFestival',
  'qingming',
  'labourDay',
  'nationalDay',
];

const daySchema = v.pipe(
  v.string(),
  v.check(
    isIsoDate,
    ({ input }) => `"${input}" is not a valid YYYY-MM-DD date`,
  ),
  v.transform(fromIsoDate),
);

const periodEntries = {
  holidays: v.array(v.picklist(HOLIDAY_IDS)),
  start: daySchema,
  end: daySchema,
};

const holidayFileSchema = v.strictObject({
  year: v.pipe(v.number(), v.integer()),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  noticeNumber: v.nullable(v.string()),
  noticeUrls: v.pipe(v.array(v.pipe(v.string(), v.url())), v.nonEmpty()),
  periods: v.array(
    v.strictObject({
      ...periodEntries,
      holidays: v.pipe(periodEntries.holidays, v.nonEmpty()),
      makeUpDays: v.array(daySchema),
    }),
  ),
  tollFree: v.array(
    v.strictObject({ ...periodEntries, basis: v.picklist(TOLL_FREE_BASES) }),
  ),
});

export type HolidayFile = v.InferOutput<typeof holidayFileSchema>;

const formatRange = ({ start, end }: DayRange) =>
  `${toIsoDate(start)}..${toIsoDate(end)}`;

const findRangeErrors = (ranges: DayRange[], year: number): string[] =>
  ranges.flatMap((range, index) => {
    if (range.end < range.start) {
      return `${formatRange(range)} ends before it starts`;
    }
    if (
      range.end < toDayNumber(year, 1, 1) ||
      range.end > toDayNumber(year, 12, 31)
    ) {
      return `${formatRange(range)} does not end in ${year}`;
    }
    if (index > 0 && range.start <= ranges[index - 1].end) {
      return `${formatRange(range)} does not start after the previous period`;
    }
    return [];
  });

const findPeriodErrors = ({ periods }: HolidayFile): string[] => {
  const listedHolidays = periods.flatMap(period => period.holidays);
  return [
    ...ANNUAL_HOLIDAYS.filter(
      id => listedHolidays.filter(listedId => listedId === id).length !== 1,
    ).map(id => `${id} must appear in exactly one period`),
    ...periods
      .filter(({ start, end }) => end - start >= MAX_PERIOD_LENGTH)
      .map(
        period => `${formatRange(period)} exceeds ${MAX_PERIOD_LENGTH} days`,
      ),
  ];
};

const findMakeUpDayErrors = ({ periods }: HolidayFile): string[] =>
  periods.flatMap(({ start, end, makeUpDays }) =>
    makeUpDays.flatMap(day => {
      const subject = `make-up day ${toIsoDate(day)}`;
      if (!isWeekend(day)) {
        return `${subject} is not a Saturday or Sunday`;
      }
      if (periods.some(period => period.start <= day && day <= period.end)) {
        return `${subject} is also a day off`;
      }
      if (Math.max(start - day, day - end) > MAX_MAKE_UP_DISTANCE) {
        return `${subject} is over ${MAX_MAKE_UP_DISTANCE} days from its period`;
      }
      return [];
    }),
  );

const findTollFreeErrors = (file: HolidayFile): string[] => {
  const eligiblePeriods = file.periods.filter(({ holidays }) =>
    holidays.some(id => TOLL_FREE_HOLIDAYS.includes(id)),
  );
  const matchesEligiblePeriod = ({ start, end }: DayRange) =>
    eligiblePeriods.some(
      period => period.start === start && period.end === end,
    );
  const isTollFree = ({ start, end }: DayRange) =>
    file.tollFree.some(period => period.start <= start && end <= period.end);
  const requiredPeriods =
    file.year >= FIRST_FULL_TOLL_FREE_YEAR ? eligiblePeriods : [];
  return [
    ...file.tollFree
      .filter(
        period => period.basis === 'rule' && !matchesEligiblePeriod(period),
      )
      .map(
        period =>
          `toll-free ${formatRange(period)} has basis "rule" but matches no eligible holiday period`,
      ),
    ...requiredPeriods
      .filter(period => !isTollFree(period))
      .map(period => `${formatRange(period)} is missing from tollFree`),
  ];
};

/** Validates one year's file and converts its dates to day numbers. */
export const parseHolidayFile = (
  fileName: string,
  content: unknown,
): HolidayFile => {
  const result = v.safeParse(holidayFileSchema, content);
  if (!result.success) {
    throw new Error(`${fileName}: ${v.summarize(result.issues)}`);
  }
  const file = result.output;
  const errors = [
    ...(fileName === `${file.year}.json`
      ? []
      : [`year ${file.year} does not match the file name`]),
    ...findRangeErrors(file.periods, file.year),
    ...findRangeErrors(file.tollFree, file.year),
    ...findPeriodErrors(file),
    ...findMakeUpDayErrors(file),
    ...findTollFreeErrors(file),
  ];
  if (errors.length > 0) {
    throw new Error(`${fileName}: ${errors.join('; ')}`);
  }
  return file;
};
