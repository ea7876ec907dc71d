import type { DateRange } from '@/domain/dates/calendar';
import { formatDate, formatDateRange } from '@/domain/dates/formatDate';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { calculateTotals, getSignedCents } from '@/domain/ledger/ledger';
import { formatMoney } from '@/domain/money/formatMoney';
import { TAX_DISCLAIMER } from '@/domain/tax/ownerSummary';
import { groupDigits, joinDetails } from '@/domain/text';
import type { Currency, Transaction } from '@/lib/api/types';
import { html, type Markup } from './markup';
import { estimateLineCount, getContentSize, paginateRows } from './pagination';
import { getPaperSize, type Report } from './paper';
import type { ReportContext } from './reportContext';
import { buildReport, renderFigures } from './reportShell';

/** About 250 pages. A phone lays the whole document out in memory. */
export const MAX_REPORT_ROW_COUNT = 5000;

const COLUMN_WIDTHS_PX = { date: 88, property: 170, amount: 124 };
const CELL_PADDING_PX = 16;
const LINE_HEIGHT_PX = 16;
const ROW_PADDING_PX = 9;
// The table's header, its total row and the page's footer.
const PAGE_FRAME_PX = 90;
// The title block, the figures and the disclaimer.
const INTRODUCTION_PX = 230;

const TABLE_HEAD = html`<thead>
  <tr>
    <th width="${COLUMN_WIDTHS_PX.date}">Date</th>
    <th width="${COLUMN_WIDTHS_PX.property}">Property and owner</th>
    <th>Category and note</th>
    <th width="${COLUMN_WIDTHS_PX.amount}" class="amount">Amount</th>
  </tr>
</thead>`;

export interface LedgerExport {
  /** In the order to print, all in currency. */
  transactions: readonly Transaction[];
  currency: Currency;
  range: DateRange;
  /** The filters in the member's words. */
  description: string;
}

function renderRow(
  transaction: Transaction,
  { ownersById, propertiesById, country }: ReportContext,
): { markup: Markup; heightPx: number } {
  const propertyName = propertiesById.get(transaction.propertyId ?? '')?.name ?? '';
  const ownerName = ownersById.get(transaction.ownerId)?.name ?? '';
  const category = getCategoryLabel(transaction.category, country.vocabulary);
  const amount = formatMoney(getSignedCents(transaction), transaction.currency, {
    showCents: true,
  });

  const { date: datePx, property: propertyPx, amount: amountPx } = COLUMN_WIDTHS_PX;
  const categoryPx =
    getContentSize(getPaperSize(country.code)).widthPx - datePx - propertyPx - amountPx;
  const countLines = (text: string, columnPx: number): number =>
    estimateLineCount(text, columnPx - CELL_PADDING_PX);
  const lineCount = Math.max(
    countLines(propertyName, propertyPx) + countLines(ownerName, propertyPx),
    countLines(category, categoryPx) + countLines(transaction.note, categoryPx),
  );

  return {
    heightPx: lineCount * LINE_HEIGHT_PX + ROW_PADDING_PX,
    markup: html`<tr>
      <td>${formatDate(transaction.date)}</td>
      <td>
        ${propertyName}
        <p class="muted">${ownerName}</p>
      </td>
      <td>
        ${category}
        <p class="muted">${transaction.note}</p>
      </td>
      <td class="amount">${amount}</td>
    </tr>`,
  };
}

export function buildLedgerReport(
  { transactions, currency, range, description }: LedgerExport,
  context: ReportContext,
): Report {
  const paperSize = getPaperSize(context.country.code);
  const { incomeCents, expenseCents, netCents } = calculateTotals(transactions);
  const formatCents = (cents: number): string => formatMoney(cents, currency, { showCents: true });
  const pages = paginateRows(
    transactions.map((transaction) => renderRow(transaction, context)),
    getContentSize(paperSize).heightPx - PAGE_FRAME_PX,
    INTRODUCTION_PX,
  );

  const totalRow = html`<tr class="total">
    <td colspan="3">Net of all rows, including any capital items and deposits</td>
    <td class="amount">${formatCents(netCents)}</td>
  </tr>`;
  const sections = pages.map((rows, index) => {
    const footer = joinDetails(
      `Created ${formatDate(context.today)}`,
      `Page ${index + 1} of ${pages.length}`,
    );
    return html`<section class="page">
      <table>
        ${TABLE_HEAD}
        <tbody>
          ${rows.map(({ markup }) => markup)}${index === pages.length - 1 && totalRow}
        </tbody>
      </table>
      <footer>${footer}</footer>
    </section>`;
  });
  const figures = renderFigures({
    Income: formatCents(incomeCents),
    Expenses: formatCents(expenseCents),
    Net: formatCents(netCents),
    Transactions: groupDigits(transactions.length),
  });

  return buildReport({
    title: 'Transactions',
    subtitle: joinDetails(formatDateRange(range), description, currency),
    paperSize,
    body: html`${figures}
      <p class="notice">${TAX_DISCLAIMER}</p>
      ${sections}`,
  });
}
