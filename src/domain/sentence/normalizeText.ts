import { HAN_CHARACTER, LITERAL_MARK, matchAnyOf, source } from './patterns';

const VARIANT_CHARACTERS =
  '點時鐘鍾後週個號禮這兩農曆歷陰舊閏臘節從開為間過給記請幫別設鬧連續當約於內裡裏張樓線條項議見會慶誕聖陽親兒師婦勞動雙現覺飯來數準〇—–−〜’‘∶\u3000\u00a0\t\n\r';
const STANDARD_CHARACTERS =
  "点时钟钟后周个号礼这两农历历阴旧闰腊节从开为间过给记请帮别设闹连续当约于内里里张楼线条项议见会庆诞圣阳亲儿师妇劳动双现觉饭来数准零---~'':     ";

const FULL_WIDTH_OFFSET = 0xfee0;

/** Titles of works, quotations, addresses and file names. */
const VERBATIM_TEXT = source`《[^》]*》|“[^”]*”|「[^」]*」|"[^"]*"|(?:https?://|www\.)[!-~]+|\b[\w.-]+@[\w.-]+\.[a-z]{2,}|\b[\w-]+\.(?:pdf|docx?|xlsx?|pptx?|txt|zip|png|jpg|com|cn)\b`;

/** Words and idioms that contain a time word but state no time. */
const CHINESE_IDIOMS = matchAnyOf(`
  下午茶 今日份 一点资讯 今日头条 今日说法 每日优鲜 每日坚果 每日鲜语 每日一[题句练词文] 明日方舟 明日之[子后星]
  天天向上 天天基金 后天性 日日夜夜 三点一线 两点一线 一点点 一时半会 (?:24|21)点游戏
  朝九晚五 一五一十 半夜三更 总有一天 工作日[志报记程] 周末(?:愉快|作业|班(?![级会]))
  (?<=${HAN_CHARACTER})每[日周月](?:[站例晨]会|清单|总结|计划|报表|新闻|任务)
  (?<![今明后每昨])[早晚]一点
`);
const ENGLISH_IDIOMS = source`\b(?:(?:black|good) friday|cyber monday|sunday (?:school|roast|times)|saturday night live|usa today|good (?:morning|afternoon|evening|night)|daily (?:mail|show)|24/7|7/11(?= store)|50/50)\b`;

const LITERAL_PATTERN = new RegExp(
  [VERBATIM_TEXT, CHINESE_IDIOMS, ENGLISH_IDIOMS].join('|'),
  'g',
);

export const maskLiteral = (literal: string): string =>
  LITERAL_MARK.repeat(literal.length);

const normalizeCharacter = (character: string): string => {
  if (character >= '\uff01' && character <= '\uff5e') {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  if (character >= '\ue000' && character <= '\uf8ff') {
    return LITERAL_MARK;
  }
  const index = VARIANT_CHARACTERS.indexOf(character);
  return index < 0 ? character : STANDARD_CHARACTERS[index];
};

/**
 * Returns half-width, lower-case, simplified text with literal passages masked.
 * The length is unchanged, so an index into the result is an index into `text`.
 */
export const normalizeText = (text: string): string =>
  text
    .replace(/[^ -~]/g, normalizeCharacter)
    .replace(/[A-Z]/g, letter => letter.toLowerCase())
    .replace(LITERAL_PATTERN, maskLiteral);
