import { test, type Page } from '@playwright/test';
import { addMonths, getMonth } from '@/domain/dates/calendar';
import { createAccount, createProperty, createRecord, getToday, signIn } from '../support/account';
import { getText, openDashboard, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { buildCsvFile, chooseImportFile, startImport } from '../support/imports';

async function captureStep(page: Page, heading: string | RegExp, name: string, height?: number) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await captureScreen(page, name, height);
}

test('statement', async ({ page, context }) => {
  const month = getMonth(addMonths(getToday(), -1));
  await openDashboard(page, await signIn('investor@example.com'));
  await openTab(page, 'Accounting');
  await captureScreen(page, 'import-from-ledger');
  await pressButton(page, 'Import');
  await captureScreen(page, 'import-start');
  await chooseImportFile(
    page,
    buildCsvFile(`Cheque account ${month} (2).csv`, [
      'Date,Description,Amount,Branch',
      `${month}-01,Opening balance,52100.00,0001`,
      `${month}-02,PAYMENT FROM PARKHURST HOUSE RENT,26500.00,0001`,
      `${month}-04,CORNER GROCER 4471,-612.35,0001`,
      `${month}-09,PREPAID ELECTRICITY,-640.00,0001`,
      `${month}-18,CORNER GROCER 9023,-288.10,0001`,
      `${month}-21,PURCH HILLTOP HARDWARE,-1204.50,0001`,
      `${month}-23,PREPAID ELECTRICITY,-500.00,0001`,
      `${month}-24,SEA POINT FLAT PARKING RENT,950.00,0001`,
      `${month}-27,PENDING HILLTOP HARDWARE,-75.00,0001`,
    ]),
  );
  await captureStep(page, 'Review', 'import-review', 1300);
  await pressButton(page, 'See why');
  await captureScreen(page, 'import-skipped');
  await pressButton(page, 'Close');
  await pressButton(page, 'Columns and signs');
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'Back');
  await pressButton(page, /^CORNER GROCER/);
  await captureScreen(page, 'import-row');
  await pressButton(page, 'Done');
  await pressButton(page, /^Import \d rows/);
  await captureScreen(page, 'import-incomplete');
  await pressButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, /^Close/);
  await context.setOffline(true);
  await captureScreen(page, 'import-offline');
});

test('payouts, a question and a refusal', async ({ page }) => {
  const account = await createAccount();
  const property = await createProperty(account, { name: 'Heron Cottage', rentalType: 'short' });
  await createRecord(account, 'bookings', {
    propertyId: property.id,
    platform: 'airbnb',
    start: '2026-11-06',
    end: '2026-11-09',
    status: 'pending_review',
  });
  await openDashboard(page, account);
  await startImport(page, 'airbnb_earnings.csv');
  await captureStep(page, 'Review', 'import-payouts');
  await pressButton(page, 'Close');
  await chooseImportFile(page, 'ambiguous_date_order.csv');
  await captureStep(page, /^Which date/, 'import-question');
  await pressButton(page, 'Close');
  await chooseImportFile(page, buildCsvFile('Statement.pdf', ['%PDF-1.7']));
  await captureStep(page, /^Couldn’t read/, 'import-error');
  await pressButton(page, 'Close');
  await page.route('**/imports/preview', () => undefined);
  await chooseImportFile(page, 'fnb.csv');
  await getText(page, 'Reading the file').waitFor();
  await captureScreen(page, 'import-reading');
});

test('property sheet', async ({ page }) => {
  await openDashboard(page, await createAccount());
  await captureScreen(page, 'import-from-dashboard');
  await pressButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'import-start-properties');
  await chooseImportFile(
    page,
    buildCsvFile('Portfolio.csv', [
      'Property,Owner,Type,Value,Bond,Rent,Tenant',
      'Oak House,Family Trust,House,2000000,1200000,15000,',
      'The Old Biscuit Works and Loading Yard on Lower Harbour Road,Harbour Holdings,Warehouse,123456789,,480000,',
      'Fern Studio,Family Trust,Flat,950000,,7200,',
    ]),
  );
  await captureStep(page, 'Review', 'import-properties');
  await page.route('**/value-histories', () => undefined);
  await pressButton(page, 'Import 3 properties');
  await captureStep(page, /imported$/, 'import-result');
});
