import { useMemo } from 'react';
import { sortArticles } from '@/domain/learn/articles';
import { useCountry } from '@/hooks/account/useProfile';
import { useFetchArticlesQuery, useReadCachedArticlesQuery } from '@/lib/api/articles';

/** Returns the cached articles until the server answers. articles is undefined without either. */
export function useArticles() {
  const { code } = useCountry();
  const serverQuery = useFetchArticlesQuery(code);
  const cacheQuery = useReadCachedArticlesQuery(code, {
    skip: serverQuery.currentData !== undefined,
  });
  const source = serverQuery.currentData ?? cacheQuery.currentData;
  const articles = useMemo(() => (source ? sortArticles(source) : undefined), [source]);

  return {
    articles,
    latestBrief: articles?.find(({ kind }) => kind === 'brief'),
    error: serverQuery.error,
    isFetching: serverQuery.isFetching || cacheQuery.isFetching,
    refetch: serverQuery.refetch,
  };
}
