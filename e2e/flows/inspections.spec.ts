import { expect, test, type Page } from '@playwright/test';
import { createAccount, createProperty, createRecord, listRecords } from '../support/account';
import {
  chooseRadio,
  fillFields,
  getText,
  openDashboard,
  openMoreRow,
  pressButton,
} from '../support/app';
import { API_URL } from '../support/environment';
import { addItemPhoto, listPdfPhotoSizes } from '../support/media';
import { catchSharedPdf } from '../support/sharedFiles';

async function startInspection(page: Page, kind: string): Promise<void> {
  await pressButton(page, 'Start an inspection');
  await chooseRadio(page, kind);
  await pressButton(page, 'Start inspection');
}

const downloadPdf = (page: Page) => catchSharedPdf(page, () => pressButton(page, 'Download PDF'));

test('acceptance 8: the PDF of a move-out lists rooms, conditions and photos', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  const { id: propertyId } = await createProperty(account);
  const moveIn = await createRecord(account, 'inspections', {
    propertyId,
    kind: 'move_in',
    date: '2024-03-01',
  });
  for (const [order, [room, item]] of [
    ['Lounge', 'Walls'],
    ['Kitchen', 'Hob'],
  ].entries()) {
    await createRecord(account, 'inspectionItems', {
      inspectionId: moveIn.id,
      room,
      item,
      order,
      condition: 'fair',
    });
  }
  await openDashboard(page, account);
  await expect(getText(page, 'Finish the move-in inspection')).toBeVisible();
  await context.setOffline(true);

  await startInspection(page, 'Move-out');
  await chooseRadio(page, 'Walls: Fair');
  await addItemPhoto(page, 'Walls', 'wall.jpg');
  await pressButton(page, 'Next: Kitchen');
  await chooseRadio(page, 'Hob: Poor');
  await addItemPhoto(page, 'Hob', 'hob.jpg');
  await pressButton(page, 'Edit Hob');
  await fillFields(page, { Note: 'Crack <5 cm & a chip' });
  await pressButton(page, 'Save item');
  await pressButton(page, 'Complete inspection');
  await pressButton(page, 'Complete and lock');
  const pdf = await downloadPdf(page);

  expect(pdf.text).toMatch(/Lounge\s+Walls\s+At move-in: Fair\s+Fair/);
  expect(pdf.text).toMatch(
    /Kitchen\s+Hob\s+Worse\s+At move-in: Fair\s+Poor\s+Crack <5 cm & a chip/,
  );
  expect(pdf.pageTexts.at(-1)).toMatch(/Landlord or agent\s+Tenant[^]+Signature\s+Signature/);
  expect(listPdfPhotoSizes(pdf.content)).toEqual(['640x480', '640x480']);
});

test('an inspection made offline arrives whole on a second device after a restart', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  await createProperty(account);
  await openDashboard(page, account);
  await expect(page.getByRole('button', { name: 'Start an inspection' })).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await startInspection(page, 'Move-in');
  await chooseRadio(page, 'Floor: Poor');
  await addItemPhoto(page, 'Floor', 'lounge.jpg');
  await addItemPhoto(page, 'Walls and ceiling', 'wall.jpg');
  await pressButton(page, 'Mark the rest good');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Complete inspection');
  await pressButton(page, 'Complete and lock');
  const expectedPdf = await downloadPdf(page);
  await expect(getText(page, 'Pending upload')).toHaveCount(2);
  expect(await listRecords(account, 'inspections')).toEqual([]);

  await page.reload();
  await openMoreRow(page, 'Settings');
  await expect(getText(page, /changes waiting to sync/)).toBeVisible();
  await page.unrouteAll();
  await expect(getText(page, 'Everything is synced')).toBeVisible({ timeout: 45_000 });
  const secondPage = await (await browser.newContext()).newPage();
  await openDashboard(secondPage, account);
  await openMoreRow(secondPage, 'Inspections');
  await pressButton(secondPage, /Move-in · Oak House/);
  const pdf = await downloadPdf(secondPage);

  expect(pdf.text).toBe(expectedPdf.text);
  expect(listPdfPhotoSizes(pdf.content)).toHaveLength(2);
  await secondPage.context().close();
});
