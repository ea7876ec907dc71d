import type { ArticleCache } from '@/lib/api/serverApi';
import type { Article } from '@/lib/api/types';
import type { AccountStorage } from './accountStorage';

const KEY_PREFIX = 'articles/';

/** Holds one country's articles, each under its own key because Android reads 2 MB a value. */
export function createArticleCache(storage: AccountStorage): ArticleCache {
  return {
    async readArticles(country) {
      const keys = await storage.listKeys(`${KEY_PREFIX}${country}/`);
      return keys.length === 0 ? null : [...(await storage.readValues<Article>(keys)).values()];
    },

    async replaceArticles(country, articles) {
      const entries = new Map(
        articles.map((article) => [`${KEY_PREFIX}${country}/${article.id}`, article]),
      );
      await storage.writeValues([...entries]);
      const storedKeys = await storage.listKeys(KEY_PREFIX);
      await storage.removeValues(storedKeys.filter((key) => !entries.has(key)));
    },
  };
}
