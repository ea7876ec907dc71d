import { PurchaseCalculator } from '@/components/calculators/purchase/PurchaseCalculator';
import { Screen } from '@/components/layout/Screen';
import { useCalculatorSource } from '@/hooks/calculators/useCalculatorSource';

export function PurchaseCostsScreen() {
  const source = useCalculatorSource();
  return (
    <Screen title="Purchase costs" hasStatusBanner={false}>
      <PurchaseCalculator key={source.id} source={source} />
    </Screen>
  );
}
