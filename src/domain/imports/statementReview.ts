import { getMaxRecordDate } from '@/domain/dates/calendar';
import { deriveId } from '@/domain/ids';
import { parseCategory } from '@/domain/ledger/categories';
import { removeFormulaGuard } from '@/domain/reports/formulaGuard';
import type { StatementRow } from '@/lib/api/types';
import { normalizeName } from './descriptions';
import { deselectDuplicates } from './duplicates';
import { createItemFields, validateItemDate } from './items';
import { NamedRecords, parseName } from './namedRecords';
import { suggestDetails } from './suggestions';
import type { ImportContext, ImportReview, TransactionItem } from './types';

/** The returned function numbers identical rows, so two equal payments on one day have two ids. */
export function createRowIdDeriver(): (...fields: string[]) => string {
  const counts = new Map<string, number>();
  return (...fields) => {
    const content = JSON.stringify(fields.map(normalizeName));
    const count = (counts.get(content) ?? 0) + 1;
    counts.set(content, count);
    return deriveId('import', content, String(count));
  };
}

/** Reviews a bank statement, or a ledger, whose rows also name a property, owner and category. */
export function reviewStatement(
  rows: readonly StatementRow[],
  context: ImportContext,
): ImportReview {
  const records = new NamedRecords(context);
  const assignments = records.resolveAssignments(rows);
  const deriveRowId = createRowIdDeriver();
  const maxDate = getMaxRecordDate(context.today);

  const items = rows.map((row, index) => {
    const { date, amount, description, category } = row;
    const item: TransactionItem = {
      ...createItemFields(index, removeFormulaGuard(description), row),
      ...assignments.get(row),
      type: 'transaction',
      id: deriveRowId(date, amount, description, row.propertyName, row.ownerName, category),
      date,
      category: row.isFee
        ? 'bank_charges'
        : category && parseCategory(parseName(category), context.country.vocabulary),
    };
    return validateItemDate(item, date, maxDate);
  });

  return {
    items: suggestDetails(deselectDuplicates(items, context), context),
    newOwners: records.newOwners,
    newProperties: records.newProperties,
  };
}
