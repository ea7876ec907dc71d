import type { StatementColumns } from '@/lib/api/types';

export type ColumnRole = keyof StatementColumns | 'unused';

const MAX_DESCRIPTION_COLUMN_COUNT = 5;

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  unused: 'Not used',
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  credit: 'Money in',
  debit: 'Money out',
  fee: 'Bank fee',
  direction: 'In or out',
  balance: 'Balance',
  status: 'Status',
  currency: 'Currency',
  propertyName: 'Property',
  ownerName: 'Owner',
  category: 'Category',
};

export function getColumnRole(columns: StatementColumns, index: number): ColumnRole {
  if (columns.description.includes(index)) return 'description';
  const roles = Object.keys(columns) as (keyof StatementColumns)[];
  return roles.find((role) => columns[role] === index) ?? 'unused';
}

function clearColumn(columns: StatementColumns, index: number): StatementColumns {
  const role = getColumnRole(columns, index);
  if (role === 'unused') return columns;
  if (role !== 'description') return { ...columns, [role]: null };
  return { ...columns, description: columns.description.filter((other) => other !== index) };
}

/** A file has either an amount column, or columns for money in and money out. */
export function setColumnRole(
  columns: StatementColumns,
  index: number,
  role: ColumnRole,
): StatementColumns {
  const others = clearColumn(columns, index);
  switch (role) {
    case 'unused':
      return others;
    case 'description': {
      const indexes = [...others.description, index].slice(-MAX_DESCRIPTION_COLUMN_COUNT);
      return { ...others, description: indexes.sort((left, right) => left - right) };
    }
    case 'amount':
      return { ...others, amount: index, debit: null, credit: null };
    case 'credit':
    case 'debit':
      return { ...others, [role]: index, amount: null, direction: null };
    default:
      return { ...others, [role]: index };
  }
}

/** Returns null if the columns are enough to read the file. */
export function describeMissingColumn(columns: StatementColumns): string | null {
  if (columns.date === null) return 'Choose the column that holds the date.';
  if ((columns.amount ?? columns.debit ?? columns.credit) === null)
    return 'Choose the amount column, or the columns for money in and money out.';
  return null;
}
