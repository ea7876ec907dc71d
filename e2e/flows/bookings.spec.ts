import { expect, test, type Page } from '@playwright/test';
import { addDays } from '@/domain/dates/calendar';
import {
  createAccount,
  createProperty,
  getToday,
  listRecords,
  type TestAccount,
} from '../support/account';
import {
  chooseRadio,
  fillFields,
  getText,
  openDashboard,
  openTab,
  pressButton,
} from '../support/app';
import { publishFeed } from '../support/calendars';

let account: TestAccount;

test.beforeEach(async ({ page }) => {
  account = await createAccount();
  await createProperty(account, { rentalType: 'short' });
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Bookings');
  await pressButton(page, 'Add link');
  await fillFields(page, { 'Export link': await publishFeed(account, 'stays') });
  await pressButton(page, 'Save and sync');
  await expect(getText(page, 'Calendar is up to date')).toBeVisible();
});

async function confirmFirstStay(page: Page) {
  await pressButton(page, /Add amount/);
  await fillFields(page, { Amount: '4,500' });
  await pressButton(page, 'Save booking');
}

test('acceptance 4: a feed of 2 reservations and 1 block gives 2 to review, 1 blocked and no income', async ({
  page,
}) => {
  await expect(page.getByRole('button', { name: 'Add amount' })).toHaveCount(2);
  const statuses = (await listRecords(account, 'bookings')).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['blocked', 'pending_review', 'pending_review']);
  expect(await listRecords(account, 'transactions')).toEqual([]);
});

test('acceptance 5: confirming a booking with 4,500 posts income with source booking', async ({
  page,
}) => {
  await confirmFirstStay(page);

  await chooseRadio(page, 'Transactions');

  await expect(page.getByRole('button', { name: /Stay, 3 nights/ })).toContainText(
    /\+R\s4,500\.00.*Booking/,
  );
  expect(await listRecords(account, 'transactions')).toMatchObject([
    { amount: '4500.00', source: 'booking' },
  ]);
});

test('an amount confirmed offline survives a sync that moved the stay', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await confirmFirstStay(page);
  await publishFeed(account, 'stays', addDays(getToday(), 1));
  const [link] = await listRecords(account, 'calendarLinks');
  await account.client.post(`/calendar-links/${link.id}/sync`);
  const findStay = async () =>
    (await listRecords(account, 'bookings')).find(({ externalUid }) =>
      externalUid?.startsWith('event-0'),
    );
  const { start, end } = (await findStay())!;

  await context.setOffline(false);

  await expect.poll(findStay).toMatchObject({ start, end, status: 'confirmed', amount: '4500.00' });
});
