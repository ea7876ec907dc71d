import { test } from '@playwright/test';
import { createAccount, signIn } from '../support/account';
import { openDashboard, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { setSubscription } from '../support/devControls';

const SHEET_ROWS = {
  name: /^Investor/,
  country: /^Country/,
  currency: /^Currency/,
  'tax-year': /^Tax year/,
  appearance: /^Appearance/,
  delete: /^Delete account/,
};

test('settings', async ({ page }) => {
  await openDashboard(page, await signIn('investor@example.com'));
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings', 960);
  for (const [name, row] of Object.entries(SHEET_ROWS)) {
    await pressButton(page, row);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Close');
  }
});

test('lapsed member', async ({ page }) => {
  await openDashboard(page, await signIn('lapsed@example.com'));
  await captureScreen(page, 'read-only-dashboard', 1400);
  await pressButton(page, 'Add expense');
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Close');
  await openTab(page, 'Accounting');
  await pressButton(page, /^(Levies|Rates|Rent|Repairs)/);
  await captureScreen(page, 'read-only-form');
});

test('grace period', async ({ page, context }) => {
  const account = await createAccount();
  await setSubscription(account, 'grace');
  await openDashboard(page, account);
  await captureScreen(page, 'grace-banner');
  await pressButton(page, 'Subscribe');
  await context.setOffline(true);
  await captureScreen(page, 'paywall-offline');
});
