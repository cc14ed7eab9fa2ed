import {
  CHINESE_ALARM,
  CHINESE_LEAD_IN,
  CHINESE_SET_VERB,
  ENGLISH_LEAD_IN,
  LEAD_IN,
} from './leadIns';
import { OTHER_MARK, regex } from './patterns';

/** Overwrites each character that is omitted from the title. */
export const CUT = OTHER_MARK;

const TITLE_START = `(?<=^[${CUT} ,]*)`;
const TITLE_END = `(?=[${CUT} .!。]*$)`;

/** 要 as "must", not as part of 要求 or 要点. */
const MUST = '要(?![求点账回])';

const EMPTIED_BRACKETS = regex`\(${CUT}[${CUT} ]*\)|[【\[]${CUT}[${CUT} ]*[】\]]`;
const LINK_BETWEEN_CUTS = regex`(?<=${CUT} *)(?:of|and|[和及的])(?= *${CUT})`;
const HESITATION = regex`^(?:(?:[嗯呃哦噢哎喂]|那个|对了|然后|就是|你好|hey|hi|ok(?:ay)?|u[mh]|oh|so|also)[ ,。]*)+(?=${CUT}|${LEAD_IN})`;
const LEAD_IN_AROUND_CUT = regex`${CHINESE_SET_VERB}${CUT}+${CHINESE_ALARM}(?!我)|提醒${CUT}+我`;
const REQUEST_QUESTION_MARK = regex`\?(?= *$)(?<=\b(?:can|could|would) you .*)`;
const OPENING_CHINESE_LEAD_IN = regex`(?<=^|[${CUT} ,.;:!。、])[要再]?(?:${CHINESE_LEAD_IN})+(?:${MUST}|该)?`;
const CLOSING_CHINESE_LEAD_IN = regex`(?:${CHINESE_LEAD_IN}|(?<![说道声句下个发写回])谢谢)[哦啊呀吧哈]?${TITLE_END}`;
const SPEAKER_BEFORE_CUT = regex`${TITLE_START}(?:我们?(?:想|要|打算|计划|准备)?|(?:请|麻烦)你?)(?=${CUT})`;
const CHINESE_AUXILIARY = regex`${TITLE_START}(?:(?<=${CUT})我?(?:需?${MUST}|得(?=去)|是(?!否|不是))|我想|提醒(?=:|${CUT}|$))`;
const ENGLISH_LEAD_IN_WITH_LINK = regex`${ENGLISH_LEAD_IN}(?:(?: +(?:for|to)(?= ${CUT}))?[${CUT} ,]*\b(?:to|about|that|of|for|as)\b)?`;
const ENGLISH_AUXILIARY = regex`${TITLE_START}(?:please|reminder(?: to| about| for|:)|(?:i )?(?:need|have) to)(?= )|\bplease${TITLE_END}`;

/** Applied in order, after the time phrases are cut. */
export const FILLER_PATTERNS = [
  EMPTIED_BRACKETS,
  LINK_BETWEEN_CUTS,
  HESITATION,
  LEAD_IN_AROUND_CUT,
  REQUEST_QUESTION_MARK,
  OPENING_CHINESE_LEAD_IN,
  CLOSING_CHINESE_LEAD_IN,
  SPEAKER_BEFORE_CUT,
  CHINESE_AUXILIARY,
  ENGLISH_LEAD_IN_WITH_LINK,
  ENGLISH_AUXILIARY,
].map(pattern => new RegExp(pattern, 'g'));

/** In a repeat, 喝一次水 is 喝水. */
export const ONCE_PER_REPEAT = regex`(?<![第上下这那每十\d])(?:提醒)?[一1]次(?!性)|(?<=${CUT})重复|\brepeat(?:ing|s)?(?= ${CUT})`;
