import { useNavigation } from '@react-navigation/native';
import { AdvisorCard } from '@/components/advisor/AdvisorCard';
import { GoalList } from '@/components/goals/GoalList';
import { TabScreen } from '@/components/layout/Screen';
import { CalculatorGrid } from '@/components/tools/CalculatorGrid';
import { ListHeading } from '@/components/ui/Section';

export function ToolsScreen() {
  const { navigate } = useNavigation();
  return (
    <TabScreen title="Tools">
      <GoalList
        header={
          <>
            <AdvisorCard />
            <CalculatorGrid />
            <ListHeading
              title="Goals"
              action={{ label: 'Add goal', onPress: () => navigate('GoalForm') }}
            />
          </>
        }
      />
    </TabScreen>
  );
}
