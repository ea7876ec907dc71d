import { useNavigation } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { CurrencySwitch } from '@/components/ledger/CurrencySwitch';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { OwnerTaxCard } from '@/components/tax/OwnerTaxCard';
import { TaxDisclaimer } from '@/components/tax/TaxDisclaimer';
import { TaxReportButton } from '@/components/tax/TaxReportButton';
import { TaxYearCard } from '@/components/tax/TaxYearCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LedgerSelection } from '@/hooks/ledger/useLedger';
import { useTaxYear } from '@/hooks/tax/useTaxYear';
import type { Filters } from '@/hooks/useFilters';

export function TaxYearView({ filters }: { filters: Filters<LedgerSelection> }) {
  const { navigate } = useNavigation();
  const state = useTaxYear(filters);
  const { isLoaded, hasOwners, summaries, range, taxYear } = state;

  return (
    <AccountingFrame
      view="taxYear"
      actions={summaries.length > 0 && <TaxReportButton summaries={summaries} taxYear={taxYear} />}
    >
      <ScreenScroll>
        {!isLoaded && <FirstLoad heights={[126, 170, 170]} />}
        {isLoaded && !hasOwners && (
          <EmptyState
            icon={Percent}
            title="See your tax year at a glance"
            message="Add an owner with a tax rate to get an estimate from your income and expenses."
          >
            <Button icon={Plus} label="Add first owner" onPress={() => navigate('OwnerForm')} />
          </EmptyState>
        )}
        {hasOwners && (
          <>
            <CurrencySwitch />
            <TaxYearCard {...state} />
          </>
        )}
        {summaries.map((summary) => (
          <OwnerTaxCard
            key={summary.owner.id}
            summary={summary}
            showsRange={summary.range.start !== range.start}
            onPress={() => navigate('OwnerTax', { ownerId: summary.owner.id, taxYear })}
          />
        ))}
      </ScreenScroll>
      {hasOwners && <TaxDisclaimer />}
    </AccountingFrame>
  );
}
