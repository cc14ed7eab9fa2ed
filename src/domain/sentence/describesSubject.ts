import { LEAD_IN } from './leadIns';
import { regex } from './patterns';
import { hasFact, REPEAT_KINDS } from './phrase';
import type { Fact } from './phrase';
import {
  isBesideLeadIn,
  modifiesSchedule,
  statesDay,
  statesTimeOfDay,
} from './phraseGroup';
import type { PhraseGroup } from './phraseGroup';

const POSSESSIVE_SUFFIX = /^(?:的(?!时候)|天气|'s\b)/;
const TOPIC_PREFIX =
  /(?:\b(?:for|about|from)|关于|准备|[订买抢写]|预[订约定]) *$/;
const LIST_PREFIX = /(?:[和及、,]|\band) *$/;
const SENTENCE_START = regex`^[ ,]*(?:${LEAD_IN}|我们?)?[ ,:]*$`;

const statesOnly = (
  { facts }: PhraseGroup,
  ...kinds: Fact['kind'][]
): boolean => facts.every(({ kind }) => kinds.includes(kind));

const isOverridden = (group: PhraseGroup, others: PhraseGroup[]): boolean =>
  others.some(
    other =>
      statesDay(other) ||
      (statesTimeOfDay(group) &&
        hasFact(other.facts, 'clock', 'delay', 'period')),
  );

/** 周三的会改到周五 and 每周的周报, but not 周三的会 alone. */
const isOpeningSubject = (
  group: PhraseGroup,
  others: PhraseGroup[],
): boolean =>
  others.length > 0
    ? isOverridden(group, others)
    : statesOnly(group, ...REPEAT_KINDS);

/** 明天写下周计划 and "plan Sunday lunch every Friday", where no word marks the subject. */
const isUnmarkedSubject = (
  group: PhraseGroup,
  others: PhraseGroup[],
): boolean => {
  if (statesOnly(group, 'dateRange')) {
    return isOverridden(group, others);
  }
  return (
    statesOnly(group, 'weekday') &&
    !LIST_PREFIX.test(group.before) &&
    others.some(({ facts }) => hasFact(facts, 'calendar'))
  );
};

/** True when `group` dates the subject of the task, as in 买明天的票. */
export const describesSubject = (
  group: PhraseGroup,
  groups: PhraseGroup[],
): boolean => {
  const others = groups.filter(other => other !== group);
  const isPossessive = POSSESSIVE_SUFFIX.test(group.after);
  if (SENTENCE_START.test(group.before)) {
    return isPossessive && isOpeningSubject(group, others);
  }
  if (others.length === 0) {
    return isPossessive && !statesTimeOfDay(group);
  }
  if (!isPossessive) {
    if (modifiesSchedule(group) || isBesideLeadIn(group)) {
      return false;
    }
    if (!TOPIC_PREFIX.test(group.before)) {
      return isUnmarkedSubject(group, others);
    }
    if (statesTimeOfDay(group) && !statesDay(group)) {
      return others.some(statesTimeOfDay);
    }
  }
  // In "Monday's meeting at 10" the day belongs to the time that follows it.
  const completesLaterTime =
    group === groups[0] &&
    !others.some(other => isBesideLeadIn(other) || modifiesSchedule(other));
  return isOverridden(group, others) || !completesLaterTime;
};
