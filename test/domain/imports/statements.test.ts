import { setColumnRole } from '@/domain/imports/columns';
import { changeItems } from '@/domain/imports/review';
import { reviewStatement } from '@/domain/imports/statementReview';
import type { StatementRow, Transaction } from '@/lib/api/types';
import { buildProperty, buildTransaction } from '@test/support/builders';
import {
  buildImportContext,
  buildRow,
  listWrittenRecords,
  planReview,
  STATEMENT_COLUMNS,
} from '@test/support/importBuilders';

const oak = buildProperty();
const elm = buildProperty({ name: 'Elm Court' });
const context = buildImportContext({ properties: [oak, elm] });

function reviewExpense(description: string, transactions: Transaction[] = []) {
  const row = buildRow('2026-11-16', '-45.00', description);
  return reviewStatement([row], buildImportContext({ properties: [oak, elm], transactions }))
    .items[0];
}

describe('suggestions', () => {
  it('follow the latest transaction of the party, whatever its reference', () => {
    const transactions = [
      buildTransaction(oak, { date: '2026-08-01', note: 'ACME 88121', category: 'repairs' }),
      buildTransaction(elm, { date: '2026-10-01', note: 'ACME 90313', category: 'insurance' }),
    ];
    expect(reviewExpense('DEBIT ORDER ACME 99870 16/11', transactions)).toMatchObject({
      propertyId: elm.id,
      category: 'insurance',
    });
  });

  it('follow a typed note that names the party', () => {
    const transactions = [buildTransaction(elm, { note: 'Geyser, by Reed Brothers' })];
    expect(reviewExpense('Payment: REED BROTHERS', transactions).propertyId).toBe(elm.id);
  });

  it('do not carry over to another unit’s number', () => {
    const transactions = [buildTransaction(elm, { note: 'HERON VIEW UNIT 4 LEVY' })];
    expect(reviewExpense('HERON VIEW UNIT 5 LEVY', transactions).propertyId).toBeNull();
  });

  it('use the property and the trade that a new party’s description names', () => {
    expect(reviewExpense('PLUMBER ELM COURT')).toMatchObject({
      propertyId: elm.id,
      category: 'repairs',
    });
  });

  it('leave private spending without details', () => {
    expect(reviewExpense('CORNER GROCER')).toMatchObject({ ownerId: '', category: '' });
  });
});

describe('a change to many rows', () => {
  it('gives an expense category to money out only', () => {
    const rows = [buildRow('2026-11-16', '-5.00', 'A'), buildRow('2026-11-16', '5.00', 'B')];
    const change = { kind: 'expense', category: 'repairs' } as const;
    const items = changeItems(reviewStatement(rows, context).items, [0, 1], change, context);
    expect(items).toMatchObject([{ category: 'repairs' }, { category: '' }]);
  });

  it('does not assign a row to a property in another currency', () => {
    const rows = [buildRow('2026-11-16', '-5.00', 'A', { currency: 'GBP' })];
    const items = changeItems(
      reviewStatement(rows, context).items,
      [0],
      { property: oak },
      context,
    );
    expect(items[0].propertyId).toBeNull();
  });

  it('cannot select a row that is dated more than a year ahead', () => {
    const { items } = reviewStatement([buildRow('2062-11-16', '-5.00', 'A')], context);
    expect(changeItems(items, [0], { isSelected: true }, context)[0].status).toBe('invalid');
  });
});

describe('an exported ledger in an empty account', () => {
  const names = { propertyName: 'Oak House', ownerName: 'Trust A', category: 'Improvements' };

  function importLedger(rows: StatementRow[]) {
    return planReview(reviewStatement(rows, buildImportContext()), buildImportContext()).writes;
  }

  it('gets back its built-in category and its unguarded note', () => {
    const writes = importLedger([buildRow('2026-11-16', '-5.00', "'=Roof", names)]);
    expect(listWrittenRecords(writes, 'transactions')).toMatchObject([
      { kind: 'expense', amount: '5.00', category: 'improvements', note: '=Roof' },
    ]);
  });

  it('writes the batch, then each parent before its children', () => {
    const writes = importLedger([buildRow('2026-11-16', '-5.00', '', names)]);
    expect(writes.map(({ collection }) => collection)).toEqual([
      'importBatches',
      'owners',
      'properties',
      'transactions',
    ]);
  });

  it('keeps each row’s owner across a transfer', () => {
    const writes = importLedger([
      buildRow('2026-11-16', '-5.00', '', names),
      buildRow('2025-11-16', '-5.00', '', { ...names, ownerName: 'Personal' }),
    ]);
    const owners = listWrittenRecords(writes, 'owners');
    const ownerNames = listWrittenRecords(writes, 'transactions').map(
      ({ ownerId }) => owners.find(({ id }) => id === ownerId)?.name,
    );
    expect(ownerNames).toEqual(['Trust A', 'Personal']);
  });
});

it('replaces the amount column when a column is chosen as money out', () => {
  expect(setColumnRole(STATEMENT_COLUMNS, 1, 'debit')).toMatchObject({
    amount: null,
    debit: 1,
    description: [],
  });
});
