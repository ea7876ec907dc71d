import { expect, test, type Page } from '@playwright/test';
import {
  createAccount,
  createProperty,
  createRecord,
  listRecords,
  signIn,
  type TestAccount,
} from '../support/account';
import {
  chooseFilter,
  chooseRadio,
  getText,
  openDashboard,
  openMoreRow,
  openTab,
  pressButton,
} from '../support/app';
import { buildCsvFile, chooseImportFile, startImport } from '../support/imports';
import { catchSharedFile, type SharedFile } from '../support/sharedFiles';

function pollTransactions(account: TestAccount) {
  return expect.poll(async () => {
    const transactions = await listRecords(account, 'transactions');
    return transactions.map(({ date, category, amount }) => `${date} ${category} ${amount}`).sort();
  });
}

async function exportLedger(page: Page) {
  await openTab(page, 'Accounting');
  await chooseFilter(page, 'Tax year', 'All years');
  await pressButton(page, 'Export');
  return catchSharedFile(page, () => pressButton(page, /CSV/));
}

const listSortedLines = ({ content }: SharedFile) => content.toString().split('\r\n').sort();

test('an overlapping statement adds no duplicate, and undoing it leaves the first', async ({
  page,
}) => {
  const firstRows = [
    '2026-11-02 rent 600.00',
    '2026-11-16 cleaning 45.00',
    '2026-11-16 cleaning 45.00',
  ];
  const account = await createAccount('GB');
  await createProperty(account, { currency: 'GBP' });
  await openDashboard(page, account);

  await startImport(page, 'starling_overlap.1.csv');
  await pressButton(page, 'Import 3 rows');
  await pressButton(page, 'See transactions');
  await pollTransactions(account).toEqual(firstRows);

  await startImport(page, 'starling_overlap.2.csv');
  await expect(getText(page, 'Already imported')).toHaveCount(2);
  await pressButton(page, 'Import 2 rows');
  await pollTransactions(account).toEqual([
    ...firstRows,
    '2026-11-19 cleaning 45.00',
    '2026-12-02 rent 600.00',
  ]);

  await page.reload();
  await openMoreRow(page, 'Import');
  await pressButton(page, 'Undo starling_overlap.2.csv');
  await pressButton(page, 'Undo import');
  await pollTransactions(account).toEqual(firstRows);
});

test('a file that was undone imports again, and that import can be undone', async ({ page }) => {
  const account = await createAccount('GB');
  await createProperty(account, { currency: 'GBP' });
  await openDashboard(page, account);
  await openMoreRow(page, 'Import');

  for (let attempt = 0; attempt < 2; attempt += 1) {
    await chooseImportFile(page, 'starling_overlap.1.csv');
    await pressButton(page, 'Import 3 rows');
    await pollTransactions(account).toHaveLength(3);
    await pressButton(page, 'Undo this import');
    await pressButton(page, 'Undo import');
    await pollTransactions(account).toEqual([]);
  }
});

test('the demo ledger’s CSV imports into an empty account and exports the same rows', async ({
  page,
  browser,
}) => {
  await openDashboard(page, await signIn('investor@example.com'));
  const exported = await exportLedger(page);
  const account = await createAccount();
  const otherPage = await browser.newPage();
  await openDashboard(otherPage, account);

  await startImport(otherPage, exported);
  await pressButton(otherPage, /^Import \d+ rows/);
  await pressButton(otherPage, 'See transactions');

  const expectedLines = listSortedLines(exported);
  await pollTransactions(account).toHaveLength(
    expectedLines.filter((line) => /^\d/.test(line)).length,
  );
  expect(listSortedLines(await exportLedger(otherPage))).toEqual(expectedLines);
  await otherPage.close();
});

test('the shared template, filled in, imports from the empty Dashboard', async ({ page }) => {
  const account = await createAccount();
  await openDashboard(page, account);
  await pressButton(page, 'Import a spreadsheet');
  const template = await catchSharedFile(page, () => pressButton(page, 'Share the template'));

  await chooseImportFile(
    page,
    buildCsvFile('Portfolio.csv', [
      template.content.toString().trim(),
      'Oak House,Trust A,House,2000000,1500000,15/03/2020,1200000,10.75,12,15000,2500,Long-term',
    ]),
  );
  await pressButton(page, 'Import 1 property');
  await pressButton(page, 'See your portfolio');

  await expect(getText(page, /800,000/).first()).toBeVisible();
  await expect
    .poll(() => listRecords(account, 'properties'))
    .toMatchObject([{ purchaseDate: '2020-03-15', bondTermMonths: 144, monthlyRent: '15000.00' }]);
});

test('a payout file fills in one booking and adds another, and undo restores them', async ({
  page,
}) => {
  const account = await createAccount();
  const property = await createProperty(account, { rentalType: 'short' });
  await createRecord(account, 'bookings', {
    propertyId: property.id,
    platform: 'booking_com',
    start: '2026-09-28',
    end: '2026-10-02',
    status: 'pending_review',
  });
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, /^Bookings/);
  await pressButton(page, 'Import payouts');

  await chooseImportFile(page, 'booking_payout.csv');
  await pressButton(page, 'Import 2 rows');
  await pollTransactions(account).toEqual([
    '2026-09-28 platform_fees 889.20',
    '2026-09-28 short_stay 5200.00',
    '2026-10-03 platform_fees 444.60',
    '2026-10-03 short_stay 2600.00',
  ]);
  expect(await listRecords(account, 'bookings')).toHaveLength(2);

  await pressButton(page, 'Undo this import');
  await pressButton(page, 'Undo import');
  await pollTransactions(account).toEqual([]);
  expect(await listRecords(account, 'bookings')).toMatchObject([
    { status: 'pending_review', amount: null },
  ]);
});
