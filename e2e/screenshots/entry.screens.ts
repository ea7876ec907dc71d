import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createAccount, createProperty, signIn } from '../support/account';
import {
  addExpense,
  chooseRadio,
  getText,
  launchApp,
  openDashboard,
  openTab,
  pressButton,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';

test('sign-in', async ({ page, context }) => {
  await launchApp(page);
  await expect(getText(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Continue with Google');
  await captureScreen(page, 'sign-in-test-accounts');
  await pressButton(page, /Investor/);
  await captureScreen(page, 'sign-in-error');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');
});

test('first run', async ({ page }) => {
  await launchApp(page, await signIn(`member@${randomUUID()}.example.com`));
  await chooseRadio(page, /South Africa/);
  await captureScreen(page, 'country-setup');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'dashboard-empty');
  await openTab(page, 'Properties');
  await captureScreen(page, 'properties-empty');
  await openTab(page, 'Accounting');
  await captureScreen(page, 'transactions-empty');
  await openTab(page, 'More');
  await pressButton(page, /^Owners/);
  await captureScreen(page, 'owners-empty');
});

test('first download', async ({ page }) => {
  const pendingRequests: { abort: () => Promise<void> }[] = [];
  await page.route(`${API_URL}/sync?*`, (route) => pendingRequests.push(route));
  await launchApp(page, await createAccount());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'launch-loading');
  await pendingRequests[0].abort();
  await captureScreen(page, 'launch-error');
});

test('sync states', async ({ page, context }) => {
  const account = await createAccount();
  const property = await createProperty(account);
  await openDashboard(page, account);
  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
  await openTab(page, 'Accounting');
  await addExpense(page, '1250');
  await addExpense(page, '480');
  await captureScreen(page, 'transactions-waiting');
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'sign-out-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, /waiting to sync/);
  await captureScreen(page, 'sync-waiting');

  await account.client.delete(`/properties/${property.id}`, {
    params: { updatedAt: new Date().toISOString() },
  });
  await context.setOffline(false);
  await pressButton(page, 'Review');
  await captureScreen(page, 'not-saved');
  await pressButton(page, 'Discard all');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'not-saved-empty');
});
