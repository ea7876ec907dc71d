import { compareStrings } from '@/domain/arrays';
import { toLocalDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { createSearchMatcher } from '@/domain/text';
import type { Article } from '@/lib/api/types';

const WORDS_PER_MINUTE = 200;
const BRIEF_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Newest first. At equal times, an article for one country precedes a general one. */
export function sortArticles(articles: readonly Article[]): Article[] {
  return [...articles].sort(
    (left, right) =>
      Date.parse(right.publishedAt) - Date.parse(left.publishedAt) ||
      Number(right.country !== null) - Number(left.country !== null) ||
      compareStrings(left.title, right.title),
  );
}

export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const isMatch = createSearchMatcher(query);
  return articles
    .filter(({ title, summary, body }) => isMatch(`${title} ${summary} ${body}`))
    .sort((left, right) => Number(isMatch(right.title)) - Number(isMatch(left.title)));
}

/** Compares instants, not dates, because a brief is published at one instant in every time zone. */
export function describeLatestBrief({ publishedAt }: Article, nowMs: number): string {
  return nowMs - Date.parse(publishedAt) < BRIEF_LIFETIME_MS ? 'Today’s brief' : 'Latest brief';
}

export function formatReadingTime({ body }: Article): string {
  return `${Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE)} min read`;
}

export function formatPublicationDate({ publishedAt }: Article): string {
  return formatDate(toLocalDate(publishedAt));
}
