import { describeLatestBrief, searchArticles, sortArticles } from '@/domain/learn/articles';
import { NOW_MS } from '@test/support/builders';
import { buildArticle } from '@test/support/learnBuilders';

const HOUR_MS = 3_600_000;

it('sorts a country guide before a general article of the same time', () => {
  const [general, guide] = [
    buildArticle({ title: 'A' }),
    buildArticle({ title: 'B', country: 'ZA' }),
  ];

  expect(sortArticles([general, guide])).toEqual([guide, general]);
});

it('ranks a title match above a body match and omits the rest', () => {
  const [bodyMatch, titleMatch] = [
    buildArticle({ body: 'In a trust' }),
    buildArticle({ title: 'Trusts' }),
  ];

  expect(searchArticles([bodyMatch, buildArticle(), titleMatch], 'TRUST')).toEqual([
    titleMatch,
    bodyMatch,
  ]);
});

it.each([
  [23, 'Today’s brief'],
  [24, 'Latest brief'],
])('labels a brief that is %i hours old "%s"', (ageHours, expectedLabel) => {
  expect(describeLatestBrief(buildArticle(), NOW_MS + ageHours * HOUR_MS)).toBe(expectedLabel);
});
