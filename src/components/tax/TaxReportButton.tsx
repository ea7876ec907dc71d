import Share from 'lucide-react-native/icons/share';
import { IconButton } from '@/components/ui/IconButton';
import { formatTaxYear, getTaxYearStart } from '@/domain/dates/taxYear';
import { buildTaxReport } from '@/domain/reports/taxReport';
import type { OwnerSummary } from '@/domain/tax/ownerSummary';
import { useProfile } from '@/hooks/account/useProfile';
import { useExport } from '@/hooks/reports/useExport';
import { useReportContext } from '@/hooks/reports/useReportContext';

export function TaxReportButton({
  summaries,
  taxYear,
}: {
  summaries: OwnerSummary[];
  taxYear: number;
}) {
  const context = useReportContext();
  const profile = useProfile();
  const { exportPdf, isExporting } = useExport();
  const soleOwner = summaries.length === 1 ? summaries[0].owner : undefined;
  const title = `Tax year ${formatTaxYear(taxYear, getTaxYearStart(profile, soleOwner))} ${soleOwner?.name ?? ''}`;

  return (
    <IconButton
      icon={Share}
      label="Export summary"
      isDisabled={isExporting}
      onPress={() => exportPdf(title, () => buildTaxReport(summaries, context))}
    />
  );
}
