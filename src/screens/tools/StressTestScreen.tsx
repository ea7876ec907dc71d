import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { PropertyStressCard } from '@/components/calculators/stress/PropertyStressCard';
import { StressOverview } from '@/components/calculators/stress/StressOverview';
import { Screen } from '@/components/layout/Screen';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { CurrencySwitch } from '@/components/ledger/CurrencySwitch';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/Section';
import { useStressTest } from '@/hooks/calculators/useStressTest';
import type { ScreenProps } from '@/navigation/routes';

export function StressTestScreen({ navigation }: ScreenProps<'StressTest'>) {
  const stressTest = useStressTest();
  const { isLoaded, result } = stressTest;
  const rows = isLoaded ? result.properties : [];

  return (
    <Screen title="Stress test">
      <ScreenList
        header={
          <>
            <CurrencySwitch />
            {rows.length > 0 && (
              <>
                <StressOverview {...stressTest} />
                <ListHeading title="Each property under stress" />
              </>
            )}
          </>
        }
        data={rows}
        keyExtractor={({ property }) => property.id}
        renderItem={({ item }) => <PropertyStressCard stress={item} />}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon={Gauge}
              title="Nothing to test yet"
              message="Add a property to see how it copes with higher rates, vacant months and a lower value."
            >
              <Button
                icon={Plus}
                label="Add a property"
                onPress={() => navigation.navigate('PropertyForm')}
              />
            </EmptyState>
          ) : (
            <FirstLoad heights={[170, 200, 220]} />
          )
        }
      />
    </Screen>
  );
}
