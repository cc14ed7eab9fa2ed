import { parseEssay, parseTip } from '../../../scripts/content/parseArticle';

const ESSAY_SOURCE = `---
title: 劝学
author: 荀子
era: 战国
excerpt: true
source: public-domain
---

## 原文

木直中绳，𫐓以为轮。

## 赏析

以木喻人。
`;

const TIP_SOURCE = `---
title: 错题本
category: study
---

先归类，再重做。
`;

describe('parseEssay', () => {
  test('takes the id and order from the file name', () => {
    const { summary } = parseEssay('108-quan-xue.md', ESSAY_SOURCE);
    expect(summary).toMatchObject({ id: 'quan-xue', order: 108 });
  });

  test('separates the original from the appreciation', () => {
    expect(parseEssay('08-quanxue.md', ESSAY_SOURCE).text).toEqual({
      body: '木直中绳，𫐓以为轮。',
      appreciation: '以木喻人。',
      authority: null,
    });
  });

  test('counts Han code points, not punctuation or UTF-16 units', () => {
    const { summary } = parseEssay('08-quanxue.md', ESSAY_SOURCE);
    expect(summary.characterCount).toBe(8);
  });

  test('accepts a byte order mark and CRLF line endings', () => {
    const source = `\uFEFF${ESSAY_SOURCE.replaceAll('\n', '\r\n')}`;
    expect(parseEssay('08-quanxue.md', source)).toEqual(
      parseEssay('08-quanxue.md', ESSAY_SOURCE),
    );
  });

  test('rejects a file name without an order', () => {
    expect(() => parseEssay('quanxue.md', ESSAY_SOURCE)).toThrow(
      'quanxue.md: the file name must be <order>-<slug>.md',
    );
  });

  test('names a missing front matter field', () => {
    const source = ESSAY_SOURCE.replace('author: 荀子\n', '');
    expect(() => parseEssay('08-quanxue.md', source)).toThrow(
      '08-quanxue.md: front matter "author"',
    );
  });

  test('rejects an essay without an appreciation', () => {
    const source = ESSAY_SOURCE.replace('以木喻人。', '');
    expect(() => parseEssay('08-quanxue.md', source)).toThrow(
      'expected the sections ## 原文 and ## 赏析',
    );
  });
});

describe('parseTip', () => {
  test('gives a null authority when the front matter has none', () => {
    expect(parseTip('01-cuotiben.md', TIP_SOURCE).text.authority).toBeNull();
  });

  test('rejects an unknown category', () => {
    const source = TIP_SOURCE.replace('study', 'garden');
    expect(() => parseTip('01-cuotiben.md', source)).toThrow(
      '01-cuotiben.md: front matter "category"',
    );
  });

  test('rejects an empty body', () => {
    const source = TIP_SOURCE.replace('先归类，再重做。', '');
    expect(() => parseTip('01-cuotiben.md', source)).toThrow(
      '01-cuotiben.md: the body is empty',
    );
  });
});
