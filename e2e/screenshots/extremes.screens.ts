// 60-character names, nine-digit amounts and two currencies.
import { test } from '@playwright/test';
import { addDays } from '@/domain/dates/calendar';
import {
  createAccount,
  createProperty,
  createRecord,
  createTransaction,
  getToday,
} from '../support/account';
import {
  chooseFilter,
  chooseRadio,
  openDashboard,
  openMoreRow,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture';

const OWNER_NAME = 'The Greater Southern Peninsula Commercial Property Trust No 2';
const PROPERTY_NAME = 'Harbour View Waterfront Industrial and Logistics Park Unit 14';

test.beforeEach(async ({ page }) => {
  const account = await createAccount();
  const { id: ownerId } = await createRecord(account, 'owners', {
    name: OWNER_NAME,
    kind: 'trust',
  });
  const property = await createProperty(account, {
    name: PROPERTY_NAME,
    type: 'other',
    ownerId,
    purchaseDate: '2019-03-01',
    purchasePrice: '456789012',
    currentValue: '887654321',
    bondBalance: '987654321',
    bondRatePct: '11',
    accessBondAvailable: '123456789',
    monthlyRent: '123456789',
    monthlyCosts: '234567890',
  });
  const propertyId = property.id;
  await createProperty(account, {
    name: 'Galway Plot',
    type: 'land',
    ownerId,
    currency: 'EUR',
    currentValue: '0',
  });
  await createTransaction(account, property, { amount: '123456789.99', category: 'improvements' });
  await createRecord(account, 'valueHistories', {
    propertyId,
    date: getToday(),
    value: '887654321',
  });
  await createRecord(account, 'bookings', {
    propertyId,
    platform: 'booking_com',
    status: 'confirmed',
    start: getToday(),
    end: addDays(getToday(), 12),
    amount: '987654321',
  });
  await createRecord(account, 'contacts', {
    propertyId,
    name: OWNER_NAME,
    role: 'Managing agent',
    phone: '021 555 0100',
    email: 'agent@example.com',
  });
  await openDashboard(page, account);
});

test('portfolio', async ({ page }) => {
  await chooseFilter(page, 'Owner', OWNER_NAME);
  await captureScreen(page, 'extreme-dashboard');
  await openTab(page, 'Tools');
  await pressButton(page, /^Stress test/);
  await captureScreen(page, 'extreme-stress-test', 1400);
  await pressButton(page, 'Back');
  await pressButton(page, /^Growth/);
  await captureScreen(page, 'extreme-growth', 1400);
  await pressButton(page, 'Back');
  await openTab(page, 'Properties');
  await captureScreen(page, 'extreme-properties');
  await chooseRadio(page, 'Compare');
  await captureScreen(page, 'extreme-compare');
  await chooseRadio(page, 'List');
  await pressButton(page, /Harbour View/);
  await captureScreen(page, 'extreme-property-detail');
  await pressButton(page, /^Value history/);
  await captureScreen(page, 'extreme-value-history');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mark as sold/);
  await captureScreen(page, 'extreme-sale-form');
  await pressButton(page, 'Save sale');
  await captureScreen(page, 'extreme-property-sold', 1400);
  await pressButton(page, 'Back');
  await captureScreen(page, 'extreme-properties-sold');
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'extreme-dashboard-sold');
});

test('accounting', async ({ page }) => {
  await openTab(page, 'Accounting');
  await captureScreen(page, 'extreme-transactions', 1400);
  await pressButton(page, /^Improvements/);
  await captureScreen(page, 'extreme-transaction-form');
  await pressButton(page, 'Close');
  await chooseRadio(page, 'Bookings');
  await captureScreen(page, 'extreme-bookings', 1400);
  await chooseRadio(page, 'Tax year');
  await captureScreen(page, 'extreme-tax-year', 1400);
  await pressButton(page, 'Add it');
  await captureScreen(page, 'extreme-bond-interest');
});

test('records', async ({ page }) => {
  await openMoreRow(page, 'Owners');
  await captureScreen(page, 'extreme-owners');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Contacts');
  await captureScreen(page, 'extreme-contacts');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Inspections');
  await pressButton(page, 'Start an inspection');
  await selectOption(page, 'Property', PROPERTY_NAME);
  await pressButton(page, 'Start inspection');
  await captureScreen(page, 'extreme-inspection');
  await pressButton(page, 'Back');
  await captureScreen(page, 'extreme-inspections');
});
