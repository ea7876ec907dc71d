import { CalculatorLayout } from '@/components/calculators/CalculatorLayout';
import { bondFormSchema, createBondFormValues } from '@/domain/calculators/bondForm';
import { compareBondSchedules } from '@/domain/calculators/bondSchedule';
import { proposeBondGoal } from '@/domain/goals/proposals';
import { useCalculatorForm } from '@/hooks/calculators/useCalculatorForm';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';
import { BalanceChart } from './BalanceChart';
import { BondInputFields } from './BondInputFields';
import { BondSummary, BondTotals } from './BondSummary';
import { ScheduleTable } from './ScheduleTable';

export function BondCalculator({ source }: { source: CalculatorSource }) {
  const { country, property } = source;
  const { currency } = country;
  const { control, inputs, isValid } = useCalculatorForm(
    bondFormSchema,
    createBondFormValues(country, property),
  );
  const comparison = inputs && compareBondSchedules(inputs);

  return (
    <CalculatorLayout
      source={source}
      isValid={isValid}
      summary={<BondSummary comparison={isValid ? comparison : undefined} currency={currency} />}
      fields={<BondInputFields control={control} country={country} />}
      results={
        comparison && (
          <>
            <BalanceChart comparison={comparison} currency={currency} />
            <BondTotals schedule={comparison.schedule} currency={currency} />
            <ScheduleTable years={comparison.schedule.years} />
          </>
        )
      }
      proposal={comparison && proposeBondGoal(comparison.schedule)}
    />
  );
}
