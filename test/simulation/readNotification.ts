import { COVERAGE_NOTICE } from '../support/reminderHelpers';
import type { Trace } from './trace';

type Notification = Trace['notifications'][number];

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const SHANGHAI_OFFSET_MINUTES = 8 * 60;

const SUMMARY_PATTERN =
  /^\d+ (reviews? (is|are) overdue|reminders? did not arrive on time)$/;
const REVIEW_GROUP_PATTERN = /^\d+ reviews are due$/;
const DIGEST_PREFIX = 'Also today: ';

export const toMinute = (instant: number) => Math.floor(instant / MINUTE_MS);

/** Identifies a reminder by what a user can see: its title and its minute. */
export const getReminderKey = (title: string, instant: number) =>
  `${toMinute(instant)} ${title}`;

const splitNames = (list: string) =>
  list.replace(/ and \d+ more$/, '').split(', ');

/** `entry` is `HH:mm title`, on the Shanghai day of `fireAt`. */
const readDigestEntry = (entry: string, fireAt: number) => {
  const minute = toMinute(fireAt);
  const midnight = minute - ((minute + SHANGHAI_OFFSET_MINUTES) % DAY_MINUTES);
  const minuteOfDay =
    Number(entry.slice(0, 2)) * 60 + Number(entry.slice(3, 5));
  return { title: entry.slice(6), dueAt: (midnight + minuteOfDay) * MINUTE_MS };
};

const readDueTitles = ({ title, body }: Notification): string[] => {
  if (REVIEW_GROUP_PATTERN.test(title)) {
    return splitNames(body);
  }
  return title === COVERAGE_NOTICE || SUMMARY_PATTERN.test(title)
    ? []
    : [title];
};

export type Reading = ReturnType<typeof readNotification>;

/** Reads a delivered notification by its text alone, as a user would. */
export const readNotification = (notification: Notification) => {
  const { title, body, fireAt } = notification;
  return {
    fireAt,
    isCoverageNotice: title === COVERAGE_NOTICE,
    delivered: readDueTitles(notification).map(name => ({
      title: name,
      dueAt: fireAt,
    })),
    named: body.startsWith(DIGEST_PREFIX)
      ? splitNames(body.slice(DIGEST_PREFIX.length)).map(entry =>
          readDigestEntry(entry, fireAt),
        )
      : [],
  };
};
