import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { postMedia } from '@/lib/api/media';
import type { TestAccount } from './account';
import { chooseRadio, openDashboard, openTab, pressButton } from './app';

/** Returns the fields that attach content to a transaction. */
export async function uploadReceipt({ client }: TestAccount, content: string) {
  const receiptMediaId = randomUUID();
  await postMedia(client, receiptMediaId, { part: new Blob([content]), sizeBytes: content.length });
  return { receiptMediaId, receiptMime: 'application/pdf' } as const;
}

export async function openOwnerTaxYear(
  page: Page,
  account: TestAccount,
  ownerName: RegExp,
): Promise<void> {
  await openDashboard(page, account);
  await openTab(page, 'Accounting');
  await chooseRadio(page, 'Tax year');
  await pressButton(page, ownerName);
}
