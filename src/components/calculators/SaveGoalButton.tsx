import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { calculateMetricValues } from '@/domain/goals/progress';
import { toGoalFields, type GoalProposal } from '@/domain/goals/proposals';
import { useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Currency } from '@/lib/api/types';

interface SaveGoalButtonProps {
  proposal: GoalProposal | undefined;
  currency: Currency;
}

export function SaveGoalButton({ proposal, currency }: SaveGoalButtonProps) {
  const { navigate } = useNavigation();
  const properties = useRecords('properties');
  const today = useToday();

  function openGoalForm(): void {
    if (!proposal) return;
    const fields = toGoalFields(proposal, calculateMetricValues(properties, currency), today);
    Keyboard.dismiss();
    navigate('GoalForm', { draft: { ...fields, currency } });
  }

  return (
    <Button icon={Target} label="Save as a goal" isDisabled={!proposal} onPress={openGoalForm} />
  );
}
