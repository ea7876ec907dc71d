import { useMemo, useState } from 'react';
import { NO_STRESS, runStressTest, type Scenario } from '@/domain/calculators/stressTest';
import { useHeldProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useIsLoaded } from '@/hooks/records/useRecords';

const INITIAL_SCENARIO: Scenario = { rateRisePct: 2, vacantMonths: 1, valueDropPct: 10 };

export function useStressTest() {
  const currency = useActiveCurrency();
  const properties = useHeldProperties(currency);
  const isLoaded = useIsLoaded('properties');
  const [scenario, setScenario] = useState(INITIAL_SCENARIO);

  const baseline = useMemo(() => runStressTest(properties, NO_STRESS), [properties]);
  const result = useMemo(() => runStressTest(properties, scenario), [properties, scenario]);
  return { isLoaded, currency, scenario, setScenario, baseline, result };
}

export type StressTest = ReturnType<typeof useStressTest>;
