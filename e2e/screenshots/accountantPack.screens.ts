import { test } from '@playwright/test';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  getToday,
  signIn,
} from '../support/account';
import { openOwnerTaxYear, uploadReceipt } from '../support/accountantPack';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture';

test('demo books', async ({ page }) => {
  await openOwnerTaxYear(page, await signIn('investor@example.com'), /^Personal/);
  await captureScreen(page, 'pack-entry');
  await pressButton(page, /^Accountant pack/);
  await captureScreen(page, 'pack', 1400);
});

test('complete books', async ({ page, context }) => {
  const account = await createAccount();
  const property = await createProperty(account, { purchaseDate: getToday() });
  const mediaIds: string[] = [];
  for (const category of ['repairs', 'insurance', 'rates', 'cleaning', 'improvements']) {
    const receipt = await uploadReceipt(account, category);
    await createTransaction(account, property, { category, ...receipt });
    mediaIds.push(receipt.receiptMediaId);
  }
  await openOwnerTaxYear(page, account, /^Trust A/);
  await pressButton(page, /^Accountant pack/);
  await captureScreen(page, 'pack-complete');

  await context.setOffline(true);
  await pressButton(page, 'Create pack');
  await captureScreen(page, 'pack-missing-receipts');

  await context.setOffline(false);
  // The third download never gets a response.
  await page.route(`**/media/${mediaIds[2]}`, () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'pack-progress');
});

test('two currencies with long names and large amounts', async ({ page }) => {
  const account = await createAccount('GB');
  const name = 'The Old Rectory and Coach House at Upper Slaughter, Cotswolds';
  const owner = await createRecord(account, 'owners', { name, kind: 'company' });
  const bond = { bondBalance: '900000', bondRatePct: '5', bondTermMonths: 240 };
  for (const currency of ['GBP', 'ZAR'] as const) {
    const property = await createProperty(account, { name, currency, ownerId: owner.id, ...bond });
    await createTransaction(account, property, { amount: '987654321', category: 'improvements' });
  }
  await openOwnerTaxYear(page, account, /^The Old Rectory/);
  await pressButton(page, /^Accountant pack/);
  await captureScreen(page, 'pack-long', 1700);
});
