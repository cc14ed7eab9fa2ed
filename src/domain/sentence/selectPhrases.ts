import { describesSubject } from './describesSubject';
import { MINUTES_PER_DAY, toMinutes } from './durations';
import { collectFacts, findFact, hasFact, REPEAT_KINDS } from './phrase';
import type { Fact, PhraseWithRole } from './phrase';
import {
  groupPhrases,
  isBesideLeadIn,
  modifiesSchedule,
  statesDay,
  statesTimeOfDay,
} from './phraseGroup';
import type { PhraseGroup } from './phraseGroup';

/** "Run for 30 minutes every day" states the length of the run, not of the series. */
const isActivityLength = (
  { facts }: PhraseWithRole,
  allFacts: Fact[],
): boolean => {
  const span = findFact(facts, 'span');
  if (!span) {
    return false;
  }
  const interval = findFact(allFacts, 'interval');
  const intervalMinutes = interval
    ? toMinutes(interval.duration)
    : MINUTES_PER_DAY;
  return (
    !hasFact(allFacts, ...REPEAT_KINDS) ||
    toMinutes(span.duration) <= intervalMinutes
  );
};

/** A task cannot repeat yearly, so 每年3月5日 is the next March 5 and 每年 stays in the title. */
const isYearlyRepeatOfDate = (
  { facts }: PhraseWithRole,
  allFacts: Fact[],
): boolean => {
  const duration = findFact(facts, 'interval')?.duration;
  return (
    duration?.unit === 'month' &&
    duration.value === 12 &&
    hasFact(allFacts, 'day')
  );
};

/** In 今晚8点提醒我明天交作业, the time beside the lead-in is the reminder's. */
const isRequestedTime = (
  group: PhraseGroup,
  groups: PhraseGroup[],
): boolean => {
  if (!isBesideLeadIn(group)) {
    return false;
  }
  if (
    statesTimeOfDay(group) &&
    (group === groups[0] || !groups.some(statesDay))
  ) {
    return true;
  }
  return statesDay(group) && groups.filter(statesDay).length > 1;
};

/** Keeps the phrases that say when to remind; the others stay in the title. */
export const selectPhrases = (
  text: string,
  phrases: PhraseWithRole[],
): PhraseWithRole[] => {
  const allFacts = collectFacts(phrases);
  const allGroups = groupPhrases(
    text,
    phrases.filter(
      phrase =>
        !isActivityLength(phrase, allFacts) &&
        !isYearlyRepeatOfDate(phrase, allFacts),
    ),
  );
  const groups = allGroups.filter(group => !describesSubject(group, allGroups));
  const requestedGroup = groups.find(group => isRequestedTime(group, groups));
  return groups
    .filter(
      group =>
        !requestedGroup || group === requestedGroup || modifiesSchedule(group),
    )
    .flatMap(group => group.phrases);
};
