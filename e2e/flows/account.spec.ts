import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { createAccount, createProperty, createTransaction, listRecords } from '../support/account';
import {
  addExpense,
  chooseRadio,
  fillFields,
  getText,
  openDashboard,
  openTab,
  pressButton,
} from '../support/app';
import { setSubscription } from '../support/devControls';
import { catchSharedFile } from '../support/sharedFiles';

const PAYWALL_TITLE = 'Keep your books up to date';

test('acceptance 10: without a subscription an expense shows the paywall and export works', async ({
  page,
}) => {
  const account = await createAccount();
  await createTransaction(account, await createProperty(account), { note: 'Gate motor' });
  await setSubscription(account, 'none');
  await openDashboard(page, account);
  await openTab(page, 'Accounting');

  await pressButton(page, 'Add transaction');
  await expect(getText(page, PAYWALL_TITLE)).toBeVisible();
  const archive = await catchSharedFile(page, () => pressButton(page, 'Export'));
  await pressButton(page, 'Close');
  await pressButton(page, 'Export');
  const csv = await catchSharedFile(page, () => pressButton(page, /^CSV/));

  expect(strFromU8(unzipSync(archive.content)['records/transactions.json'])).toContain(
    'Gate motor',
  );
  expect(csv.content.toString()).toContain('Gate motor');
});

test('an expense refused with 402 is saved after subscribing', async ({ page, context }) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await context.setOffline(true);
  await addExpense(page, '300');
  await setSubscription(account, 'none');
  await context.setOffline(false);

  await expect(getText(page, PAYWALL_TITLE)).toBeVisible();
  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Review');
  await pressButton(page, 'Retry');

  await expect.poll(() => listRecords(account, 'transactions')).toHaveLength(1);
});

test('a lapsed member can change the country and the display name', async ({ page }) => {
  const account = await createAccount();
  await setSubscription(account, 'none');
  await openDashboard(page, account);
  await openTab(page, 'More');
  await pressButton(page, 'Settings');

  await pressButton(page, /^Country/);
  await chooseRadio(page, /United Kingdom/);
  await pressButton(page, /^Member/);
  await fillFields(page, { 'Display name': 'Zoë' });
  await pressButton(page, 'Save name');

  await expect
    .poll(async () => (await account.client.get('/profile')).data)
    .toMatchObject({ currency: 'GBP', taxYearStartDay: 6, displayName: 'Zoë' });
});

test('deleting the account removes its records from the phone and revokes its token', async ({
  page,
}) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await openTab(page, 'More');
  await pressButton(page, 'Settings');

  await pressButton(page, /^Delete account/);
  await fillFields(page, { 'Type DELETE to confirm': 'delete' });
  await pressButton(page, 'Delete everything');

  await expect(getText(page, 'Continue with Google')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Oak House');
  await expect(account.client.get('/profile')).rejects.toThrow('401');
});
