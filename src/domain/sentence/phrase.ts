import type { CalendarRule, IntervalUnit } from '../../types/task';
import type { DayNumber, TimeContext, Weekday } from '../../types/time';

/**
 * Returns the first matching day on or after `fromDay`, or null when none
 * exists. A fixed date ignores `fromDay`.
 */
export type DayFinder = (fromDay: DayNumber) => DayNumber | null;

export type DayPeriod =
  | 'smallHours'
  | 'earlyMorning'
  | 'morning'
  | 'noon'
  | 'afternoon'
  | 'dusk'
  | 'evening'
  | 'lateNight';

export type ClockTime = {
  /** 0 to 24. */
  hour: number;
  /** Negative for minutes before the hour, as in "ten to five". */
  minute: number;
  /** `exact` states am or pm, `padded` is 07:30, and `plain` is 7:30 or 7点. */
  notation: 'exact' | 'padded' | 'plain';
};

export type Duration = { value: number; unit: IntervalUnit | 'month' };

/** One piece of information that a phrase gives about the schedule. */
export type Fact =
  | { kind: 'day'; findDay: DayFinder }
  | { kind: 'weekday'; weekday: Weekday }
  | { kind: 'dayOfMonth'; dayOfMonth: number | 'last' }
  /** A week, month or year. It narrows a day but names none. */
  | { kind: 'dateRange'; firstDay: DayNumber; lastDay: DayNumber }
  | { kind: 'period'; period: DayPeriod }
  | { kind: 'clock'; clock: ClockTime }
  /** Elapsed time from now: "in 20 minutes". */
  | { kind: 'delay'; minutes: number }
  /** Notice before the stated time: 提前10分钟. */
  | { kind: 'advance'; duration: Duration }
  /** The length of a series: "for 7 days". */
  | { kind: 'span'; duration: Duration }
  | { kind: 'interval'; duration: Duration }
  | { kind: 'calendar'; rule: CalendarRule }
  /** Time words that are impossible, vague, or beyond what a task can store. */
  | { kind: 'unresolvable' };

type FactOfKind<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

/** Indexes into the sentence; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type Phrase = TextRange & { facts: Fact[] };

/**
 * `from` opens a series (从明天起), `rangeEnd` is the second half of a range
 * (9点到18点), `until` closes a series, and `at` is every other phrase.
 */
export type PhraseRole = 'at' | 'from' | 'rangeEnd' | 'until';

export type PhraseWithRole = Phrase & { role: PhraseRole };

export type PhraseRule = {
  pattern: RegExp;
  /**
   * `groups[0]` is the whole match, and an unmatched group is ''. Returns null
   * when the match is not a time phrase.
   */
  readFacts: (
    groups: string[],
    today: DayNumber,
    time: TimeContext,
  ) => Fact[] | null;
};

export const UNRESOLVABLE: Fact = { kind: 'unresolvable' };

export const DAY_KINDS: Fact['kind'][] = ['day', 'weekday', 'dayOfMonth'];
export const REPEAT_KINDS: Fact['kind'][] = ['interval', 'calendar'];

export const filterFacts = <Kind extends Fact['kind']>(
  facts: Fact[],
  kind: Kind,
): FactOfKind<Kind>[] =>
  facts.filter((fact): fact is FactOfKind<Kind> => fact.kind === kind);

export const findFact = <Kind extends Fact['kind']>(
  facts: Fact[],
  kind: Kind,
): FactOfKind<Kind> | undefined => filterFacts(facts, kind)[0];

export const hasFact = (facts: Fact[], ...kinds: Fact['kind'][]): boolean =>
  facts.some(fact => kinds.includes(fact.kind));

export const collectFacts = (phrases: Phrase[]): Fact[] =>
  phrases.flatMap(phrase => phrase.facts);

export const collectFactsByRole = (
  phrases: PhraseWithRole[],
  ...roles: PhraseRole[]
): Fact[] => collectFacts(phrases.filter(({ role }) => roles.includes(role)));
