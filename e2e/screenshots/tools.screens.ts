import { test } from '@playwright/test';
import { createAccount, createProperty, createRecord, signIn } from '../support/account';
import {
  chooseFilter,
  fillFields,
  openDashboard,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture';

test.describe('demo portfolio', () => {
  test.beforeEach(async ({ page }) => {
    await openDashboard(page, await signIn('investor@example.com'));
    await openTab(page, 'Tools');
  });

  test('goals, bond and growth', async ({ page }) => {
    await captureScreen(page, 'tools', 1100);
    await pressButton(page, /equity/);
    await captureScreen(page, 'goal-form');
    await pressButton(page, 'Close');

    await pressButton(page, /^Bond/);
    await fillFields(page, {
      'Bond amount': '1000000',
      'Extra each month': '2000',
      'Interest rate': '11',
    });
    await captureScreen(page, 'bond', 1600);
    await fillFields(page, { 'Lump sum': '1000000' });
    await captureScreen(page, 'bond-settled');
    await fillFields(page, { 'Lump sum': '', Term: '41' });
    await captureScreen(page, 'bond-invalid');
    await pressButton(page, 'Back');

    await pressButton(page, /^Growth/);
    await captureScreen(page, 'growth');
    await chooseFilter(page, 'Start from', 'Umhlanga Studio');
    await fillFields(page, { 'Growth a year': '-10', 'Look ahead': '20' });
    await captureScreen(page, 'growth-property', 1300);
  });

  test('buy-to-let and stress test', async ({ page }) => {
    await pressButton(page, /^Buy-to-let/);
    await captureScreen(page, 'buy-to-let');
    await pressButton(page, 'Add a deal');
    await fillFields(page, { Price: '1850000' });
    await pressButton(page, 'Add a deal');
    await fillFields(page, { Price: '1200000', Vacancy: '8' });
    await captureScreen(page, 'buy-to-let-deals', 1750);
    await pressButton(page, 'Back');

    await pressButton(page, /^Stress test/);
    await captureScreen(page, 'stress-test', 1600);
  });

  test('purchase costs', async ({ page }) => {
    await pressButton(page, /^Purchase costs/);
    await captureScreen(page, 'purchase-costs', 1900);
    await pressButton(page, /^Edit bands/);
    await fillFields(page, { 'Rate 2': '4.25', 'Rate 6': '13' });
    await captureScreen(page, 'purchase-costs-bands');
    await chooseFilter(page, 'Start from', 'United Kingdom');
    await selectOption(page, 'Region', 'Scotland');
    await captureScreen(page, 'purchase-costs-scotland', 1750);
    await chooseFilter(page, 'Start from', 'United States');
    await captureScreen(page, 'purchase-costs-us');
  });
});

test('tools with no records', async ({ page }) => {
  await openDashboard(page, await createAccount('CA'));
  await captureScreen(page, 'still-looking');
  await openTab(page, 'Tools');
  await captureScreen(page, 'tools-empty');
  await pressButton(page, /^Stress test/);
  await captureScreen(page, 'stress-test-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mortgage/);
  await fillFields(page, { 'Mortgage amount': '987654321', Term: '23' });
  await captureScreen(page, 'extreme-bond', 1750);
});

test('goals with nine-digit amounts, overdue and offline', async ({ page, context }) => {
  const account = await createAccount();
  await createProperty(account, { currentValue: '123456789' });
  await createRecord(account, 'goals', {
    metric: 'portfolio_value',
    target: '987654321',
    targetDate: '2025-06-30',
  });
  await openDashboard(page, account);
  await captureScreen(page, 'dashboard-goal', 1300);
  await pressButton(page, 'See all');
  await context.setOffline(true);
  await pressButton(page, 'Add goal');
  await pressButton(page, 'Save goal');
  await captureScreen(page, 'goal-form-errors');
  await fillFields(page, { Target: '200000000' });
  await pressButton(page, 'Save goal');
  await captureScreen(page, 'goals-offline');
});

test('a goal without a subscription', async ({ page }) => {
  await openDashboard(page, await signIn('lapsed@example.com'));
  await openTab(page, 'Tools');
  await captureScreen(page, 'tools-read-only');
  await pressButton(page, /equity/);
  await captureScreen(page, 'goal-read-only');
});
