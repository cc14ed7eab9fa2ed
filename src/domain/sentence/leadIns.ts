import { source } from './patterns';

const CHINESE_POLITENESS = '(?:请你?|麻烦你?)?(?:帮我|给我)?';
const CHINESE_REMEMBER =
  '(?:一定要?|千万|要)?(?:(?<![不还登笔日])记得|记着|(?:别|不要)忘(?:记了?|了))';

/** The verb of 帮我定个闹钟, which a time can separate from its noun. */
export const CHINESE_SET_VERB = `${CHINESE_POLITENESS}(?:设[置定]?|定|订|创建|添加|加)一?个?`;
export const CHINESE_ALARM = '(?:提醒|闹[钟铃])';

/** Requests to the app, as opposed to the thing to do. */
export const CHINESE_LEAD_IN = `${CHINESE_POLITENESS}(?:到时候?)?(?:(?:提醒|通知|叫|喊)(?:一?下)?我(?![们的妈爸哥姐弟妹]|老[婆公]|儿子|女儿)(?:一下)?|提醒一下|(?<=帮我)记一?下|${CHINESE_REMEMBER}|${CHINESE_SET_VERB}${CHINESE_ALARM})`;

const ENGLISH_POLITENESS =
  '(?:(?:can|could|would) you |i (?:need|want) you to )?(?:(?:please|pls|plz|just) )?';
const ENGLISH_REMIND = source`(?:remind|ping|alert|notify|nudge) me|(?:tell me|remind)(?= to\b)|i(?:'d like| would like| want| need) (?:to be reminded|a reminder)`;
const ENGLISH_REMEMBER = source`(?:don'?t|do not) (?:let me )?forget|remember(?= to\b)`;
const ENGLISH_SET_ALARM =
  '(?:set(?: up| me)?|add|create|make|schedule|(?:send|give) me|^new)(?: an?)?(?: new| repeating| recurring)?(?: (?:reminder|alarm|alert|notification)){1,2}';

export const ENGLISH_LEAD_IN = source`\b${ENGLISH_POLITENESS}(?:${ENGLISH_REMIND}|${ENGLISH_REMEMBER}|${ENGLISH_SET_ALARM})\b`;

export const LEAD_IN = `(?:${CHINESE_LEAD_IN}|${ENGLISH_LEAD_IN})`;

/** Matches, without consuming text, where a Chinese clause can begin. */
export const CLAUSE_START =
  '(?<=^|[ ,.;:!。、(【]|提醒我|叫我|记得|忘了|[我们在于从到至]|打算|计划|准备在)';
