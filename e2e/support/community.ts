import type { Page } from '@playwright/test';
import type { Post } from '@/lib/api/types';
import { createAccount, type TestAccount } from './account';
import { openDashboard, openMoreRow, openTab, pressButton } from './app';

/** Sets the document's title if a page ever interprets it as HTML. */
export const MARKUP = `<img src=x onerror="document.title='executed'">`;

export async function createPost(body: string): Promise<Post> {
  const { client } = await createAccount();
  return (await client.post<Post>('/posts', { body })).data;
}

export async function addReports(post: Post, reportCount: number): Promise<void> {
  for (let index = 0; index < reportCount; index += 1) {
    const { client } = await createAccount();
    await client.post(`/posts/${post.id}/reports`, { reason: 'spam' });
  }
}

export async function launchAtMoreRow(
  page: Page,
  account: TestAccount,
  title: string,
): Promise<void> {
  await openDashboard(page, account);
  await openMoreRow(page, title);
}

export async function openAdvisor(page: Page, account: TestAccount): Promise<void> {
  await openDashboard(page, account);
  await openTab(page, 'Tools');
  await pressButton(page, /^Ask the advisor/);
}

export async function failNextQuestion(page: Page): Promise<void> {
  await page.route('**/advisor', (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
}
