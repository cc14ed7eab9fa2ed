import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { HolidayPeriod, TollFreePeriod } from '../../src/types/holiday';
import { parseHolidayFile, type HolidayFile } from './holidayFile';

const HOLIDAY_DIRECTORY = path.join(__dirname, '../../content/holidays');

export const readHolidayFiles = (): HolidayFile[] =>
  readdirSync(HOLIDAY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => {
      const text = readFileSync(path.join(HOLIDAY_DIRECTORY, fileName), 'utf8');
      return parseHolidayFile(fileName, JSON.parse(text));
    });

/** Merges `files`, which must cover consecutive years in ascending order. */
export const buildHolidayTable = (
  files: HolidayFile[],
): { holidayPeriods: HolidayPeriod[]; tollFreePeriods: TollFreePeriod[] } => {
  files.forEach(({ year }, index) => {
    const expectedYear = files[0].year + index;
    if (year !== expectedYear) {
      throw new Error(`Missing holiday file ${expectedYear}.json`);
    }
  });
  return {
    holidayPeriods: files.flatMap(({ year, noticeNumber, periods }) =>
      periods.map(period => ({ ...period, noticeYear: year, noticeNumber })),
    ),
    tollFreePeriods: files.flatMap(file => file.tollFree),
  };
};
