import { test } from '@playwright/test';
import { signIn } from '../support/account';
import { chooseRadio, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { launchAtMoreRow } from '../support/community';

test('community', async ({ page }) => {
  await launchAtMoreRow(page, await signIn('investor@example.com'), 'Community');
  await captureScreen(page, 'community');
  await pressButton(page, 'New post');
  await captureScreen(page, 'community-post-form');
  await pressButton(page, 'Close');
  await pressButton(page, /^How much do you keep/);
  await captureScreen(page, 'community-post');
  await pressButton(page, /^Report comment/);
  await chooseRadio(page, 'Spam or advertising');
  await captureScreen(page, 'community-report');
});

test('moderation', async ({ page, context }) => {
  await launchAtMoreRow(page, await signIn('moderator@example.com'), 'Moderation');
  await captureScreen(page, 'moderation');
  await chooseRadio(page, 'Hidden');
  await captureScreen(page, 'moderation-empty');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await pressButton(page, /^Community/);
  await captureScreen(page, 'community-offline');
});
