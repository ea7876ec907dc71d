import { PackChecklist } from '@/components/accountantPack/PackChecklist';
import { PackFooter } from '@/components/accountantPack/PackFooter';
import { PackSummaryCard } from '@/components/accountantPack/PackSummaryCard';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Notice } from '@/components/ui/Notice';
import { formatTaxYear, getTaxYearStart } from '@/domain/dates/taxYear';
import { useProfile } from '@/hooks/account/useProfile';
import { useAccountantPack } from '@/hooks/accountantPack/useAccountantPack';
import { useIsLoaded } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Owner } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function PackContent({ owner, taxYear }: { owner: Owner; taxYear: number }) {
  const pack = useAccountantPack(owner, taxYear);
  const yearLabel = formatTaxYear(taxYear, getTaxYearStart(useProfile(), owner));
  const isYearOpen = useToday() <= pack.range.end;

  return (
    <>
      <PackChecklist
        pack={pack}
        header={
          <>
            <PackSummaryCard pack={pack} />
            {isYearOpen && <Notice tone="primary" message="This tax year hasn’t ended yet." />}
          </>
        }
      />
      <PackFooter pack={pack} fileTitle={`Accountant pack ${yearLabel} ${owner.name}`} />
    </>
  );
}

export function AccountantPackScreen({ route: { params } }: ScreenProps<'AccountantPack'>) {
  const isLoaded = useIsLoaded('transactions');
  return (
    <Screen title="Accountant pack">
      {isLoaded ? (
        <RecordGate collection="owners" id={params.ownerId}>
          {(owner) => <PackContent owner={owner} taxYear={params.taxYear} />}
        </RecordGate>
      ) : (
        <ScreenScroll>
          <FirstLoad heights={[200, 64, 64, 64, 64]} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
