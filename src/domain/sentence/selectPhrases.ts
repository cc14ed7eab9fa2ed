import { MINUTES_PER_DAY, toMinutes } from './durations';
import { CHINESE_LEAD_IN, ENGLISH_LEAD_IN, LEAD_IN } from './leadIns';
import { regex } from './patterns';
import {
  collectFacts,
  DAY_KINDS,
  findFact,
  hasFact,
  REPEAT_KINDS,
} from './phrase';
import type { Fact, PhraseWithRole } from './phrase';

/** Adjacent phrases that form one expression, with the text on either side. */
type PhraseGroup = {
  phrases: PhraseWithRole[];
  facts: Fact[];
  before: string;
  after: string;
};

const GROUP_GAP = /^[ ,、.()@-]*(?:的|在|at|on|of|by|around|from)? *$/;
const POSSESSIVE_SUFFIX = /^(?:的(?!时候)|天气|'s\b)/;
const TOPIC_PREFIX =
  /(?:\b(?:for|about|from)|关于|准备|[订买抢写]|预[订约定]) *$/;
const SENTENCE_START = regex`^[ ,]*(?:${LEAD_IN}|我们?)?[ ,:]*$`;
const BEFORE_LEAD_IN = regex`^(?:的时候|左右)?[ ,]*(?:${CHINESE_LEAD_IN}|${ENGLISH_LEAD_IN})`;
const AFTER_ENGLISH_LEAD_IN = regex`${ENGLISH_LEAD_IN} +(?:at |on |for )?$`;

const groupPhrases = (
  text: string,
  phrases: PhraseWithRole[],
): PhraseGroup[] => {
  const groups: PhraseWithRole[][] = [];
  phrases.forEach((phrase, index) => {
    const continuesGroup =
      index > 0 &&
      (phrase.role === 'rangeEnd' ||
        GROUP_GAP.test(text.slice(phrases[index - 1].end, phrase.start)));
    if (continuesGroup) {
      groups[groups.length - 1].push(phrase);
    } else {
      groups.push([phrase]);
    }
  });
  return groups.map(members => ({
    phrases: members,
    facts: collectFacts(members),
    before: text.slice(0, members[0].start),
    after: text.slice(members[members.length - 1].end),
  }));
};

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

const statesTimeOfDay = ({ facts }: PhraseGroup): boolean =>
  hasFact(facts, 'clock', 'delay');

const boundsSeries = ({ phrases, facts }: PhraseGroup): boolean =>
  phrases[0].role !== 'at' || hasFact(facts, 'span', ...REPEAT_KINDS);

/** True when `group` dates the subject of the task, as in 买明天的票. */
const describesSubject = (
  group: PhraseGroup,
  groups: PhraseGroup[],
): boolean => {
  const otherGroups = groups.filter(other => other !== group);
  const otherFacts = otherGroups.flatMap(({ facts }) => facts);
  const hasOtherDay = hasFact(otherFacts, ...DAY_KINDS, 'delay');
  const hasOtherTime =
    hasOtherDay || hasFact(otherFacts, 'clock', 'period', ...REPEAT_KINDS);
  if (POSSESSIVE_SUFFIX.test(group.after)) {
    return SENTENCE_START.test(group.before)
      ? hasOtherDay ||
          (statesTimeOfDay(group) && otherGroups.some(statesTimeOfDay))
      : hasOtherTime || !statesTimeOfDay(group);
  }
  if (boundsSeries(group)) {
    return false;
  }
  const isOnlyDateRange = group.facts.every(({ kind }) => kind === 'dateRange');
  return (
    (hasOtherTime &&
      TOPIC_PREFIX.test(group.before) &&
      !AFTER_ENGLISH_LEAD_IN.test(group.before)) ||
    (isOnlyDateRange && hasOtherDay && group !== groups[0])
  );
};

/** In 今晚8点提醒我明天交作业, the time beside the request is the reminder's. */
const findRequestedGroup = (groups: PhraseGroup[]): PhraseGroup | undefined => {
  const dayGroups = groups.filter(({ facts }) => hasFact(facts, ...DAY_KINDS));
  return groups.find(
    group =>
      (BEFORE_LEAD_IN.test(group.after) ||
        AFTER_ENGLISH_LEAD_IN.test(group.before)) &&
      ((statesTimeOfDay(group) &&
        (group === groups[0] || groups.filter(statesTimeOfDay).length > 1) &&
        (group === groups[0] || dayGroups.length === 0)) ||
        (dayGroups.length > 1 && dayGroups.includes(group))),
  );
};

/** Keeps the phrases that say when to remind; the others stay in the title. */
export const selectPhrases = (
  text: string,
  phrases: PhraseWithRole[],
): PhraseWithRole[] => {
  const allFacts = collectFacts(phrases);
  const allGroups = groupPhrases(
    text,
    phrases.filter(phrase => !isActivityLength(phrase, allFacts)),
  );
  const groups = allGroups.filter(group => !describesSubject(group, allGroups));
  const requestedGroup = findRequestedGroup(groups);
  return groups
    .filter(
      group =>
        !requestedGroup || group === requestedGroup || boundsSeries(group),
    )
    .flatMap(group => group.phrases);
};
