import matter from 'gray-matter';
import * as v from 'valibot';
import {
  TIP_CATEGORIES,
  type ArticleSummary,
  type ArticleText,
  type EssaySummary,
  type TipSummary,
} from '../../src/types/article';

export type Article<Summary extends ArticleSummary = ArticleSummary> = {
  summary: Summary;
  text: ArticleText;
};

const FILE_NAME_PATTERN = /^(\d+)-([a-z0-9]+(?:-[a-z0-9]+)*)\.md$/;
const ESSAY_SECTIONS_PATTERN = /^## 原文\s+(\S.*?)\s+## 赏析\s+(\S.*)$/s;

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const essayFrontMatterSchema = v.strictObject({
  title: textSchema,
  author: textSchema,
  era: textSchema,
  excerpt: v.boolean(),
  source: v.picklist(['chinese-poetry', 'public-domain']),
});

const tipFrontMatterSchema = v.strictObject({
  title: textSchema,
  category: v.picklist(TIP_CATEGORIES),
  authority: v.optional(textSchema),
});

export const extractHanCharacters = (text: string): string[] =>
  text.match(/\p{Script=Han}/gu) ?? [];

const parseFileName = (fileName: string) => {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) {
    throw new Error(`${fileName}: the file name must be <order>-<slug>.md`);
  }
  return { id: match[2], order: Number(match[1]) };
};

const parseMarkdownFile = <FrontMatter>(
  fileName: string,
  source: string,
  schema: v.GenericSchema<unknown, FrontMatter>,
) => {
  const { data, content } = matter(source);
  const result = v.safeParse(schema, data);
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(
      `${fileName}: front matter "${v.getDotPath(issue)}": ${issue.message}`,
    );
  }
  return { frontMatter: result.output, content: content.trim() };
};

export const parseEssay = (
  fileName: string,
  source: string,
): Article<EssaySummary> => {
  const { frontMatter, content } = parseMarkdownFile(
    fileName,
    source,
    essayFrontMatterSchema,
  );
  const sections = ESSAY_SECTIONS_PATTERN.exec(content);
  if (!sections) {
    throw new Error(`${fileName}: expected the sections ## 原文 and ## 赏析`);
  }
  const [, body, appreciation] = sections;
  return {
    summary: {
      kind: 'essay',
      ...parseFileName(fileName),
      title: frontMatter.title,
      author: frontMatter.author,
      era: frontMatter.era,
      isExcerpt: frontMatter.excerpt,
      characterCount: extractHanCharacters(body).length,
    },
    text: { body, appreciation, authority: null },
  };
};

export const parseTip = (
  fileName: string,
  source: string,
): Article<TipSummary> => {
  const { frontMatter, content } = parseMarkdownFile(
    fileName,
    source,
    tipFrontMatterSchema,
  );
  if (content === '') {
    throw new Error(`${fileName}: the body is empty`);
  }
  const { title, category, authority = null } = frontMatter;
  return {
    summary: { kind: 'tip', ...parseFileName(fileName), title, category },
    text: { body: content, appreciation: null, authority },
  };
};
