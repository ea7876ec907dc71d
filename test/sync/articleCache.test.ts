import { AccountStorage } from '@/sync/accountStorage';
import { createArticleCache } from '@/sync/articleCache';
import { buildArticle } from '@test/support/learnBuilders';
import { MemoryStorage } from '@test/support/memoryStorage';

const createCache = () => createArticleCache(new AccountStorage(new MemoryStorage(), 'account-1'));

it('removes an article that the server no longer lists', async () => {
  const cache = createCache();
  const article = buildArticle();
  await cache.replaceArticles('ZA', [article, buildArticle()]);

  await cache.replaceArticles('ZA', [article]);

  expect(await cache.readArticles('ZA')).toEqual([article]);
});

it('returns null for a different country', async () => {
  const cache = createCache();

  await cache.replaceArticles('ZA', [buildArticle()]);

  expect(await cache.readArticles('GB')).toBeNull();
});
