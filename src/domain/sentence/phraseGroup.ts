import { CHINESE_LEAD_IN, ENGLISH_LEAD_IN } from './leadIns';
import { regex } from './patterns';
import { collectFacts, DAY_KINDS, hasFact, REPEAT_KINDS } from './phrase';
import type { Fact, PhraseWithRole } from './phrase';

/** Adjacent phrases that form one expression, with the text on either side. */
export type PhraseGroup = {
  phrases: PhraseWithRole[];
  facts: Fact[];
  text: string;
  before: string;
  after: string;
};

const GROUP_GAP = /^[ ,、.()@-]*(?:的|在|at|on|of|by|around|from)? *$/;
const BEFORE_LEAD_IN = regex`^(?:的时候|左右)?[ ,]*(?:${CHINESE_LEAD_IN}|${ENGLISH_LEAD_IN})`;
const AFTER_ENGLISH_LEAD_IN = regex`${ENGLISH_LEAD_IN} +(?:at |on |for )?$`;

export const groupPhrases = (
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
    text: text.slice(members[0].start, members[members.length - 1].end),
    before: text.slice(0, members[0].start),
    after: text.slice(members[members.length - 1].end),
  }));
};

export const statesTimeOfDay = ({ facts }: PhraseGroup): boolean =>
  hasFact(facts, 'clock', 'delay');

export const modifiesSchedule = ({ phrases, facts }: PhraseGroup): boolean =>
  phrases[0].role !== 'at' ||
  hasFact(facts, 'span', 'advance', ...REPEAT_KINDS);

export const statesDay = ({ facts }: PhraseGroup): boolean =>
  hasFact(facts, ...DAY_KINDS, 'delay', 'calendar');

export const isBesideLeadIn = ({ before, after }: PhraseGroup): boolean =>
  BEFORE_LEAD_IN.test(after) || AFTER_ENGLISH_LEAD_IN.test(before);
