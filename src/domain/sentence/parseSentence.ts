import { casual as englishChrono } from 'chrono-node/en';
import { casual as chineseChrono } from 'chrono-node/zh/hans';
import type { TaskSchedule } from '../../types/task';
import type { TimeContext } from '../../types/time';
import { toDateParts, toDayNumber } from '../time/dayNumber';
import { getInstantAt, getLocalDay } from '../time/wallTime';

/** Longer text, in UTF-16 code units, is returned without a schedule. */
export const MAX_SENTENCE_LENGTH = 200;

export type ParsedSentence = { title: string; schedule: TaskSchedule | null };

export const parseSentence = (
  text: string,
  time: TimeContext,
): ParsedSentence => {
  const unscheduled = { title: text.trim(), schedule: null };
  if (text.length > MAX_SENTENCE_LENGTH) {
    return unscheduled;
  }
  const today = toDateParts(getLocalDay(time.now, time.zone));
  const reference = new Date(today.year, today.month - 1, today.day, 12);
  const [result] = [chineseChrono, englishChrono].flatMap(chrono =>
    chrono.parse(text, reference, { forwardDate: true }),
  );
  if (!result) {
    return unscheduled;
  }
  const { start } = result;
  const day = toDayNumber(
    start.get('year') ?? today.year,
    start.get('month') ?? today.month,
    start.get('day') ?? today.day,
  );
  const minute = start.isCertain('hour')
    ? (start.get('hour') ?? 0) * 60 + (start.get('minute') ?? 0)
    : 9 * 60;
  return {
    title: text.replace(result.text, '').trim(),
    schedule: { mode: 'once', at: getInstantAt(day, minute, time.zone) },
  };
};
