import { GrowthCalculator } from '@/components/calculators/growth/GrowthCalculator';
import { Screen } from '@/components/layout/Screen';
import { useCalculatorSource } from '@/hooks/calculators/useCalculatorSource';

export function GrowthScreen() {
  const source = useCalculatorSource({ offersPortfolio: true });
  return (
    <Screen title="Growth" hasStatusBanner={false}>
      <GrowthCalculator key={source.id} source={source} />
    </Screen>
  );
}
