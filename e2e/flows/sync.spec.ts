import { expect, test } from '@playwright/test';
import { createAccount, createProperty, listRecords } from '../support/account';
import { addExpense, getText, openDashboard, openTab, pressButton } from '../support/app';
import { API_URL } from '../support/environment';

test('acceptance 11: an expense added offline is queued and then appears on a second device', async ({
  page,
  context,
  browser,
}) => {
  const account = await createAccount();
  await createProperty(account);
  const secondPage = await browser.newPage();
  for (const device of [secondPage, page]) {
    await openDashboard(device, account);
    await openTab(device, 'Accounting');
  }

  await context.setOffline(true);
  await addExpense(page, '1 250,50');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  expect(await listRecords(account, 'transactions')).toEqual([]);
  await context.setOffline(false);

  await expect(getText(secondPage, '−R 1,250.50')).toBeVisible();
  await secondPage.close();
});

test('a queued expense reaches the server after an app restart', async ({ page }) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openTab(page, 'Accounting');
  await addExpense(page, '300');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();

  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(() => listRecords(account, 'transactions'))
    .toMatchObject([{ amount: '300.00' }]);
});

test('an expense for a property deleted elsewhere is kept under Not saved', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  const property = await createProperty(account);
  await openDashboard(page, account);
  await context.setOffline(true);
  await openTab(page, 'Accounting');
  await addExpense(page, '300');
  await account.client.delete(`/properties/${property.id}`, {
    params: { updatedAt: new Date().toISOString() },
  });

  await context.setOffline(false);
  await pressButton(page, 'Review');

  await expect(getText(page, 'Its property was deleted or never saved.')).toBeVisible();
});
