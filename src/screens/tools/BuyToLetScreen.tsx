import { BuyToLetCalculator } from '@/components/calculators/buyToLet/BuyToLetCalculator';
import { Screen } from '@/components/layout/Screen';
import { useCalculatorSource } from '@/hooks/calculators/useCalculatorSource';

export function BuyToLetScreen() {
  const source = useCalculatorSource();
  return (
    <Screen title="Buy-to-let" hasStatusBanner={false}>
      <BuyToLetCalculator key={source.id} source={source} />
    </Screen>
  );
}
