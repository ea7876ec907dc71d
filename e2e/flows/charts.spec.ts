import { expect, test, type Page } from '@playwright/test';
import { signIn } from '../support/account';
import { getText, openDashboard, openTab } from '../support/app';

// Long enough that a tooltip which only flashes has gone.
const HOLD_DURATION_MS = 1000;

async function holdChart(page: Page, name: RegExp): Promise<void> {
  await page.mouse.up();
  await page.getByRole('img', { name }).locator('canvas').hover({ force: true });
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

/** Retries, because records that arrive during a press end it. */
async function expectTooltip(page: Page, chartName: RegExp, tooltip: RegExp): Promise<void> {
  await expect(async () => {
    await holdChart(page, chartName);
    expect(await getText(page, tooltip).isVisible()).toBe(true);
  }).toPass({ timeout: 20_000 });
}

test.beforeEach(async ({ page }) => openDashboard(page, await signIn('investor@example.com')));

test('a line chart shows the value under a held finger', async ({ page }) => {
  await expectTooltip(page, /Portfolio value over 12 months/, /\d{4} · R\s[\d,]+$/);
});

test('a bar chart shows the values under a held finger', async ({ page }) => {
  await openTab(page, 'Accounting');

  await expectTooltip(page, / in, .* out/, /\d{4}: R\s[\d,]+ in, R\s[\d,]+ out$/);
});
