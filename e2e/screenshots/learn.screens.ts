import { test } from '@playwright/test';
import { signIn } from '../support/account';
import { chooseRadio, fillFields, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { launchAtMoreRow } from '../support/community';
import { openConsole } from '../support/console';

test('learn', async ({ page, context }) => {
  await launchAtMoreRow(page, await signIn('investor@example.com'), 'Learn');
  await captureScreen(page, 'learn');
  await pressButton(page, /^Buying costs and the tax year/);
  await captureScreen(page, 'learn-article', 1500);
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await chooseRadio(page, 'Earlier briefs');
  await captureScreen(page, 'learn-briefs-offline');
  await fillFields(page, { 'Search guides and briefs': 'yacht' });
  await captureScreen(page, 'learn-no-matches');
  await context.setOffline(false);
  await pressButton(page, 'Back');
  await captureScreen(page, 'learn-more-tab');
});

test('console', async ({ page }, { project }) => {
  test.skip(project.name !== 'light', 'The console has one theme and a desktop layout');
  await openConsole(page, 'Administrator');
  await captureScreen(page, 'console-articles');
  await page.locator('a[href*="/edit/"]').first().click();
  await captureScreen(page, 'console-article-form');
  await page.getByRole('link', { name: 'Roles and access' }).click();
  await captureScreen(page, 'console-accounts');
  await page.locator('a[href*="/edit/"]').first().click();
  await captureScreen(page, 'console-account-form');
  await page.getByRole('link', { name: 'Logout' }).click();
  await captureScreen(page, 'console-sign-in');
});
