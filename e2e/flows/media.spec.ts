import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createAccount, createProperty, listRecords, type TestAccount } from '../support/account';
import {
  chooseRadio,
  fillFields,
  getText,
  openDashboard,
  openMoreRow,
  openTab,
  pressButton,
} from '../support/app';
import { API_URL } from '../support/environment';
import { chooseFiles, downloadMedia, getDemoFilePath, takePhoto } from '../support/media';
import { catchSharedFile } from '../support/sharedFiles';

const SAMPLE_PDF_PATH = getDemoFilePath('sample.pdf');
let account: TestAccount;

async function downloadOnlyDocument(): Promise<Buffer> {
  await expect.poll(() => listRecords(account, 'documents')).toHaveLength(1);
  return downloadMedia(account, (await listRecords(account, 'documents'))[0].mediaId);
}

test.beforeEach(async ({ page }) => {
  account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
});

test('acceptance 9: a denied camera permission gets an explanation and the file picker', async ({
  page,
}) => {
  await openMoreRow(page, 'Vault');
  await pressButton(page, 'Add document');
  await pressButton(page, /^Take a photo/);

  await expect(getText(page, /isn’t allowed to use the camera/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await chooseFiles(page, SAMPLE_PDF_PATH);
  expect(await downloadOnlyDocument()).toEqual(readFileSync(SAMPLE_PDF_PATH));
});

test('a scan can be retaken and is stored as a JPEG', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Scan a document');
  await takePhoto(page);
  await pressButton(page, 'Retake');
  await takePhoto(page);
  await pressButton(page, 'Use photo');

  expect((await downloadOnlyDocument()).toString('hex', 0, 3)).toBe('ffd8ff');
});

test('a photo is stored upright, reduced and without its EXIF data', async ({ page }) => {
  await openMoreRow(page, 'Vault');
  await pressButton(page, 'Add document');
  // 3000 × 2000 pixels, with a quarter turn and a GPS position in its EXIF data.
  await chooseFiles(page, 'e2e/fixtures/sideways-with-location.jpg');

  const photo = await downloadOnlyDocument();
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return { width, height };
    },
    [...photo],
  );

  expect(size).toEqual({ width: 1633, height: 2449 });
  expect(photo.includes('Exif')).toBe(false);
});

test('a document opened once on a second device can be shared there offline', async ({
  page,
  browser,
}) => {
  await openMoreRow(page, 'Vault');
  await pressButton(page, 'Add document');
  await chooseFiles(page, SAMPLE_PDF_PATH);
  await fillFields(page, { Name: 'Lease 2026/27' });
  await pressButton(page, 'Save document');
  const content = await downloadOnlyDocument();
  const secondPage = await browser.newPage();
  await openDashboard(secondPage, account);
  await openMoreRow(secondPage, 'Vault');
  await pressButton(secondPage, /^Lease/);
  await catchSharedFile(secondPage, () => pressButton(secondPage, 'Open'));

  await secondPage.route(`${API_URL}/**`, (route) => route.abort());
  await secondPage.reload();
  await openMoreRow(secondPage, 'Vault');
  await pressButton(secondPage, /^Lease/);

  expect(await catchSharedFile(secondPage, () => pressButton(secondPage, 'Share'))).toEqual({
    name: 'Lease 2026-27.pdf',
    content,
  });
  await secondPage.close();
});

test('a property photo gets a caption and becomes the cover', async ({ page }) => {
  await openTab(page, 'Properties');
  await pressButton(page, /Oak House/);
  await pressButton(page, 'Add photos');
  await chooseFiles(page, ['lounge.jpg', 'kitchen.jpg'].map(getDemoFilePath));
  await pressButton(page, /2 photos/);
  await pressButton(page, 'Photo 2');
  await pressButton(page, 'Caption');
  await fillFields(page, { Caption: 'Kitchen' });
  await pressButton(page, 'Save caption');
  await pressButton(page, 'Make cover');
  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Cover photo · Kitchen' })).toBeVisible();
});

test('a receipt is uploaded with its expense', async ({ page }) => {
  await pressButton(page, 'Add expense');
  await fillFields(page, { Amount: '300' });
  await chooseRadio(page, 'Repairs');
  await pressButton(page, 'Add receipt');
  await chooseFiles(page, SAMPLE_PDF_PATH);
  await pressButton(page, 'Save expense');

  await expect
    .poll(() => listRecords(account, 'transactions'))
    .toMatchObject([{ receiptMime: 'application/pdf' }]);
  const [{ receiptMediaId }] = await listRecords(account, 'transactions');
  expect(await downloadMedia(account, receiptMediaId!)).toEqual(readFileSync(SAMPLE_PDF_PATH));
});
