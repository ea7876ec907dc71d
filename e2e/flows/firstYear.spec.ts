// One South African member's tax year 2025/26, entered through the screens. Each test continues
// from the one before. Expected figures are derived in the comments, not by the app's code.
import { expect, test, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { listRecords, signIn, type TestAccount } from '../support/account';
import {
  chooseDate,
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
import { publishFeed } from '../support/calendars';
import { runJob, sendBillingEvent, setServerClock } from '../support/devControls';
import { addItemPhoto, downloadMedia } from '../support/media';
import { catchSharedFile } from '../support/sharedFiles';

test.describe.configure({ mode: 'serial' });

let page: Page;
let account: TestAccount;

const toInstant = (date: string) => `${date}T09:00:00+02:00`;

async function setDate(date: string) {
  await setServerClock(toInstant(date));
  await page.clock.setSystemTime(toInstant(date));
}

/** Waits for the outbox to empty, runs auto-post on date and restarts the app. */
async function reopenAppOn(date: string) {
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes('/outbox/')),
  );
  await setDate(date);
  await runJob(account, 'auto-post');
  await page.reload();
}

async function expectStats(expectedByLabel: Record<string, string>) {
  for (const [label, expected] of Object.entries(expectedByLabel))
    await expect(getStat(page, label).locator('> :last-child')).toHaveText(expected);
}

async function enterOwner(kind: string, name: string, taxRate: string) {
  await pressButton(page, 'New owner');
  await chooseRadio(page, kind);
  await fillFields(page, { Name: name, 'Tax rate': taxRate });
}

async function enterTransaction(amount: string, category: RegExp, propertyName: string) {
  await fillFields(page, { Amount: amount });
  await pressButton(page, 'More categories');
  await chooseRadio(page, category);
  await selectOption(page, 'Property', propertyName);
}

const enableAutoPost = () =>
  page.getByRole('switch', { name: 'Post to Accounting monthly' }).click();

async function openTrustTransactions() {
  await openTab(page, 'Accounting');
  await chooseFilter(page, 'Owner', 'Trust A');
}

async function openLastTaxYear(device = page) {
  await openTab(device, 'Accounting');
  await chooseRadio(device, 'Tax year');
  await pressButton(device, 'Previous tax year');
}

test.beforeAll(async ({ browser }) => {
  page = await (await browser.newContext()).newPage();
  await setDate('2025-03-10');
  account = await signIn(`member@${randomUUID()}.example.com`);
  await launchApp(page, account);
});

test.afterAll(async () => {
  await setServerClock();
  await page.context().close();
});

test('March: three properties of two owners add up on the Dashboard', async () => {
  await chooseRadio(page, /South Africa/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add first property');
  await enterOwner('Trust', 'Trust A', '45');
  await pressButton(page, 'Save owner');
  await fillFields(page, {
    'Current value': '2 000 000',
    Name: 'Oak House',
    Balance: '1,200,000',
    'Interest rate': '12',
    'Monthly rent': '18000',
    'Monthly costs': '3000',
  });
  await enableAutoPost();
  await pressButton(page, 'Save property');

  await openTab(page, 'Properties');
  await pressButton(page, 'Add property');
  await enterOwner('Person', 'Personal', '36');
  await pressButton(page, 'Save owner');
  await chooseRadio(page, 'Short-term');
  await fillFields(page, {
    Name: 'Beach Flat',
    'Current value': '1500000',
    'Monthly rent': '20000',
    'Monthly costs': '2500',
  });
  await pressButton(page, 'Save property');

  await pressButton(page, 'Add property');
  await selectOption(page, 'Owner', 'Personal');
  await chooseDate(page, 'Purchase date', '2021-02-01');
  await fillFields(page, {
    Name: 'Mill Shop',
    'Purchase price': '700000',
    'Current value': '900000',
    'Monthly rent': '8000',
    'Monthly costs': '1000',
  });
  await enableAutoPost();
  await pressButton(page, 'Save property');
  await openTab(page, 'Dashboard');

  await expectStats({
    Equity: 'R 3,200,000', // 4,400,000 − 1,200,000
    Income: 'R 46,000',
    Costs: 'R 6,500',
    Repayments: 'R 13,213', // 1,200,000 × 0.01 / (1 − 1.01^−240) = 13,213.03
    'Gross yield': '12.5%', // 552,000 / 4,400,000
    'Net yield': '10.8%', // 474,000 / 4,400,000
  });
  await expect(getText(page, '+R 26,287')).toBeVisible();
});

test("March: a company's property in pounds has its own totals", async () => {
  await openTab(page, 'Properties');
  await pressButton(page, 'Add property');
  await enterOwner('Company', 'York Ltd', '19');
  await pressButton(page, 'More options');
  await selectOption(page, 'Tax year starts', 'April');
  await pressButton(page, 'Save owner');
  await pressButton(page, 'Another currency');
  await selectOption(page, 'Currency', 'Pound sterling (GBP)');
  await fillFields(page, {
    Name: 'York Flat',
    'Current value': '200000',
    'Monthly rent': '1100',
    'Monthly costs': '150',
  });
  await enableAutoPost();
  await pressButton(page, 'Save property');

  await openTab(page, 'Dashboard');
  await expectStats({ Equity: 'R 3,200,000' });
  await chooseFilter(page, 'Owner', 'York Ltd');
  await expectStats({ Equity: '£200,000', 'Gross yield': '6.6%' });
});

test('March: a payment ends the trial banner', async () => {
  await reopenAppOn('2025-03-22');
  const banner = getText(page, 'Your free trial ends on 24 Mar 2025');
  await expect(banner).toBeVisible();

  await sendBillingEvent(account, {
    occurredAt: toInstant('2025-03-22'),
    accessUntil: toInstant('2025-09-30'),
  });

  await expect(banner).toBeHidden();
});

test('April: a paid bill replaces its part of the posted costs', async () => {
  await reopenAppOn('2025-04-05');
  await openTrustTransactions();
  await chooseRadio(page, 'Bills');
  await pressButton(page, 'Add first bill');
  await fillFields(page, { Payee: 'City rates' });
  await enterTransaction('1200', /^Rates/, 'Oak House');
  await pressButton(page, 'Save bill');
  await pressButton(page, 'Mark paid: City rates');
  await chooseRadio(page, 'Transactions');

  await expect(getText(page, '−R 1,800.00')).toBeVisible();
  await expectStats({ Income: 'R 18,000', Expenses: 'R 3,000' });
});

test('May: Transactions states the amounts by which it differs from Tax year', async () => {
  await reopenAppOn('2025-05-12');
  await pressButton(page, 'Add income');
  await enterTransaction('18000', /deposit/i, 'Oak House');
  await pressButton(page, 'Save income');
  await pressButton(page, 'Add expense');
  await enterTransaction('40000', /^Improvements/, 'Mill Shop');
  await pressButton(page, 'Save expense');
  await pressButton(page, 'Add expense');
  await enterTransaction('3 450,25', /^Professional fees/, 'No property');
  await selectOption(page, 'Owner', 'Trust A');
  await pressButton(page, 'Save expense');
  await openTab(page, 'Accounting');

  await expectStats({
    Income: 'R 70,000', // 2 × 26,000 + 18,000
    Expenses: 'R 51,450', // 2 × 4,000 + 40,000 + 3,450.25
    Net: '+R 18,550',
  });
  await expect(getText(page, 'Not counted for tax: R 18,000 in, R 40,000 out')).toBeVisible();
  await chooseRadio(page, 'Tax year');
  await expect(getText(page, 'on R 40,550 profit')).toBeVisible(); // 18,550 − 18,000 + 40,000
});

test("July: the bookings total equals the property's income", async () => {
  await reopenAppOn('2025-07-01');
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Bookings');
  await pressButton(page, 'Add link');
  await fillFields(page, { 'Export link': await publishFeed(account, 'beach', '2025-07-04') });
  await chooseRadio(page, 'Airbnb');
  await pressButton(page, 'Save and sync');
  await pressButton(page, /Add amount/);
  await fillFields(page, { Amount: '4500', 'Platform fee': '675' });
  await pressButton(page, 'Save booking');
  await pressButton(page, /Add amount/);
  await fillFields(page, { Amount: '3900' });
  await pressButton(page, 'Save booking');
  await pressButton(page, '21 Jul 2025: Free');
  await chooseRadio(page, 'Booking.com');
  await fillFields(page, { Amount: '6800' });
  await chooseDate(page, 'Check-out', '2025-07-25');
  await pressButton(page, 'Save booking');

  await expectStats({
    'Airbnb · 6 nights': 'R 8,400',
    'Booking.com · 4 nights': 'R 6,800',
    'Total · 10 nights': 'R 15,200',
  });
  await chooseRadio(page, 'Transactions');
  await chooseFilter(page, 'Property', 'Beach Flat');
  await expectStats({ Income: 'R 15,200', Expenses: 'R 675' });
});

test('August: an inspection completed offline reaches the server with its photo', async () => {
  await reopenAppOn('2025-08-20');
  await pressButton(page, 'Start an inspection');
  await page.context().setOffline(true);
  await selectOption(page, 'Property', 'Oak House');
  await pressButton(page, 'Start inspection');
  await chooseRadio(page, 'Floor: Poor');
  await addItemPhoto(page, 'Floor', 'lounge.jpg');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Complete inspection');
  await pressButton(page, 'Complete and lock');
  await expect(getText(page, 'Completed and locked')).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => listRecords(account, 'inspections'))
    .toMatchObject([{ status: 'completed' }]);
  const items = await listRecords(account, 'inspectionItems');
  const { photoIds } = items.find(({ condition }) => condition === 'poor')!;
  expect((await downloadMedia(account, photoIds[0])).length).toBeGreaterThan(0);
});

test('October: a sale entered late shows its gain', async () => {
  await reopenAppOn('2025-10-03');
  await openTab(page, 'Properties');
  await pressButton(page, /Mill Shop/);
  await pressButton(page, /^Mark as sold/);
  await fillFields(page, { 'Sale price': '950000' });
  await chooseDate(page, 'Sale date', '2025-09-15');
  await pressButton(page, 'Save sale');

  await expectStats({ Gain: '+R 210,000' }); // 950,000 − 700,000 − 40,000
});

test('October: the sale removes the rent posted after its date', async () => {
  await pressButton(page, /^Accounting/);

  await expectStats({ Income: 'R 48,000' }); // April to September
});

test('October: the sold property leaves the Dashboard', async () => {
  await reopenAppOn('2025-10-04');

  await expectStats({ Equity: 'R 2,300,000', Income: 'R 38,000' });
});

test('October: the grace period names its last day', async () => {
  await expect(getText(page, 'Deedbook becomes read-only on 7 Oct 2025')).toBeVisible();
});

test('December: a lapse pauses auto-post', async () => {
  await reopenAppOn('2025-12-05');
  await openTrustTransactions();

  await expect(getText(page, 'Read-only. You can view and export.')).toBeVisible();
  await expectStats({ Income: 'R 144,000' }); // Rent for April to October, and the deposit
});

test('December: a renewal posts the missed months', async () => {
  await pressButton(page, 'Subscribe');

  await sendBillingEvent(account, {
    occurredAt: toInstant('2025-12-05'),
    accessUntil: toInstant('2026-12-05'),
  });
  await runJob(account, 'auto-post');

  await expectStats({ Income: 'R 180,000' });
});

test("Year end: bond interest lowers the trust's estimate", async () => {
  await reopenAppOn('2026-03-02');
  await openLastTaxYear();
  await pressButton(page, 'Add it');
  await pressButton(page, 'Save interest');
  await pressButton(page, /^Trust A/);

  // Interest = 12 × 13,213.03 − 1,213.03 × (1.01^12 − 1) / 0.01 = 143,172.10
  await expectStats({
    Income: 'R 198,000', // 11 × 18,000
    Expenses: 'R 179,622', // 11 × 3,000 + 3,450.25 + 143,172.10
    Net: 'R 18,378',
    'Estimated tax': 'R 8,270', // 45% of 18,377.65
  });
});

test("Year end: the person's estimate covers the stays and the sold shop", async () => {
  await pressButton(page, 'Back');
  await pressButton(page, /^Personal/);

  await expectStats({
    Income: 'R 63,200', // 6 × 8,000 + 15,200
    Expenses: 'R 6,675', // 6 × 1,000 + 675
    'Estimated tax': 'R 20,349', // 36% of 56,525
  });
});

test("Year end: the company's estimate uses its own currency and tax year", async () => {
  await pressButton(page, 'Back');
  await chooseRadio(page, 'GBP');

  await expect(getText(page, '1 Apr 2025 to 31 Mar 2026')).toBeVisible();
  await expectStats({ Net: '£11,400', 'Estimated tax': '£2,166' }); // 19% of 12 × 950
});

test("Year end: the trust's CSV has every transaction of the year", async () => {
  await chooseRadio(page, 'Transactions');
  await chooseFilter(page, 'Owner', 'Trust A');
  await pressButton(page, 'Export');
  const csv = await catchSharedFile(page, () => pressButton(page, /^CSV/));

  // 11 rents, 11 running costs, 12 months of interest, the bill, the deposit and the fee
  expect(csv.content.toString().match(/,Trust A,/g)).toHaveLength(37);
});

test('Year end: a second phone shows the same estimate', async ({ page: secondPage }) => {
  await secondPage.clock.setSystemTime(toInstant('2026-03-02'));
  await openDashboard(secondPage, account);
  await openLastTaxYear(secondPage);

  await expect(getText(secondPage, 'R 28,619')).toBeVisible(); // 8,269.94 + 20,349
});
