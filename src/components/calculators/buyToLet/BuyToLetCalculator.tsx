import { CalculatorLayout } from '@/components/calculators/CalculatorLayout';
import { proposeDealGoal } from '@/domain/goals/proposals';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';
import { useDeals } from '@/hooks/calculators/useDeals';
import { DealComparison } from './DealComparison';
import { DealFields } from './DealFields';
import { DealBreakdown, DealSummary } from './DealSummary';
import { DealSwitch } from './DealSwitch';

export function BuyToLetCalculator({ source }: { source: CalculatorSource }) {
  const { currency } = source.country;
  const editor = useDeals(source);
  const { form, deals, names, selectedIndex } = editor;
  const selectedName = names[selectedIndex];
  const deal = deals.find(({ name }) => name === selectedName);

  return (
    <CalculatorLayout
      source={source}
      isValid={form.isValid}
      summary={<DealSummary deal={form.isValid ? deal : undefined} currency={currency} />}
      fields={
        <>
          <DealSwitch editor={editor} />
          <DealFields key={selectedName} editor={editor} deal={deal} currency={currency} />
        </>
      }
      results={
        deal && (
          <>
            <DealBreakdown deal={deal} currency={currency} />
            <DealComparison deals={deals} currency={currency} />
          </>
        )
      }
      proposal={deal && proposeDealGoal(deal.cashFlowCents)}
    />
  );
}
