import { BondCalculator } from '@/components/calculators/bond/BondCalculator';
import { Screen } from '@/components/layout/Screen';
import { hasBond } from '@/domain/calculators/fields';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useCalculatorSource } from '@/hooks/calculators/useCalculatorSource';

export function BondCalculatorScreen() {
  const { vocabulary } = useCountry();
  const source = useCalculatorSource({ isEligible: hasBond });
  return (
    <Screen title={`${capitalizeText(vocabulary.bond)} calculator`} hasStatusBanner={false}>
      <BondCalculator key={source.id} source={source} />
    </Screen>
  );
}
