import { expect, test, type Page } from '@playwright/test';
import { createAccount } from '../support/account';
import { fillFields, getText, pressButton } from '../support/app';
import { MARKUP, launchAtMoreRow } from '../support/community';
import { CONSOLE_URL, openConsole } from '../support/console';

async function publishArticle(page: Page, title: string, body: string) {
  await openConsole(page, 'Content editor');
  await page.getByRole('link', { name: /New Article/ }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Country').selectOption({ label: 'Ireland' });
  await page.getByLabel('Summary').fill('A short guide.');
  await page.getByLabel('Body').fill(body);
  await page.getByLabel('Publish at').fill(new Date().toISOString().slice(0, 19).replace('T', ' '));
  await page.getByLabel('Title').click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('row').filter({ hasText: title })).toContainText('Published');
}

test('a published article appears in its country only', async ({ page }) => {
  await publishArticle(page, 'Registering a tenancy', 'Register it every year.');

  await launchAtMoreRow(page, await createAccount('IE'), 'Learn');
  await expect(getText(page, 'Registering a tenancy')).toBeVisible();

  await launchAtMoreRow(page, await createAccount('ZA'), 'Learn');
  await fillFields(page, { 'Search guides and briefs': 'Registering a tenancy' });
  await expect(getText(page, 'No matches')).toBeVisible();
});

test('a published article opens offline', async ({ page, context }) => {
  await publishArticle(page, 'Rent reviews', '## Giving notice');
  await launchAtMoreRow(page, await createAccount('IE'), 'Learn');
  await expect(getText(page, 'Rent reviews')).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, /^Rent reviews/);

  await expect(page.getByRole('heading', { name: 'Giving notice' })).toBeVisible();
});

test('markup in an article stays text in the console and the app', async ({ page }) => {
  await publishArticle(page, MARKUP, MARKUP);
  await expect(page).not.toHaveTitle('executed');

  await launchAtMoreRow(page, await createAccount('IE'), 'Learn');
  await pressButton(page, /^<img/);

  await expect(getText(page, MARKUP)).toHaveCount(2);
  await expect(page).not.toHaveTitle('executed');
});

test('an editor deletes an article', async ({ page }) => {
  await publishArticle(page, 'Published by mistake', 'Unfinished');
  const row = page.getByRole('row').filter({ hasText: 'Published by mistake' });

  await row.locator('[data-bs-target="#modal-delete"]').click();
  await page.locator('#modal-delete-button').click();

  await expect(row).toBeHidden();
});

test('a member without a role is refused', async ({ page }) => {
  await openConsole(page, 'Member without a role');
  await expect(page.getByRole('alert')).toContainText('no console role');

  await page.goto(`${CONSOLE_URL}/article/list`);

  await expect(page).toHaveURL(`${CONSOLE_URL}/login`);
});

test('a form post from another origin is refused', async ({ page }) => {
  await openConsole(page, 'Content editor');
  const action = `${CONSOLE_URL}/article/create`;
  const body = `<form method="post" action="${action}"><button>Submit</button></form>`;
  await page.goto('/');
  await page.setContent(body);
  const response = page.waitForResponse(action);

  await pressButton(page, 'Submit');

  expect((await response).status()).toBe(403);
});
