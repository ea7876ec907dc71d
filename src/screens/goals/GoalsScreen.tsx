import { GoalList } from '@/components/goals/GoalList';
import { Screen } from '@/components/layout/Screen';
import { AddButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/navigation/routes';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>) {
  return (
    <Screen
      title="Goals"
      actions={<AddButton label="Add goal" onPress={() => navigation.navigate('GoalForm')} />}
    >
      <GoalList />
    </Screen>
  );
}
