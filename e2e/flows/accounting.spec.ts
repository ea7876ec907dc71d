import { expect, test } from '@playwright/test';
import { addMonths, getMonth } from '@/domain/dates/calendar';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  getToday,
  listRecords,
} from '../support/account';
import {
  chooseFilter,
  chooseRadio,
  fillFields,
  getStat,
  getText,
  openDashboard,
  openTab,
  pressButton,
} from '../support/app';
import { runJobAt, setSubscription } from '../support/devControls';
import { catchSharedFile, catchSharedPdf } from '../support/sharedFiles';

test('acceptance 3: a month start run twice posts one rent and one cost transaction', async ({
  page,
}) => {
  const account = await createAccount();
  await setSubscription(account, 'active');
  await createProperty(account, {
    autoPostMonthly: true,
    monthlyRent: '15000',
    monthlyCosts: '4000',
  });
  const nextMonthStart = `${getMonth(addMonths(getToday(), 1))}-01T00:00:00+02:00`;

  await runJobAt(account, 'auto-post', nextMonthStart);
  await runJobAt(account, 'auto-post', nextMonthStart);

  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseFilter(page, 'Tax year', 'All years');
  await expect(getText(page, 'Automatic')).toHaveCount(2);
  await expect(getStat(page, 'Income')).toContainText('15,000');
  await expect(getStat(page, 'Expenses')).toContainText('4,000');
});

test("acceptance 6: the CSV of an owner's filter has the header and only that owner's rows", async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await createTransaction(account, await createProperty(account), { note: '=Café' });
  const otherOwner = await createRecord(account, 'owners', { name: 'Personal', kind: 'person' });
  await createTransaction(
    account,
    await createProperty(account, { name: 'Elm Flat', ownerId: otherOwner.id }),
  );
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseFilter(page, 'Owner', 'Trust A');
  await context.setOffline(true);

  await pressButton(page, 'Export');
  const csv = await catchSharedFile(page, () => pressButton(page, /^CSV/));

  expect(csv.content.toString().split('\r\n')).toEqual([
    '\uFEFFdate,property,owner,kind,category,amount,currency,note',
    `${getToday()},Oak House,Trust A,expense,Repairs,1250.00,ZAR,'=Café`,
    '',
  ]);
});

for (const country of ['ZA', 'US'] as const) {
  test(`every PDF page has the table header and its number on the paper of ${country}`, async ({
    page,
  }) => {
    const account = await createAccount(country);
    const property = await createProperty(account, { name: 'WATERFRONT MEWS '.repeat(4) });
    for (let index = 0; index < 40; index += 1) {
      await createTransaction(account, property, {
        note: '<b>Zoë</b> WINDOW '.repeat(index % 8 === 0 ? 55 : 1),
      });
    }
    await openDashboard(page, account);
    await openTab(page, 'Accounting');

    await pressButton(page, 'Export');
    const { text, pageTexts } = await catchSharedPdf(page, () => pressButton(page, /^PDF/));

    for (const expected of ['50,000.00', 'not tax advice', '<b>Zoë</b>'])
      expect(text).toContain(expected);
    for (const [index, pageText] of pageTexts.entries()) {
      expect(pageText).toContain('Category and note');
      expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    }
  });
}

test('the tax year estimates tax on operating rows and opens the rows behind a figure', async ({
  page,
}) => {
  const account = await createAccount();
  const property = await createProperty(account);
  await createTransaction(account, property, { kind: 'income', category: 'rent', amount: '15000' });
  await createTransaction(account, property, { amount: '5000', note: 'Gate motor' });
  await createTransaction(account, property, { category: 'improvements', note: 'New roof' });
  await openDashboard(page, account);
  await openTab(page, 'Accounting');

  await chooseRadio(page, 'Tax year');
  await expect(getStat(page, 'Estimated tax')).toContainText('3,000');
  await expect(getText(page, /not tax advice/)).toBeInViewport();
  await pressButton(page, /^Trust A/);
  await pressButton(page, /^Repairs/);

  await expect(getText(page, /Gate motor/)).toBeVisible();
  await expect(getText(page, /New roof/)).toBeHidden();
});

test('confirmed bond interest lowers the net', async ({ page }) => {
  const account = await createAccount();
  const property = await createProperty(account, {
    bondBalance: '100000',
    bondRatePct: '12',
    bondRepaymentType: 'interest_only',
  });
  await createTransaction(account, property, {
    kind: 'income',
    category: 'rent',
    amount: '50000',
    date: addMonths(getToday(), -12),
  });
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Tax year');
  await pressButton(page, 'Previous tax year');

  await pressButton(page, 'Add it');
  await pressButton(page, 'Save interest');

  await expect(getStat(page, 'Net')).toContainText('38,000');
  await expect(getText(page, 'Add it')).toBeHidden();
});

test('a new bill is marked paid, and Undo removes the expense', async ({ page }) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Bills');
  await pressButton(page, 'Add first bill');
  await fillFields(page, { Payee: 'City rates', Amount: '1 840,50' });
  await chooseRadio(page, 'Rates');
  await pressButton(page, 'Save bill');

  await pressButton(page, 'Mark paid: City rates');
  await expect
    .poll(() => listRecords(account, 'transactions'))
    .toMatchObject([{ amount: '1840.50', source: 'bill' }]);
  await pressButton(page, 'Undo');

  await expect(getText(page, 'Due today')).toBeVisible();
  await expect.poll(() => listRecords(account, 'transactions')).toEqual([]);
});
