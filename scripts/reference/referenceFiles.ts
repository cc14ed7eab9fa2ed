import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fromIsoDate } from '../../src/domain/time/dayNumber';
import { DAY_MS } from '../../src/domain/time/units';
import type { DayNumber, IsoDate } from '../../src/types/time';

type ReferenceDay = { date: IsoDate; kind: 'off' | 'workday'; name: string };

type ReferenceYear = {
  year: number;
  workingDaysInCalendarYear: number;
  days: ReferenceDay[];
};

type ReferencePeriod = {
  start: IsoDate;
  end: IsoDate;
  name: string;
  basis: string;
};

const readText = (directory: string, fileName: string) =>
  readFileSync(path.join(directory, fileName), 'utf8');

/** One object per row, keyed by the header's column names. */
export const readTable = (
  directory: string,
  fileName: string,
): Record<string, string>[] => {
  const [header, ...rows] = readText(directory, fileName)
    .trimEnd()
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(row =>
    Object.fromEntries(header.map((name, index) => [name, row[index]])),
  );
};

export const readTollFreePeriods = (directory: string): ReferencePeriod[] =>
  JSON.parse(readText(directory, 'toll-free.json')).periods;

export const readHolidaySchedule = (directory: string) => {
  const years: ReferenceYear[] = JSON.parse(
    readText(directory, 'holidays.json'),
  ).years;
  const entriesByDay = new Map(
    years
      .flatMap(year => year.days)
      .map(entry => [fromIsoDate(entry.date), entry]),
  );
  const isWorkingDay = (day: DayNumber): boolean => {
    const entry = entriesByDay.get(day);
    const isWeekday = ![0, 6].includes(new Date(day * DAY_MS).getUTCDay());
    return entry ? entry.kind === 'workday' : isWeekday;
  };
  const range = {
    start: Math.min(...entriesByDay.keys()),
    end: fromIsoDate(`${years[years.length - 1].year}-12-31`),
  };
  return { years, entriesByDay, range, isWorkingDay };
};
