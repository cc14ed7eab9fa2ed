import { getReminderRank } from '../domain/reminders/reminderOrder';
import { STAGE_COUNT } from '../domain/review/curve';
import type { Localizer } from '../i18n/localizer';
import type { MemoryItem } from '../types/memoryItem';
import type {
  DigestReminder,
  PhaseReminder,
  PlannedReminder,
  SourceReminder,
  TaskReminder,
} from '../types/reminder';

/** Longer lists end with a count, because the system truncates long bodies. */
const MAX_NAME_COUNT = 20;

/** The reviews that a digest fires for are named right after the one-offs. */
const DUE_NOW_RANK = 1;

type ReminderText = { title: string; body: string };

const joinNames = (names: string[], totalCount: number, { t }: Localizer) => {
  const list = names.join(t('common.listSeparator'));
  const count = totalCount - names.length;
  return count > 0 ? list + t('notifications.andMore', { count }) : list;
};

const joinTitles = (items: MemoryItem[], localizer: Localizer): string =>
  joinNames(
    items.slice(0, MAX_NAME_COUNT).map(item => item.title),
    items.length,
    localizer,
  );

const describeTask = (
  { task, occurrenceAt, cause }: TaskReminder,
  { t, formatTime }: Localizer,
): ReminderText => {
  if (cause === 'due' && task.note !== '') {
    return { title: task.title, body: task.note };
  }
  const time = formatTime(occurrenceAt);
  const status = t(`notifications.task.${cause}`, { time });
  return { title: task.title, body: `${status}\n${task.note}`.trim() };
};

const describeReviews = (
  items: MemoryItem[],
  localizer: Localizer,
): ReminderText =>
  items.length === 1
    ? {
        title: items[0].title,
        body: localizer.t('notifications.reviewStage', {
          stage: items[0].stage + 1,
          total: STAGE_COUNT,
        }),
      }
    : {
        title: localizer.t('notifications.reviewGroup', {
          count: items.length,
        }),
        body: joinTitles(items, localizer),
      };

const describePhase = (
  { plan, phase, cycleIndex }: PhaseReminder,
  { t }: Localizer,
): ReminderText => ({
  title: plan.name,
  body: t(`notifications.phase.${phase}`, {
    cycle: cycleIndex + 1,
    cycles: plan.cycles,
    minutes: phase === 'rest' ? plan.restMin : plan.workMin,
  }),
});

const listTitles = (
  reminder: SourceReminder,
  localizer: Localizer,
): string[] => {
  switch (reminder.kind) {
    case 'task':
      return [reminder.task.title];
    case 'review':
      return reminder.items.map(item => item.title);
    default:
      return [describeReminder(reminder, localizer).title];
  }
};

/** One-offs are named first and reviews last, because a lock screen shows only a few lines. */
const describeDigest = (
  { reminders }: DigestReminder,
  localizer: Localizer,
): ReminderText => {
  const { t, formatTime } = localizer;
  const [first, ...others] = reminders.flatMap(reminder =>
    listTitles(reminder, localizer).map(title => ({
      title,
      fireAt: reminder.fireAt,
      rank:
        reminder === reminders[0] ? DUE_NOW_RANK : getReminderRank(reminder),
    })),
  );
  if (others.length === 0) {
    return describeReminder(reminders[0], localizer);
  }
  const names = others
    .sort((left, right) => left.rank - right.rank || left.fireAt - right.fireAt)
    .slice(0, MAX_NAME_COUNT)
    .map(({ title, fireAt }) => `${formatTime(fireAt)} ${title}`);
  return {
    title: first.title,
    body:
      t('notifications.alsoToday') + joinNames(names, others.length, localizer),
  };
};

/** Users' text is concatenated and never interpolated, so it cannot act as a template. */
export const describeReminder = (
  reminder: PlannedReminder,
  localizer: Localizer,
): ReminderText => {
  const { t } = localizer;
  switch (reminder.kind) {
    case 'task':
      return describeTask(reminder, localizer);
    case 'review':
      return describeReviews(reminder.items, localizer);
    case 'phase':
      return describePhase(reminder, localizer);
    case 'digest':
      return describeDigest(reminder, localizer);
    case 'extraReview':
      return {
        title: t('notifications.extraReview') + reminder.countdown.title,
        body: joinTitles(reminder.items, localizer),
      };
    case 'overdueReviews':
      return {
        title: t('notifications.overdue', { count: reminder.itemCount }),
        body: t(
          reminder.isLast
            ? 'notifications.overdueLastBody'
            : 'notifications.overdueBody',
        ),
      };
    case 'missed':
      return {
        title: t('notifications.missed', { count: reminder.titles.length }),
        body: joinNames(
          reminder.titles.slice(0, MAX_NAME_COUNT),
          reminder.titles.length,
          localizer,
        ),
      };
    case 'countdown':
      return {
        title: reminder.countdown.title,
        body: t('notifications.countdown', { count: reminder.daysLeft }),
      };
    default:
      return {
        title: t(`notifications.${reminder.kind}.title`),
        body: t(`notifications.${reminder.kind}.body`),
      };
  }
};
