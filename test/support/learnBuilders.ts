import { randomUUID } from 'node:crypto';
import type { Article } from '@/lib/api/types';
import { NOW_MS } from './builders';

export function buildArticle(fields: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    country: null,
    kind: 'learn',
    title: 'Net yield',
    summary: 'What remains after costs.',
    body: 'Subtract the running costs first.',
    publishedAt: new Date(NOW_MS).toISOString(),
    ...fields,
  };
}
