import { FormSheet } from '@/components/forms/FormScreen';
import { GoalFields } from '@/components/goals/GoalFields';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import type { ScreenProps } from '@/navigation/routes';

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const { form, deleteGoal } = useGoalForm(route.params?.draft);
  return (
    <FormSheet
      title={deleteGoal ? 'Edit goal' : 'New goal'}
      submitLabel="Save goal"
      editor={form}
      onDelete={deleteGoal}
    >
      <GoalFields control={form.control} />
    </FormSheet>
  );
}
