import Papa from 'papaparse';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { toCents, toDecimal } from '@/domain/money/cents';
import type { Transaction } from '@/lib/api/types';
import { addFormulaGuard } from './formulaGuard';
import type { ReportContext } from './reportContext';

export const CSV_COLUMNS = [
  'date',
  'property',
  'owner',
  'kind',
  'category',
  'amount',
  'currency',
  'note',
];

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export function buildLedgerCsv(
  transactions: readonly Transaction[],
  { ownersById, propertiesById, country }: ReportContext,
): string {
  const rows = transactions.map((transaction) => [
    transaction.date,
    addFormulaGuard(propertiesById.get(transaction.propertyId ?? '')?.name ?? ''),
    addFormulaGuard(ownersById.get(transaction.ownerId)?.name ?? ''),
    transaction.kind,
    addFormulaGuard(getCategoryLabel(transaction.category, country.vocabulary)),
    toDecimal(toCents(transaction.amount)),
    transaction.currency,
    addFormulaGuard(transaction.note),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([CSV_COLUMNS, ...rows])}\r\n`;
}
