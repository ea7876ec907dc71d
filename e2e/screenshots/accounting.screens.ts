import { test } from '@playwright/test';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  getToday,
  signIn,
} from '../support/account';
import { chooseRadio, openDashboard, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { catchSharedPdf, renderPdfPages } from '../support/sharedFiles';

test.describe('demo books', () => {
  test.beforeEach(async ({ page }) => {
    await openDashboard(page, await signIn('investor@example.com'));
    await openTab(page, 'Accounting');
  });

  test('export', async ({ page }, { project }) => {
    await pressButton(page, 'Export');
    await captureScreen(page, 'export');
    renderPdfPages(
      await catchSharedPdf(page, () => pressButton(page, /^PDF/)),
      `screenshots/${project.name}/pdf-transactions`,
    );
  });

  test('tax year', async ({ page }, { project }) => {
    await chooseRadio(page, 'Tax year');
    await captureScreen(page, 'tax-year', 1300);
    renderPdfPages(
      await catchSharedPdf(page, () => pressButton(page, 'Export summary')),
      `screenshots/${project.name}/pdf-tax-year`,
    );
    await pressButton(page, /^Family Trust/);
    await captureScreen(page, 'tax-owner', 1200);
    await pressButton(page, /^Add bond interest/);
    await captureScreen(page, 'tax-bond-interest');
    await pressButton(page, 'Close');
    await pressButton(page, /^Rent/);
    await captureScreen(page, 'tax-rows');
  });

  test('bills', async ({ page }) => {
    await chooseRadio(page, 'Bills');
    await captureScreen(page, 'bills');
    await pressButton(page, /^Banking details/);
    await captureScreen(page, 'bills-no-lock');
    await pressButton(page, 'Continue anyway');
    await captureScreen(page, 'bills-banking');
    await pressButton(page, 'Close');
    await pressButton(page, /^Armed response/);
    await captureScreen(page, 'bill-form', 1100);
  });
});

test('empty books', async ({ page }) => {
  await openDashboard(page, await createAccount());
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Tax year');
  await captureScreen(page, 'tax-year-empty');
  await chooseRadio(page, 'Bills');
  await captureScreen(page, 'bills-empty');
  await pressButton(page, 'Add first bill');
  await pressButton(page, 'Save bill');
  await captureScreen(page, 'bill-form-errors', 1400);
});

test('UK books with long names and large amounts', async ({ page }) => {
  const account = await createAccount('GB');
  const name = 'The Old Rectory and Coach House at Upper Slaughter, Cotswolds';
  const owner = await createRecord(account, 'owners', {
    name: 'Personal',
    kind: 'person',
    taxRatePct: '40',
  });
  const property = await createProperty(account, { name, ownerId: owner.id });
  await createTransaction(account, property, {
    kind: 'income',
    category: 'rent',
    amount: '987654321',
  });
  await createTransaction(account, property, { category: 'bond_interest', amount: '123456789' });
  await createRecord(account, 'recurringBills', {
    payee: name,
    amount: '123456789',
    nextDue: getToday(),
    ownerId: owner.id,
    propertyId: property.id,
  });
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Bills');
  await captureScreen(page, 'bills-long');
  await chooseRadio(page, 'Tax year');
  await pressButton(page, /^Personal/);
  await captureScreen(page, 'tax-owner-uk');
});
