import { formatTaxYear } from '@/domain/dates/taxYear';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { getLedgerRange, listOldestFirst } from '@/domain/ledger/ledger';
import { buildLedgerCsv } from '@/domain/reports/ledgerCsv';
import { buildLedgerReport } from '@/domain/reports/ledgerReport';
import type { ReportContext } from '@/domain/reports/reportContext';
import { joinDetails } from '@/domain/text';
import { useExport } from '@/hooks/reports/useExport';
import { useReportContext } from '@/hooks/reports/useReportContext';
import type { LedgerState } from './useLedger';

function describeFilters(
  { selection, query }: LedgerState,
  { ownersById, propertiesById, country }: ReportContext,
): string {
  const { ownerId = '', propertyId = '', kind, category } = selection;
  return joinDetails(
    ownersById.get(ownerId)?.name ?? 'All owners',
    propertyId === null ? 'No property' : propertiesById.get(propertyId)?.name,
    kind && (kind === 'income' ? 'Income' : 'Expenses'),
    category && getCategoryLabel(category, country.vocabulary),
    query && `Matching “${query}”`,
  );
}

/** Exports exactly the rows that the list shows. */
export function useLedgerExport(state: LedgerState) {
  const { ledger, filter, taxYear, taxYearStart } = state;
  const context = useReportContext();
  const pdf = useExport();
  const csv = useExport();

  const description = describeFilters(state, context);
  const range = filter.range ??
    getLedgerRange(ledger.months.map(({ transactions }) => transactions)) ?? {
      start: context.today,
      end: context.today,
    };
  const yearLabel = taxYear === 'all' ? 'all years' : formatTaxYear(taxYear, taxYearStart);
  const title = `Transactions ${yearLabel} ${context.ownersById.get(filter.ownerId ?? '')?.name ?? ''}`;

  return {
    description,
    range,
    isCreatingPdf: pdf.isExporting,
    isCreatingCsv: csv.isExporting,
    sharePdf: () =>
      pdf.exportPdf(title, () =>
        buildLedgerReport(
          { transactions: listOldestFirst(ledger), currency: filter.currency, range, description },
          context,
        ),
      ),
    shareCsv: () => csv.exportCsv(title, () => buildLedgerCsv(listOldestFirst(ledger), context)),
  };
}
