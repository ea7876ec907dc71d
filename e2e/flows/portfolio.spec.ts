import { expect, test } from '@playwright/test';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  listRecords,
} from '../support/account';
import {
  chooseFilter,
  chooseRadio,
  fillFields,
  getStat,
  getText,
  launchApp,
  openDashboard,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';

test('acceptance 1: a new owner and a bonded property give equity of 800,000', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Continue with Google');
  await pressButton(page, /New member/);
  await chooseRadio(page, /South Africa/);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add first property');
  await pressButton(page, 'New owner');
  await chooseRadio(page, 'Trust');
  await fillFields(page, { Name: 'Trust A', 'Tax rate': '30' });
  await pressButton(page, 'Save owner');
  await fillFields(page, { 'Current value': '2,000,000', Balance: '1 200 000', Name: 'Oak House' });
  await pressButton(page, 'Save property');

  await expect(getStat(page, 'Equity')).toContainText('R 800,000');
});

test('acceptance 2: rent of 15,000 on a value of 1,800,000 shows a gross yield of 10.0%', async ({
  page,
}) => {
  const account = await createAccount();
  await createProperty(account, { monthlyRent: '15000', currentValue: '1800000' });
  await openDashboard(page, account);

  await openTab(page, 'Properties');
  await pressButton(page, /Oak House/);

  await expect(page.getByRole('heading', { name: 'Each month' })).toBeVisible();
  await expect(getStat(page, 'Gross yield')).toContainText('10.0%');
});

test('Undo restores a deleted property with its transactions', async ({ page }) => {
  const account = await createAccount();
  await createTransaction(account, await createProperty(account));
  await openDashboard(page, account);
  await openTab(page, 'Properties');
  await pressButton(page, /Oak House/);
  await pressButton(page, 'Edit property');
  await pressButton(page, 'Delete this property');
  await pressButton(page, 'Delete property');
  await expect.poll(() => listRecords(account, 'transactions')).toHaveLength(0);

  await pressButton(page, 'Undo');

  await openTab(page, 'Accounting');
  await expect(getText(page, '−R 1,250.00')).toBeVisible();
});

test('an owner correction made offline moves the transactions at once', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await createTransaction(account, await createProperty(account));
  await createRecord(account, 'owners', { name: 'Company B', kind: 'company' });
  await openDashboard(page, account);
  await context.setOffline(true);

  await openTab(page, 'Properties');
  await pressButton(page, /Oak House/);
  await pressButton(page, 'Edit property');
  await selectOption(page, 'Owner', 'Company B');
  await chooseRadio(page, /correcting a mistake/);
  await pressButton(page, 'Save property');
  await pressButton(page, 'Back');

  await openTab(page, 'Accounting');
  await chooseFilter(page, 'Owner', 'Company B');
  await expect(getText(page, '−R 1,250.00')).toBeVisible();
});
