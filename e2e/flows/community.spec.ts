import { expect, test } from '@playwright/test';
import { createAccount, signIn } from '../support/account';
import { chooseRadio, fillFields, getText, pressButton } from '../support/app';
import { addReports, createPost, MARKUP, launchAtMoreRow } from '../support/community';

test('acceptance 12: a post with three reports leaves the feed and enters the moderator queue', async ({
  page,
}) => {
  const post = await createPost('Buy my course');
  await addReports(post, 2);
  await launchAtMoreRow(page, await createAccount(), 'Community');
  await expect(getText(page, post.body)).toBeVisible();

  await pressButton(page, /^Report post/);
  await chooseRadio(page, 'Spam or advertising');
  await pressButton(page, 'Send report');
  await expect(getText(page, post.body)).toBeHidden();

  await launchAtMoreRow(page, await signIn('moderator@example.com'), 'Moderation');
  await expect(getText(page, post.body)).toBeVisible();
  await expect(getText(page, '3 reports on this post')).toBeVisible();
});

test('a restored post returns to the feed', async ({ page }) => {
  const post = await createPost('Is a fixed rate worth it?');
  await addReports(post, 3);
  await launchAtMoreRow(page, await signIn('moderator@example.com'), 'Moderation');

  await pressButton(page, /^Restore/);
  await expect(getText(page, post.body)).toBeHidden();

  await pressButton(page, 'Back');
  await pressButton(page, /^Community/);
  await expect(getText(page, post.body)).toBeVisible();
});

test('a member posts, comments and deletes the post', async ({ page }) => {
  await launchAtMoreRow(page, await createAccount(), 'Community');
  await pressButton(page, 'New post');
  await fillFields(page, { 'Your post': 'Who manages their own flats?' });
  await pressButton(page, 'Post');

  await pressButton(page, /^Who manages/);
  await fillFields(page, { 'Add a comment': 'I have two.' });
  await pressButton(page, 'Send');
  await expect(page.getByRole('button', { name: 'Delete your comment' })).toBeVisible();

  await pressButton(page, 'Delete your post');
  await pressButton(page, 'Delete post');
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(getText(page, /^Who manages/)).toBeHidden();
});

test('scrolling loads the following pages', async ({ page }) => {
  const oldestPost = await createPost('An older question');
  const account = await createAccount();
  await account.client.post('/dev/posts', null, { params: { post_count: 45 } });
  await launchAtMoreRow(page, account, 'Community');

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(getText(page, oldestPost.body)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('markup in a post stays text', async ({ page }) => {
  await createPost(MARKUP);

  await launchAtMoreRow(page, await createAccount(), 'Community');

  await expect(getText(page, MARKUP)).toBeVisible();
  await expect(page).not.toHaveTitle('executed');
});

test('the feed shows an offline notice and refreshes on reconnect', async ({ page, context }) => {
  await launchAtMoreRow(page, await createAccount(), 'Community');
  await context.setOffline(true);
  await expect(getText(page, /Posts need a connection/)).toBeVisible();
  const post = await createPost('Posted while you were away');

  await context.setOffline(false);

  await expect(getText(page, post.body)).toBeVisible();
});
