import Papa from 'papaparse';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { toCents, toDecimal } from '@/domain/money/cents';
import type { Transaction } from '@/lib/api/types';
import { addFormulaGuard } from './formulaGuard';
import type { ReportContext } from './reportContext';

const CSV_COLUMNS = ['date', 'property', 'owner', 'kind', 'category', 'amount', 'currency', 'note'];

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns a function that builds the guarded field for each distinct key once. */
function memoizeField(getText: (key: string) => string | undefined): (key: string) => string {
  const fields = new Map<string, string>();
  return (key) => {
    const field = fields.get(key) ?? addFormulaGuard(getText(key) ?? '');
    fields.set(key, field);
    return field;
  };
}

export function buildLedgerCsv(
  transactions: readonly Transaction[],
  { ownersById, propertiesById, country }: ReportContext,
): string {
  const getPropertyField = memoizeField((id) => propertiesById.get(id)?.name);
  const getOwnerField = memoizeField((id) => ownersById.get(id)?.name);
  const getCategoryField = memoizeField((key) => getCategoryLabel(key, country.vocabulary));
  const rows = transactions.map((transaction) => [
    transaction.date,
    getPropertyField(transaction.propertyId ?? ''),
    getOwnerField(transaction.ownerId),
    transaction.kind,
    getCategoryField(transaction.category),
    toDecimal(toCents(transaction.amount)),
    transaction.currency,
    addFormulaGuard(transaction.note),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([CSV_COLUMNS, ...rows])}\r\n`;
}
