import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function GoalsEmptyState() {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={Target}
      title="What are you working towards?"
      message="Set a target for equity, value, cash flow or properties, and follow your progress."
    >
      <Button icon={Plus} label="Add first goal" onPress={() => navigate('GoalForm')} />
    </EmptyState>
  );
}
