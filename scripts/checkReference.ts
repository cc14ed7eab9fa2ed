import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { createTimeZone } from '../src/domain/time/timeZone';
import {
  compareGregorianToLunar,
  compareLunarToGregorian,
  compareSolarTerms,
  compareSunTimes,
} from './reference/astronomyChecks';
import type { Comparison, ReferenceCheck } from './reference/comparison';
import {
  compareHolidays,
  compareTollFreeDays,
  compareWorkdayRepeats,
  compareWorkingDayCounts,
} from './reference/scheduleChecks';

const DEFAULT_DIRECTORY = path.join(__dirname, '../../shared/reference');
const ZONE_IDS = ['Asia/Shanghai', 'America/New_York', 'Pacific/Kiritimati'];
const MAX_PRINTED_DIFFERENCES = 5;

const CHECKS: Record<string, ReferenceCheck> = {
  'Gregorian to lunar': compareGregorianToLunar,
  'lunar to Gregorian': compareLunarToGregorian,
  'solar terms': compareSolarTerms,
  'holiday status and name': compareHolidays,
  'working days per year': compareWorkingDayCounts,
  'workday and rest-day repeats': compareWorkdayRepeats,
  'toll-free status': compareTollFreeDays,
  'sun times within 60 s': compareSunTimes,
};

/** Prints the outcome of one check and returns whether it passed. */
const reportComparisons = (name: string, comparisons: Comparison[]) => {
  const differences = comparisons.filter(
    ({ actual, expected }) => !isDeepStrictEqual(actual, expected),
  );
  console.log(
    `  ${name}: ${differences.length} of ${comparisons.length} differ`,
  );
  for (const difference of differences.slice(0, MAX_PRINTED_DIFFERENCES)) {
    console.log(`    ${JSON.stringify(difference)}`);
  }
  return comparisons.length > 0 && differences.length === 0;
};

const checkCurrentZone = (directory: string): boolean => {
  const zone = createTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  console.log(zone.id);
  return Object.entries(CHECKS)
    .map(([name, check]) => reportComparisons(name, check(directory, zone)))
    .every(Boolean);
};

/** Each zone gets a process, so that the tables are also decoded in that zone. */
const checkAllZones = (directory: string): boolean =>
  ZONE_IDS.map(zoneId =>
    spawnSync(
      process.execPath,
      [...process.execArgv, __filename, '--current-zone', directory],
      { env: { ...process.env, TZ: zoneId }, stdio: 'inherit' },
    ),
  ).every(({ status }) => status === 0);

/** Usage: npm run check:reference -- [--current-zone] [DIRECTORY] */
const checkReference = (): boolean => {
  const { values, positionals } = parseArgs({
    options: { 'current-zone': { type: 'boolean' } },
    allowPositionals: true,
  });
  const directory = path.resolve(positionals[0] ?? DEFAULT_DIRECTORY);
  if (!existsSync(directory)) {
    console.error(
      `Reference directory ${directory} does not exist; pass its path as an argument.`,
    );
    return false;
  }
  return values['current-zone']
    ? checkCurrentZone(directory)
    : checkAllZones(directory);
};

process.exitCode = checkReference() ? 0 : 1;
