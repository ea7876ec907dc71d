import fc from 'fast-check';
import Papa from 'papaparse';
import { buildFileName } from '@/domain/reports/fileName';
import { addFormulaGuard, removeFormulaGuard } from '@/domain/reports/formulaGuard';
import { buildLedgerCsv } from '@/domain/reports/ledgerCsv';
import { buildLedgerReport } from '@/domain/reports/ledgerReport';
import { html } from '@/domain/reports/markup';
import { buildTaxReport } from '@/domain/reports/taxReport';
import { summarizeOwner } from '@/domain/tax/ownerSummary';
import type { Transaction } from '@/lib/api/types';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { buildReportContext, indexByMonth } from '@test/support/reportContext';

const range = { start: '2026-03-01', end: '2027-02-28' };

/** Uses text for every field that a member types. */
function buildRecords(text: string, fields: Partial<Transaction> = {}) {
  const owner = buildOwner({ name: text });
  const property = buildProperty({ name: text, ownerId: owner.id });
  const transactions = [buildTransaction(property, { category: text, note: text, ...fields })];
  return { owner, transactions, context: buildReportContext(owner, property) };
}

function exportCsvRow(text: string, fields?: Partial<Transaction>) {
  const { transactions, context } = buildRecords(text, fields);
  return Papa.parse(buildLedgerCsv(transactions, context), { header: true }).data[0];
}

describe('CSV', () => {
  it('starts with a byte order mark and the header', () => {
    expect(buildLedgerCsv([], buildRecords('').context)).toBe(
      '\uFEFFdate,property,owner,kind,category,amount,currency,note\r\n',
    );
  });

  it('keeps accents, commas, quotes and line breaks', () => {
    const text = 'Café, "Zoë"\nSecond line';
    expect(exportCsvRow(text)).toMatchObject({
      property: text,
      owner: text,
      category: text,
      note: text,
    });
  });

  it('writes an amount with two decimals and no grouping', () => {
    expect(exportCsvRow('Oak', { amount: '1250000.5' })).toMatchObject({ amount: '1250000.50' });
  });

  it.each(['=1+1', '+27 82', '-5', '@SUM(A1)'])('guards %s in every text column', (text) => {
    const guarded = `'${text}`;
    expect(exportCsvRow(text)).toMatchObject({
      property: guarded,
      owner: guarded,
      category: guarded,
      note: guarded,
    });
  });

  it('guards a formula after a semicolon', () => {
    expect(addFormulaGuard('a;=1+1')).toBe("a;'=1+1");
  });

  it('has a reversible guard', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=+-@; \ta") });
    fc.assert(
      fc.property(texts, (text) => removeFormulaGuard(addFormulaGuard(text)) === text),
      { numRuns: 2000 },
    );
  });
});

describe('PDF markup', () => {
  const { owner, transactions, context } = buildRecords('<img src=x>');

  it('escapes text once and nested markup never', () => {
    expect(html`${[html`<b>${'A & B'}</b>`, false, 0]}`.html).toBe('<b>A &#38; B</b>0');
  });

  it("escapes a member's text in the transaction report", () => {
    const report = buildLedgerReport(
      { transactions, range, currency: 'ZAR', description: owner.name },
      context,
    );
    expect(report.html).not.toContain('<img');
  });

  it("escapes a member's text in the tax-year report", () => {
    const summary = summarizeOwner(indexByMonth(transactions), { owner, range, currency: 'ZAR' });
    expect(buildTaxReport([summary], context).html).not.toContain('<img');
  });
});

it.each([
  ['Tax year 2026/27 ', 'Tax year 2026-27.pdf'],
  ['..\\Zoë: "A"?', '-Zoë A.pdf'],
  ['...', 'Deedbook.pdf'],
])('names the file for %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
