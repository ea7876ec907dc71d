import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from './account';
import { API_PORT } from './environment';

/** Opens the app, signed in as account if one is given. */
export async function launchApp(page: Page, account?: TestAccount): Promise<void> {
  if (account) {
    await page.goto('/metadata.json');
    await page.evaluate(
      (tokens) => localStorage.setItem('tokens', tokens),
      JSON.stringify(account.tokens),
    );
  }
  await page.goto(`/?apiPort=${API_PORT}`);
}

export async function openDashboard(page: Page, account: TestAccount): Promise<void> {
  await launchApp(page, account);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible({ timeout: 45_000 });
}

/** Screens lower in the stack stay in the document, so text lookups exclude hidden ones. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
}

/** Finds a Stat or a ValueRow. */
export function getStat(page: Page, label: string): Locator {
  return page
    .locator(`[aria-label^="${label}"]:not([role]):not([aria-hidden=true] *)`)
    .filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** A string must equal the whole accessible name; a pattern presses the first match. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  const buttons = page.getByRole('button', { name, exact: true });
  await (typeof name === 'string' ? buttons.last() : buttons.first()).click();
}

export async function chooseRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function selectOption(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

export async function chooseFilter(
  page: Page,
  filterLabel: string,
  optionLabel: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${filterLabel}: `));
  await chooseRadio(page, optionLabel);
}

export async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByLabel('Calendar', { exact: true }).fill(date);
  await pressButton(page, 'Done');
}

/** Adds a repair to "Oak House" from the Accounting tab. */
export async function addExpense(page: Page, amount: string): Promise<void> {
  await pressButton(page, 'Add transaction');
  await fillFields(page, { Amount: amount });
  await chooseRadio(page, 'Repairs');
  await selectOption(page, 'Property', 'Oak House');
  await pressButton(page, 'Save expense');
}

export async function openMoreRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}
