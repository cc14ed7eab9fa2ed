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

const RELATIVE_CLAUSE_SUFFIX =
  /^(?:需?要|刚|新|没|开会)?[买借发拍写交用做说讲学订收寄洗蒸煮剩提留欠穿带考][好完过到来下]?的(?!时候|话|$)/;
const RECORD_SUFFIX =
  /^(?:开会|上课)?的(?:事|[^ ,]{0,4}(?:纪要|录音|笔记|照片))/;
const RATE_SUFFIX = /^(?:工资|[电收]费|费用|.{0,3}多少)/;
const INQUIRY_PREFIX = /(?:问|查|确认)[^ ,]{0,5}$/;
const QUESTION_SUFFIX = /^[^ ,]{0,2}(?:(.)[不没]\1|是否|多少)/;
const INDIRECT_QUESTION_PREFIX =
  /\b(?:ask|check|see|confirm|find out)\b.* (?:if|whether) /;
const FREQUENCY_ADJECTIVE = /^(?:[a-z]+ly|每[日周月])$/;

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

/** 今天买的菜, 每小时工资 and 问问明天上不上课. */
const isInEmbeddedClause = (group: PhraseGroup): boolean =>
  ((RELATIVE_CLAUSE_SUFFIX.test(group.after) ||
    INDIRECT_QUESTION_PREFIX.test(group.before)) &&
    !statesTimeOfDay(group)) ||
  RECORD_SUFFIX.test(group.after) ||
  (RATE_SUFFIX.test(group.after) && statesOnly(group, 'interval')) ||
  (INQUIRY_PREFIX.test(group.before) && QUESTION_SUFFIX.test(group.after));

/** "Weekly review tomorrow" is one review, but "weekly review on Friday" repeats. */
const namesSingleEvent = (
  group: PhraseGroup,
  others: PhraseGroup[],
): boolean => {
  const isDaily = ['daily', '每日'].includes(group.text);
  return (
    FREQUENCY_ADJECTIVE.test(group.text) &&
    others.some(
      other =>
        !modifiesSchedule(other) &&
        (isDaily ? statesDay(other) : hasFact(other.facts, 'day', 'delay')),
    )
  );
};

/** True when `group` dates the subject of the task, as in 买明天的票. */
export const describesSubject = (
  group: PhraseGroup,
  groups: PhraseGroup[],
): boolean => {
  const others = groups.filter(other => other !== group);
  const isPossessive = POSSESSIVE_SUFFIX.test(group.after);
  if (isInEmbeddedClause(group)) {
    return true;
  }
  if (SENTENCE_START.test(group.before)) {
    return isPossessive
      ? isOpeningSubject(group, others)
      : namesSingleEvent(group, others);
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
