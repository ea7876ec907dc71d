import { test } from '@playwright/test';
import { createAccount, signIn } from '../support/account';
import { chooseRadio, openDashboard, openMoreRow, pressButton, selectOption } from '../support/app';
import { captureScreen } from '../support/capture';
import { catchSharedPdf, renderPdfPages } from '../support/sharedFiles';

test('inspections', async ({ page }, { project }) => {
  await openDashboard(page, await signIn('investor@example.com'));
  await openMoreRow(page, 'Inspections');
  await captureScreen(page, 'inspections');
  await pressButton(page, /^Move-out/);
  await captureScreen(page, 'inspection', 1100);
  await pressButton(page, 'Edit Oven and hob');
  await captureScreen(page, 'inspection-item-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Photo 1 of Oven and hob');
  await captureScreen(page, 'inspection-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add room');
  await captureScreen(page, 'inspection-room-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'inspection-menu');
  const pdf = await catchSharedPdf(page, () => pressButton(page, 'Download a draft PDF'));
  renderPdfPages(pdf, `screenshots/${project.name}/inspection-pdf`);
  await pressButton(page, 'Back');
  await pressButton(page, /^Move-in/);
  await chooseRadio(page, /^Kitchen/);
  await captureScreen(page, 'inspection-completed');
  await pressButton(page, 'Back');
  await pressButton(page, 'New inspection');
  await chooseRadio(page, 'Move-out');
  await selectOption(page, 'Property', 'Parkhurst House');
  await captureScreen(page, 'inspection-form');
});

test('no inspections', async ({ page }) => {
  await openDashboard(page, await createAccount());
  await openMoreRow(page, 'Inspections');
  await captureScreen(page, 'inspections-empty');
});
