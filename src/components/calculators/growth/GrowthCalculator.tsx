import { CalculatorLayout } from '@/components/calculators/CalculatorLayout';
import {
  createGrowthFormValues,
  growthFormSchema,
  projectGrowthForm,
} from '@/domain/calculators/growthForm';
import { proposeGrowthGoal } from '@/domain/goals/proposals';
import { useCalculatorForm } from '@/hooks/calculators/useCalculatorForm';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';
import { GrowthFields } from './GrowthFields';
import { GrowthChart, GrowthSources, GrowthSummary } from './GrowthResults';

export function GrowthCalculator({ source }: { source: CalculatorSource }) {
  const { country, property, portfolio } = source;
  const { currency } = country;
  const { control, inputs, isValid } = useCalculatorForm(
    growthFormSchema,
    createGrowthFormValues(country, property),
  );
  const years = inputs && projectGrowthForm(inputs, portfolio);
  const finalYear = years?.at(-1);
  const ownedProperties = portfolio ?? (property ? [property] : []);

  return (
    <CalculatorLayout
      source={source}
      isValid={isValid}
      summary={<GrowthSummary finalYear={isValid ? finalYear : undefined} currency={currency} />}
      fields={<GrowthFields control={control} source={source} />}
      results={
        years && (
          <>
            <GrowthChart years={years} currency={currency} />
            <GrowthSources years={years} currency={currency} />
          </>
        )
      }
      proposal={finalYear && proposeGrowthGoal(finalYear, ownedProperties)}
    />
  );
}
