import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMaskedMoney } from '@/hooks/dashboard/useMaskedMoney';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { GoalCard } from './GoalCard';

/** The Dashboard's nearest goal in the active currency. */
export function NearestGoalSection() {
  const { navigate } = useNavigation();
  const progressList = useGoalProgress();
  const activeCurrency = useActiveCurrency();
  const formatAmount = useMaskedMoney();

  if (!progressList) return null;
  const nearest = progressList.find(({ goal }) => goal.currency === activeCurrency);
  const listAction = { label: 'See all', onPress: () => navigate('Goals') };

  return (
    <Section title="Goals" action={progressList.length > 0 ? listAction : undefined}>
      {nearest ? (
        <GoalCard
          progress={nearest}
          formatAmount={(cents, currency) => formatAmount(cents, { currency })}
        />
      ) : (
        <ListCard>
          <ListRow
            icon={Target}
            title="Set a goal"
            detail="Follow your progress here"
            onPress={() => navigate('GoalForm')}
          />
        </ListCard>
      )}
    </Section>
  );
}
