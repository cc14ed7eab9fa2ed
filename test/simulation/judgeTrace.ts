import type { ExpectedReminder } from './Oracle';
import { listPlainDeliveries } from './plainPolicy';
import {
  getReminderKey,
  type Reading,
  readNotification,
  toMinute,
} from './readNotification';
import { MAX_INEXACT_DELAY_MS, type Trace } from './trace';
import { RENT_TITLE } from './users';

export type Verdict = ReturnType<typeof judgeTrace>;

const toKey = ({ title, dueAt }) => getReminderKey(title, dueAt);

const isRent = ({ title }: ExpectedReminder) => title === RENT_TITLE;

const findFaultKind = (trace: Trace, { dueAt }: { dueAt: number }) =>
  trace.faultPeriods.find(
    ({ from, until }) => toMinute(dueAt) >= toMinute(from) && dueAt <= until,
  )?.kind;

/** True when the user dealt with the record before its inexact alarm had to fire. */
const isSettledInTime = (
  trace: Trace,
  { dueAt, settledAt }: ExpectedReminder,
) =>
  dueAt > trace.inexactFrom &&
  toMinute(settledAt) <= toMinute(dueAt + MAX_INEXACT_DELAY_MS);

/** A coverage notice arrived in time and since the last opening, or that opening met an outage and said so. */
const isAnnounced = (
  trace: Trace,
  noticeTimes: number[],
  { dueAt }: ExpectedReminder,
) => {
  const opening = trace.openings.findLast(({ openedAt }) => openedAt < dueAt);
  return (
    (opening.isDuringOutage && opening.showedSchedulingBanner) ||
    noticeTimes.some(
      noticeAt =>
        noticeAt > opening.openedAt && toMinute(noticeAt) <= toMinute(dueAt),
    )
  );
};

/** A task must be named. Reviews of one minute share an entry, and Due now names them. */
const isShownAsMissed = (
  trace: Trace,
  { kind, title, dueAt }: ExpectedReminder,
) => {
  const nextIndex = trace.openings.findIndex(
    ({ openedAt }) => openedAt >= dueAt,
  );
  if (nextIndex === -1 || kind === 'phase') {
    return true;
  }
  return trace.openings
    .slice(nextIndex - 1, nextIndex + 1)
    .some(
      ({ closedAt, missed }) =>
        closedAt >= dueAt &&
        missed.some(entry => kind === 'review' || entry.title === title),
    );
};

/** The deletion time of each record that `reading` names although it was deleted before. */
const listStaleDeletions = (trace: Trace, reading: Reading): number[] =>
  [...reading.delivered, ...reading.named]
    .map(({ title }) => trace.deletionTimes.get(title))
    .filter(deletedAt => deletedAt < reading.fireAt);

const fallsInOutage = (trace: Trace, instant: number) =>
  trace.openings.findLast(({ openedAt }) => openedAt <= instant).isDuringOutage;

/** Compares what the user saw with what the oracle says was due. */
export const judgeTrace = (trace: Trace, os: 'ios' | 'android') => {
  const readings = trace.notifications.map(readNotification);
  const coverageNoticeTimes = readings
    .filter(({ isCoverageNotice }) => isCoverageNotice)
    .map(({ fireAt }) => fireAt);
  const deliveredKeys = readings
    .flatMap(reading => reading.delivered)
    .map(toKey);
  const namedOnTime = readings.flatMap(({ fireAt, named }) =>
    named.filter(({ dueAt }) => toMinute(dueAt) === toMinute(fireAt)),
  );
  const delivered = new Set([...deliveredKeys, ...namedOnTime.map(toKey)]);
  const namedKeys = new Set(
    readings.flatMap(reading => reading.named).map(toKey),
  );
  // In an outage a shared notification keeps its text, since cancelling it would lose its other reminders.
  const staleDeletions = readings.flatMap(reading =>
    listStaleDeletions(trace, reading),
  );
  const staleNameCount = staleDeletions.filter(deletedAt =>
    fallsInOutage(trace, deletedAt),
  ).length;
  const expectedKeys = new Set(trace.expected.map(toKey));
  const due = trace.expected.filter(({ dueAt }) => dueAt <= trace.endedAt);
  const lost = due.filter(
    reminder =>
      !delivered.has(toKey(reminder)) && !isSettledInTime(trace, reminder),
  );
  const unnamed = lost.filter(reminder => !namedKeys.has(toKey(reminder)));
  const isFaultFree = (reminder: ExpectedReminder) =>
    !findFaultKind(trace, reminder);
  const plainDeliveries = listPlainDeliveries(due, trace.openings);

  return {
    violations: {
      firedTwice: deliveredKeys.length - new Set(deliveredKeys).size,
      firedWithoutRecord: readings.filter(
        reading =>
          reading.delivered.length > 0 &&
          !reading.delivered.some(entry => expectedKeys.has(toKey(entry))),
      ).length,
      namedAfterDeletion: staleDeletions.length - staleNameCount,
      requestedOverCap: trace.overCapRequestCount,
      lostUnannounced: unnamed.filter(
        reminder =>
          findFaultKind(trace, reminder) !== 'noAlarms' &&
          !isAnnounced(trace, coverageNoticeTimes, reminder),
      ).length,
      rentLost: unnamed.filter(isRent).filter(isFaultFree).length,
      lostOnAndroid: os === 'android' ? lost.filter(isFaultFree).length : 0,
      notRestored: trace.openings.filter(
        ({ isRestored, isDuringOutage }) => !isRestored && !isDuringOutage,
      ).length,
      notShownAsMissed: lost.filter(
        reminder => !isShownAsMissed(trace, reminder),
      ).length,
    },
    staleNameCount,
    dueCount: due.length,
    deliveredCount: due.length - lost.length,
    lostInFaultCount: lost.length - lost.filter(isFaultFree).length,
    hasRentArrived: !unnamed.some(isRent),
    plainDeliveredCount: plainDeliveries.length,
    hasPlainRentArrived: plainDeliveries.some(isRent),
  };
};
