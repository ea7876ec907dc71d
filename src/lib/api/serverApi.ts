import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Article, CountryCode } from './types';

export interface ArticleCache {
  /** Resolves to null if no article is stored for country. */
  readArticles(country: CountryCode): Promise<Article[] | null>;
  replaceArticles(country: CountryCode, articles: Article[]): Promise<void>;
}

/** The store's thunk argument, which RTK Query passes to each request as `extra`. */
export interface QueryDependencies {
  client: AxiosInstance;
  articleCache: ArticleCache;
}

/** Keeps axios's error as it is, so the functions in errors.ts apply to a query's error. */
const sendRequest: BaseQueryFn<AxiosRequestConfig> = async (config, { extra }) => {
  try {
    return { data: (await (extra as QueryDependencies).client.request(config)).data };
  } catch (error) {
    return { error };
  }
};

/** Server data that is not a synced collection. Each feature injects its endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendRequest,
  tagTypes: ['AdvisorMessages', 'AdvisorUsage', 'Posts'],
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
