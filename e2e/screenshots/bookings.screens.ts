import { test } from '@playwright/test';
import { createAccount, createProperty, signIn } from '../support/account';
import {
  chooseRadio,
  fillFields,
  openDashboard,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('demo bookings', async ({ page, context }) => {
  await openDashboard(page, await signIn('investor@example.com'));
  await pressButton(page, /bookings to review/);
  await captureScreen(page, 'bookings', 1700);
  await pressButton(page, /Add amount/);
  await fillFields(page, { Amount: '6800' });
  await captureScreen(page, 'booking-confirm');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'Add booking');
  await captureScreen(page, 'booking-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Calendar links');
  await captureScreen(page, 'calendar-links');
  await context.setOffline(true);
  await captureScreen(page, 'calendar-links-offline');
});

test('first calendar link', async ({ page }) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Bookings');
  await captureScreen(page, 'bookings-empty');
  await pressButton(page, 'Link a calendar');
  await selectOption(page, 'Property', 'Oak House');
  await captureScreen(page, 'calendar-link-form');
  await fillFields(page, { 'Export link': 'https://calendars.example/missing' });
  await pressButton(page, 'Save and sync');
  await pressButton(page, 'See why');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(page, 'calendar-links-error');
});
