import { test } from '@playwright/test';
import { signIn } from '../support/account';
import {
  chooseRadio,
  fillFields,
  openDashboard,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture';

test.describe('demo portfolio', () => {
  test.beforeEach(async ({ page }) => openDashboard(page, await signIn('investor@example.com')));

  test('dashboard and owners', async ({ page }) => {
    await captureScreen(page, 'dashboard', 1300);
    await pressButton(page, /^Owner: /);
    await captureScreen(page, 'dashboard-owner-filter');
    await pressButton(page, 'Close');
    await openTab(page, 'More');
    await captureScreen(page, 'more');
    await pressButton(page, /^Owners/);
    await captureScreen(page, 'owners');
    await pressButton(page, /Family Trust/);
    await captureScreen(page, 'owner-form');
    await pressButton(page, 'Delete');
    await captureScreen(page, 'owner-delete-blocked');
  });

  test('property list', async ({ page }) => {
    await openTab(page, 'Properties');
    await captureScreen(page, 'properties');
    await chooseRadio(page, 'Compare');
    await captureScreen(page, 'properties-compare');
    await pressButton(page, 'Search');
    await fillFields(page, { 'Search properties': 'castle' });
    await captureScreen(page, 'properties-no-results');
    await pressButton(page, 'Add property');
    await pressButton(page, 'Save property');
    await captureScreen(page, 'property-form-errors');
  });

  test('property detail', async ({ page }) => {
    await openTab(page, 'Properties');
    await pressButton(page, /Parkhurst House/);
    await captureScreen(page, 'property-detail', 1450);
    await pressButton(page, /^Value history/);
    await captureScreen(page, 'value-history');
    await pressButton(page, /^Latest valuation/);
    await captureScreen(page, 'valuation-form');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressButton(page, /^Mark as sold/);
    await captureScreen(page, 'sale-form');
    await pressButton(page, 'Close');
    await pressButton(page, 'Edit property');
    await captureScreen(page, 'property-form', 1450);
    await selectOption(page, 'Owner', 'Personal');
    await chooseRadio(page, /It was transferred/);
    await captureScreen(page, 'property-form-transfer');
    await pressButton(page, 'Delete this property');
    await captureScreen(page, 'property-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Close');
    await captureScreen(page, 'discard-prompt');
  });

  test('transactions', async ({ page }) => {
    await openTab(page, 'Accounting');
    await captureScreen(page, 'transactions');
    await pressButton(page, 'Search');
    await fillFields(page, { 'Search transactions': 'helicopter' });
    await captureScreen(page, 'transactions-no-results');
    await pressButton(page, 'Show all');
    await captureScreen(page, 'transactions-all-years');
    await pressButton(page, 'Add transaction');
    await pressButton(page, 'Save expense');
    await captureScreen(page, 'transaction-form-errors');
    await fillFields(page, { Amount: '1250.50', Note: 'Geyser valve' });
    await chooseRadio(page, 'Repairs');
    await selectOption(page, 'Property', 'Parkhurst House');
    await captureScreen(page, 'transaction-form');
    await pressButton(page, 'More categories');
    await captureScreen(page, 'transaction-categories');
  });
});
