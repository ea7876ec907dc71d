import { expect, test, type Page } from '@playwright/test';
import { createAccount, createProperty, listRecords, type TestAccount } from '../support/account';
import {
  chooseRadio,
  fillFields,
  getStat,
  getText,
  openDashboard,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';

async function openTool(page: Page, account: TestAccount, name: RegExp): Promise<void> {
  await openDashboard(page, account);
  await openTab(page, 'Tools');
  await pressButton(page, name);
}

test('acceptance 7: 2,000 extra on 1,000,000 at 11% over 20 years saves time and interest', async ({
  page,
  context,
}) => {
  await openTool(page, await createAccount(), /^Bond/);
  await context.setOffline(true);

  await fillFields(page, {
    'Bond amount': '1,000,000',
    'Interest rate': '11',
    Term: '20',
    'Extra each month': '2000',
  });

  await expect(getStat(page, 'Monthly repayment')).toContainText('R 10,321.88');
  await expect(getStat(page, 'Ends after')).toContainText('150 months');
  await expect(getStat(page, 'Paid off sooner by')).toContainText('7 years 6 months');
  await expect(getStat(page, 'Interest saved')).toContainText('R 637,623');
});

test('a growth projection saved as a goal reaches the server and the Dashboard', async ({
  page,
}) => {
  const account = await createAccount();
  await createProperty(account, { currentValue: '2000000' });
  await openTool(page, account, /^Growth/);

  await fillFields(page, { 'Growth a year': '10', 'Look ahead': '2' });
  await pressButton(page, 'Save as a goal');
  await pressButton(page, 'Save goal');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');

  await expect(getText(page, 'R 2,420,000 portfolio value')).toBeVisible();
  await expect
    .poll(() => listRecords(account, 'goals'))
    .toMatchObject([{ metric: 'portfolio_value', target: '2420000.00', startValue: '2000000.00' }]);
});

test('a change of region replaces the open bands and the duty', async ({ page }) => {
  await openTool(page, await createAccount('GB'), /^Purchase costs/);
  await fillFields(page, { Price: '300000' });
  await selectOption(page, 'Buyer', 'Company, no letting relief');
  await pressButton(page, /^Edit bands/);

  await selectOption(page, 'Region', 'Scotland');

  await expect(getStat(page, 'Taxes:')).toContainText('£28,600');
});

test('removing a band extends the band below it', async ({ page }) => {
  await openTool(page, await createAccount(), /^Purchase costs/);
  await fillFields(page, { Price: '2000000' });
  await pressButton(page, /^Edit bands/);

  await pressButton(page, 'Remove band 3');

  await expect(getStat(page, 'Transfer duty')).toContainText('R 23,700.00');
  await expect(page.getByRole('textbox', { name: 'Band 3 above' })).toHaveValue('2,329,300');
  await expect(page.getByRole('textbox', { name: /^Rate / })).toHaveCount(5);
});

test('removing a deal keeps the figures of the others', async ({ page }) => {
  await openTool(page, await createAccount(), /^Buy-to-let/);
  await pressButton(page, 'Add a deal');
  await fillFields(page, { Price: '1800000', 'Monthly rent': '15000' });

  await chooseRadio(page, 'Deal A');
  await pressButton(page, 'Remove this deal');

  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('1,800,000');
  await expect(getStat(page, 'Gross yield')).toContainText('10.0%');
});
