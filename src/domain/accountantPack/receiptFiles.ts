import { formatDate } from '@/domain/dates/formatDate';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { getReceipt, RECEIPT_EXTENSIONS } from '@/domain/ledger/receipts';
import { toCents, toDecimal } from '@/domain/money/cents';
import { formatMoney } from '@/domain/money/formatMoney';
import { buildFileStem } from '@/domain/reports/fileName';
import type { ReportContext } from '@/domain/reports/reportContext';
import { joinDetails } from '@/domain/text';
import type { Transaction } from '@/lib/api/types';

// At 4 bytes a character, this leaves 55 of a name's 255 bytes for the date, amount and number.
const MAX_LABEL_LENGTH = 50;

export interface ReceiptFile {
  mediaId: string;
  /** Distinct within a pack. */
  name: string;
  transaction: Transaction;
}

/** "2026-03-14 ZAR 1250.00 Repairs Oak House" */
function buildReceiptStem(
  { date, currency, amount, category, propertyId }: Transaction,
  { propertiesById, country }: ReportContext,
): string {
  const propertyName = propertiesById.get(propertyId ?? '')?.name ?? '';
  const label = `${getCategoryLabel(category, country.vocabulary)} ${propertyName}`;
  return `${date} ${currency} ${toDecimal(toCents(amount))} ${buildFileStem(label, MAX_LABEL_LENGTH)}`.trim();
}

export function listReceiptFiles(
  transactions: readonly Transaction[],
  context: ReportContext,
): ReceiptFile[] {
  const usedKeys = new Set<string>();

  function reserveName(stem: string, extension: string): string {
    for (let number = 1; ; number += 1) {
      const name = number === 1 ? `${stem}.${extension}` : `${stem} (${number}).${extension}`;
      // Windows and macOS ignore case, and macOS also ignores how an accent is encoded.
      const key = name.normalize().toUpperCase();
      if (usedKeys.has(key)) continue;
      usedKeys.add(key);
      return name;
    }
  }

  return transactions.flatMap((transaction) => {
    const receipt = getReceipt(transaction);
    if (!receipt) return [];
    const stem = buildReceiptStem(transaction, context);
    const name = reserveName(stem, RECEIPT_EXTENSIONS[receipt.mime]);
    return { mediaId: receipt.mediaId, name, transaction };
  });
}

/** Returns the two lines by which a member recognises the transaction of a receipt. */
export function describeTransaction(
  { date, currency, amount, category, propertyId, note }: Transaction,
  { propertiesById, country }: ReportContext,
): { title: string; detail: string } {
  return {
    title: joinDetails(
      formatMoney(toCents(amount), currency, { showCents: true }),
      getCategoryLabel(category, country.vocabulary),
    ),
    detail: joinDetails(formatDate(date), propertiesById.get(propertyId ?? '')?.name, note),
  };
}
