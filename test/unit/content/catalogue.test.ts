import {
  findArticle,
  listArticles,
} from '../../../src/content/articles';

test('listArticles gives the essays in reading order', () => {
  const titles = listArticles('essay').map(essay => essay.title);
  expect(titles.slice(0, 3)).toEqual(['桃花源记', '岳阳楼记', '醉翁亭记']);
});

test.each(['missing', 'constructor', ''])(
  'findArticle gives undefined for the unknown id "%s"',
  articleId => {
    expect(findArticle(articleId)).toBeUndefined();
  },
);
