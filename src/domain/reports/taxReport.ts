import { formatDate, formatDateRange } from '@/domain/dates/formatDate';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { formatMoney } from '@/domain/money/formatMoney';
import { OWNER_KIND_LABELS } from '@/domain/portfolio/labels';
import { listBreakdownSections, type PropertyBreakdown } from '@/domain/tax/breakdown';
import {
  calculateRestrictedTax,
  FINANCE_COST_EXPLANATION,
  FINANCE_COST_LABEL,
} from '@/domain/tax/financeCosts';
import {
  getSignedTotal,
  hasEntries,
  TAX_DISCLAIMER,
  type OwnerSummary,
} from '@/domain/tax/ownerSummary';
import { joinDetails } from '@/domain/text';
import { html, type Markup } from './markup';
import { getPaperSize, type Report } from './paper';
import type { ReportContext } from './reportContext';
import { buildReport, renderFigures } from './reportShell';

const STYLES = html`<style>
  .owner {
    margin: 0 0 2px;
    font-size: 18px;
    line-height: 24px;
  }
  .introduction {
    margin-bottom: 10px;
    break-after: avoid;
  }
  table {
    margin-bottom: 12px;
    break-inside: avoid;
  }
</style>`;

function renderProperty(
  { name, categories, netCents }: PropertyBreakdown,
  formatCents: (cents: number) => string,
  { country }: ReportContext,
): Markup {
  const rows = categories.map(
    (total) =>
      html`<tr>
        <td>${getCategoryLabel(total.category, country.vocabulary)}</td>
        <td class="amount">${formatCents(getSignedTotal(total))}</td>
      </tr>`,
  );
  const netRow = html`<tr class="total">
    <td>Net</td>
    <td class="amount">${formatCents(netCents)}</td>
  </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th>${name}</th>
        <th width="160" class="amount">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows}${rows.length > 1 && netRow}
    </tbody>
  </table>`;
}

function renderOwner(summary: OwnerSummary, context: ReportContext): Markup {
  const { owner, range, currency } = summary;
  const formatCents = (cents: number): string => formatMoney(cents, currency, { showCents: true });
  const restrictedTaxCents = calculateRestrictedTax(
    summary,
    context.propertiesById,
    context.country.code,
  );
  const restriction =
    restrictedTaxCents !== null &&
    html`<p class="introduction">
      <b>${FINANCE_COST_LABEL}: ${formatCents(restrictedTaxCents)}.</b> ${FINANCE_COST_EXPLANATION}
    </p>`;
  const figures = renderFigures({
    Income: formatCents(summary.incomeCents),
    Expenses: formatCents(summary.expenseCents),
    Net: formatCents(summary.netCents),
    [`Estimated tax at ${Number(owner.taxRatePct)}%`]: formatCents(summary.estimatedTaxCents),
  });
  const sections = listBreakdownSections(summary, context.propertiesById).map(
    ({ title, explanation, properties }) =>
      html`<h2>${title}</h2>
        ${explanation && html`<p class="muted introduction">${explanation}</p>`}
        ${properties.map((property) => renderProperty(property, formatCents, context))}`,
  );

  return html`<section class="page">
    <h2 class="owner">${owner.name}</h2>
    <p class="muted introduction">
      ${joinDetails(OWNER_KIND_LABELS[owner.kind], formatDateRange(range), currency)}
    </p>
    ${figures}${restriction}
    <p class="notice">${TAX_DISCLAIMER}</p>
    ${hasEntries(summary) ? sections : html`<p class="muted">No transactions in this tax year.</p>`}
  </section>`;
}

/** Each owner starts on a new page, with its own date range and the disclaimer. */
export function buildTaxReport(summaries: readonly OwnerSummary[], context: ReportContext): Report {
  return buildReport({
    title: 'Tax-year summary',
    subtitle: `Created ${formatDate(context.today)}`,
    paperSize: getPaperSize(context.country.code),
    styles: STYLES,
    body: html`${summaries.map((summary) => renderOwner(summary, context))}`,
  });
}
