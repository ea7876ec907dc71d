import type { Page } from '@playwright/test';
import { pressButton } from './app';
import { API_URL } from './environment';

export const CONSOLE_URL = `${API_URL}/admin`;

export async function openConsole(page: Page, accountLabel: string): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(CONSOLE_URL);
  await pressButton(page, 'Continue with Google');
  await page.getByRole('link', { name: accountLabel }).click();
}
