// The loading, error, offline and read-only states that the feature files do not capture.
import { test, type Page, type Route } from '@playwright/test';
import { createAccount, createProperty, createTransaction, signIn } from '../support/account';
import {
  chooseRadio,
  openDashboard,
  openMoreRow,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';

const ONLINE_CONTENT_URL = /\/(articles|posts|advisor)\b/;

const toFileName = (title: string) => title.toLowerCase().replace(' ', '-');

async function captureRecordScreens(page: Page, state: string) {
  await captureScreen(page, `${state}-dashboard`);
  await openTab(page, 'Properties');
  await captureScreen(page, `${state}-properties`);
  await openTab(page, 'Accounting');
  for (const view of ['Transactions', 'Bills', 'Bookings', 'Tax year']) {
    await chooseRadio(page, new RegExp(`^${view}`));
    await captureScreen(page, `${state}-${toFileName(view)}`);
  }
  await captureMoreScreens(page, state, ['Vault', 'Inspections', 'Owners', 'Contacts']);
  await captureScreen(page, `${state}-more`);
}

async function captureMoreScreens(page: Page, state: string, titles: string[]) {
  for (const title of titles) {
    await openMoreRow(page, title);
    await captureScreen(page, `${state}-${toFileName(title)}`);
    await pressButton(page, 'Back');
  }
}

async function captureOnlineScreens(page: Page, state: string) {
  await captureMoreScreens(page, state, ['Learn', 'Community']);
  await openTab(page, 'Tools');
  await pressButton(page, /^Ask the advisor/);
  await captureScreen(page, `${state}-advisor`);
}

const ROUTE_HANDLERS = {
  loading: () => undefined,
  error: (route: Route) => route.fulfill({ status: 500, json: {} }),
};

for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
  test(`${state} after the first page of the first download`, async ({ page }) => {
    await page.route(ONLINE_CONTENT_URL, handleRoute);
    await page.route(`${API_URL}/sync?*`, handleRoute);
    await page.route(
      `${API_URL}/sync?*`,
      async (route) => {
        const syncPage = await (await route.fetch()).json();
        await route.fulfill({ json: { ...syncPage, hasMore: true } });
      },
      { times: 1 },
    );
    await openDashboard(page, await createAccount());
    await captureRecordScreens(page, state);
    await captureOnlineScreens(page, state);
  });
}

test('offline before Learn, the community and the advisor have loaded', async ({
  page,
  context,
}) => {
  await page.route(ONLINE_CONTENT_URL, (route) => route.abort());
  await openDashboard(page, await createAccount());
  await context.setOffline(true);
  await captureOnlineScreens(page, 'offline');
});

test('read-only', async ({ page }) => {
  await openDashboard(page, await signIn('lapsed@example.com'));
  await captureRecordScreens(page, 'read-only');
  await captureMoreScreens(page, 'read-only', ['Community', 'Settings']);
  await openMoreRow(page, 'Inspections');
  await pressButton(page, /^Move-out/);
  await captureScreen(page, 'read-only-inspection');
});

test('forms of an empty account', async ({ page }) => {
  await openDashboard(page, await createAccount());
  await openTab(page, 'Accounting');
  await pressButton(page, 'Add transaction');
  await captureScreen(page, 'first-transaction-form');
  await pressButton(page, 'Add property');
  await captureScreen(page, 'first-property-form');
});

test('a new property', async ({ page }) => {
  const account = await createAccount();
  await createTransaction(account, await createProperty(account));
  await openDashboard(page, account);
  await openTab(page, 'Properties');
  await pressButton(page, /Oak House/);
  for (const title of ['Bookings', 'Documents', 'Value history']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `first-${toFileName(title)}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Accounting/);
  await pressButton(page, /^Repairs/);
  await selectOption(page, 'Property', 'No property');
  await captureScreen(page, 'transaction-form-owner');
  await pressButton(page, 'Save expense');
  await captureScreen(page, 'transaction-outside-filters');
});
