import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { sumBy } from '@/domain/arrays';
import { getSignedCents } from '@/domain/ledger/ledger';
import type { Transaction } from '@/lib/api/types';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  getToday,
} from '../support/account';
import { openOwnerTaxYear, uploadReceipt } from '../support/accountantPack';
import { getStat, getText, pressButton } from '../support/app';
import { setSubscription } from '../support/devControls';
import { catchSharedFile, printReport } from '../support/sharedFiles';

const RECEIPT_STEM = `${getToday()} ZAR 1250.00 Repairs Flat 1-2`;

async function createBooks() {
  const account = await createAccount();
  const flat = await createProperty(account, { name: 'Flat 1/2' });
  await createTransaction(account, flat, { kind: 'income', category: 'rent', amount: '15000.25' });
  await createTransaction(account, flat, await uploadReceipt(account, 'First invoice'));
  await createTransaction(account, flat, await uploadReceipt(account, 'Second invoice'));
  const otherOwner = await createRecord(account, 'owners', { name: 'Personal', kind: 'person' });
  const house = await createProperty(account, { ownerId: otherOwner.id });
  await createTransaction(account, house, await uploadReceipt(account, 'Private invoice'));
  return account;
}

test("the pack's PDF and CSV have the net that the screen shows", async ({ page }) => {
  await openOwnerTaxYear(page, await createBooks(), /^Trust A/);
  await expect(getStat(page, 'Net').first()).toContainText('12,500');
  await pressButton(page, /^Accountant pack/);

  const archive = await catchSharedFile(page, () => pressButton(page, 'Create pack'));

  const files = unzipSync(archive.content);
  const { data: rows } = Papa.parse<Transaction>(strFromU8(files['Transactions.csv']), {
    header: true,
    skipEmptyLines: true,
  });
  expect(sumBy(rows, getSignedCents)).toBe(12_500_25);
  const summary = await printReport(page, strFromU8(files['Summary.pdf']));
  expect(summary.text).toMatch(/15,000\.25\s+R\s2,500\.00\s+R\s12,500\.25/);
});

test("a lapsed member's pack has each of the owner's receipts", async ({ page }) => {
  const account = await createBooks();
  await setSubscription(account, 'none');
  await openOwnerTaxYear(page, account, /^Trust A/);
  await pressButton(page, /^Accountant pack/);

  const archive = await catchSharedFile(page, () => pressButton(page, 'Create pack'));

  const receipts = unzipSync(archive.content, { filter: ({ name }) => name.includes('/') });
  expect(Object.entries(receipts).map(([path, bytes]) => [path, strFromU8(bytes)])).toEqual([
    [`Receipts/${RECEIPT_STEM}.pdf`, 'First invoice'],
    [`Receipts/${RECEIPT_STEM} (2).pdf`, 'Second invoice'],
  ]);
});

test('an offline pack names the receipts that this phone lacks', async ({ page, context }) => {
  await openOwnerTaxYear(page, await createBooks(), /^Trust A/);
  await context.setOffline(true);
  await pressButton(page, /^Accountant pack/);
  await pressButton(page, 'Create pack');
  await expect(getText(page, 'Couldn’t add 2 receipts')).toBeVisible();

  const archive = await catchSharedFile(page, () => pressButton(page, 'Share anyway'));

  expect(strFromU8(unzipSync(archive.content)['Missing receipts.txt'])).toContain(
    `${RECEIPT_STEM}.pdf\r\n${RECEIPT_STEM} (2).pdf`,
  );
});
