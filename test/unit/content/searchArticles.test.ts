import { listArticles } from '../../../src/content/articles';
import { searchArticles } from '../../../src/domain/articles/searchArticles';
import type { ArticleKind, TipCategory } from '../../../src/types/article';

const getCategoryLabel = (category: TipCategory) =>
  category === 'fraud' ? 'Avoiding fraud' : 'Other';

const searchTitles = (kind: ArticleKind, query: string) =>
  searchArticles(listArticles(kind), query, getCategoryLabel).map(
    article => article.title,
  );

test.each([
  ['part of a title', '赤壁', ['赤壁赋', '后赤壁赋']],
  ['an author', '诸葛亮', ['出师表', '诫子书']],
  ['an era', '西晋', ['陈情表']],
  ['an author and a title', '韩愈 马', ['马说']],
  ['a title in title marks', '《岳阳楼记》', ['岳阳楼记']],
  ['a title without its comma', '忧患死于', ['生于忧患，死于安乐']],
  ['a title with an ASCII comma', '忧患,死于', ['生于忧患，死于安乐']],
  ['a title between full-width spaces', '\u3000陋室铭\u3000', ['陋室铭']],
  ['pinyin in mixed case', 'TaoHuaYuanJi', ['桃花源记']],
  ['pinyin under composition', "yue'yang lou", ['岳阳楼记']],
])('finds essays by %s', (_description, query, expectedTitles) => {
  expect(searchTitles('essay', query)).toEqual(expectedTitles);
});

test('a blank query gives every article', () => {
  expect(searchTitles('essay', '  ')).toHaveLength(
    listArticles('essay').length,
  );
});

test('a term does not match across two fields', () => {
  expect(searchTitles('essay', '铭刘')).toEqual([]);
});

test('regular expression syntax in a query is plain text', () => {
  expect(searchTitles('essay', '[记赋]+')).toEqual([]);
});

test('finds a tip by full-width digits', () => {
  expect(searchTitles('tip', '８４')).toEqual(['84消毒液只和清水作伴']);
});

test('finds tips by their category label', () => {
  const tips = searchArticles(listArticles('tip'), 'fraud', getCategoryLabel);
  expect(tips.map(tip => tip.order)).toEqual([28, 29, 30, 31, 32, 33]);
});
