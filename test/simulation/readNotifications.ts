import type { Trace } from './trace';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const SHANGHAI_OFFSET_MINUTES = 8 * 60;

const COVERAGE_NOTICE_PATTERN = /^Open the app to keep reminders coming$/;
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

/** Reads the delivered notifications by their text alone, as a user would. */
export const readNotifications = (notifications: Trace['notifications']) => {
  const deliveredKeys: string[] = [];
  const namedKeys: string[] = [];
  const coverageNoticeTimes: number[] = [];
  for (const { title, body, fireAt } of notifications) {
    if (COVERAGE_NOTICE_PATTERN.test(title)) {
      coverageNoticeTimes.push(fireAt);
    } else if (REVIEW_GROUP_PATTERN.test(title)) {
      deliveredKeys.push(
        ...splitNames(body).map(name => getReminderKey(name, fireAt)),
      );
    } else if (!SUMMARY_PATTERN.test(title)) {
      deliveredKeys.push(getReminderKey(title, fireAt));
    }
    if (body.startsWith(DIGEST_PREFIX)) {
      for (const text of splitNames(body.slice(DIGEST_PREFIX.length))) {
        const entry = readDigestEntry(text, fireAt);
        namedKeys.push(getReminderKey(entry.title, entry.dueAt));
      }
    }
  }
  return { deliveredKeys, namedKeys, coverageNoticeTimes };
};
