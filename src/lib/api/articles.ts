import { serverApi, type QueryDependencies } from './serverApi';
import type { Article, CountryCode } from './types';

export const { useFetchArticlesQuery, useReadCachedArticlesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    fetchArticles: build.query<Article[], CountryCode>({
      query: (country) => ({ url: '/articles', params: { country } }),
      async onQueryStarted(country, { extra, queryFulfilled }) {
        try {
          const { data } = await queryFulfilled;
          await (extra as QueryDependencies).articleCache.replaceArticles(country, data);
        } catch {
          // The screen reports a failed request, and the next response repeats a failed write.
        }
      },
    }),
    readCachedArticles: build.query<Article[] | null, CountryCode>({
      queryFn: (country, { extra }) =>
        (extra as QueryDependencies).articleCache.readArticles(country).then(
          (data) => ({ data }),
          (error: unknown) => ({ error }),
        ),
    }),
  }),
});
