import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountantPackRow } from '@/components/accountantPack/AccountantPackRow';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { BreakdownList } from '@/components/tax/BreakdownList';
import { MissingInterestCard } from '@/components/tax/MissingInterestCard';
import { OwnerTaxCard } from '@/components/tax/OwnerTaxCard';
import { TaxDisclaimer } from '@/components/tax/TaxDisclaimer';
import { TaxReportButton } from '@/components/tax/TaxReportButton';
import { formatTaxYear, getTaxYearStart } from '@/domain/dates/taxYear';
import { useProfile } from '@/hooks/account/useProfile';
import { useTaxSummaries } from '@/hooks/tax/useTaxSummaries';
import type { Owner } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function OwnerTax({ owner, taxYear }: { owner: Owner; taxYear: number }) {
  const insets = useSafeAreaInsets();
  const start = getTaxYearStart(useProfile(), owner);
  const [summary] = useTaxSummaries(taxYear, owner.id);

  return (
    <Screen
      title={`Tax year ${formatTaxYear(taxYear, start)}`}
      actions={<TaxReportButton summaries={[summary]} taxYear={taxYear} />}
    >
      <BreakdownList
        summary={summary}
        taxYear={taxYear}
        header={
          <>
            <OwnerTaxCard summary={summary} showsRange />
            <AccountantPackRow ownerId={owner.id} taxYear={taxYear} />
            <MissingInterestCard scope={summary} />
          </>
        }
      />
      <TaxDisclaimer bottomInset={insets.bottom} />
    </Screen>
  );
}

export function OwnerTaxScreen({ route: { params } }: ScreenProps<'OwnerTax'>) {
  return (
    <RecordGate collection="owners" id={params.ownerId}>
      {(owner) => <OwnerTax owner={owner} taxYear={params.taxYear} />}
    </RecordGate>
  );
}
