import { expect, test } from '@playwright/test';
import { createAccount, createProperty, signIn } from '../support/account';
import { fillFields, openDashboard, openMoreRow, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { chooseFiles, getDemoFilePath, takePhoto } from '../support/media';

test.describe('demo account', () => {
  test.beforeEach(async ({ page }) => openDashboard(page, await signIn('investor@example.com')));

  test('vault and contacts', async ({ page }) => {
    await openMoreRow(page, 'Contacts');
    await captureScreen(page, 'contacts');
    await pressButton(page, /^Atlantic/);
    await captureScreen(page, 'contact-form');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await openMoreRow(page, 'Vault');
    await captureScreen(page, 'vault');
    await pressButton(page, /^Geyser/);
    await captureScreen(page, 'vault-photo');
    await pressButton(page, 'Back');
    await pressButton(page, /^Shop lease/);
    await captureScreen(page, 'vault-pdf');
    await pressButton(page, 'Back');
    await pressButton(page, 'Edit tabs');
    await captureScreen(page, 'vault-tabs');
    await pressButton(page, /^Leases/);
    await captureScreen(page, 'vault-tab-form');
    await pressButton(page, 'Delete');
    await captureScreen(page, 'vault-tab-delete');
  });

  test('receipt and property photos', async ({ page }) => {
    await pressButton(page, 'Add expense');
    await pressButton(page, 'Add receipt');
    await chooseFiles(page, getDemoFilePath('receipt.jpg'));
    await page.getByRole('button', { name: 'View receipt' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'receipt');
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard changes');
    await openTab(page, 'Properties');
    await pressButton(page, /Sea Point Flat/);
    await captureScreen(page, 'photos-cover', 1500);
    await pressButton(page, '3 photos');
    await captureScreen(page, 'photos');
    await pressButton(page, /^Photo 2/);
    await captureScreen(page, 'photos-viewer');
    await pressButton(page, 'Caption');
    await captureScreen(page, 'photos-caption-form');
  });
});

test('adding a first document', async ({ page, context }) => {
  const account = await createAccount();
  await createProperty(account);
  await page.route(`${API_URL}/media`, (route) =>
    route.fulfill({ status: 422, json: { detail: [{ type: 'quota_exceeded' }] } }),
  );
  await openDashboard(page, account);
  await openMoreRow(page, 'Contacts');
  await captureScreen(page, 'contacts-empty');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Vault');
  await captureScreen(page, 'vault-empty');
  await pressButton(page, 'Add document');
  await pressButton(page, /^Take a photo/);
  await captureScreen(page, 'add-file-denied');
  await context.grantPermissions(['camera']);
  await pressButton(page, /^Take a photo/);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'add-file-camera');
  await takePhoto(page);
  await captureScreen(page, 'add-file-retake');
  await pressButton(page, 'Use photo');
  await fillFields(page, { Name: 'Electrical certificate of compliance for the garden cottage' });
  await captureScreen(page, 'vault-document-form');
  await pressButton(page, 'Save document');
  await captureScreen(page, 'vault-not-uploaded');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await pressButton(page, /not uploaded/);
  await captureScreen(page, 'uploads');
});
