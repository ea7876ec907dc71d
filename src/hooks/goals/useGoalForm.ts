import { useState } from 'react';
import { createGoalFormSchema, getGoalStart, toGoalFormValues } from '@/domain/goals/goalForm';
import { calculateMetricValues } from '@/domain/goals/progress';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useRecord, useRecords } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/lib/api/types';

export function useGoalForm(draft: Partial<Draft<'goals'>> = {}) {
  const { generateId } = useServices();
  const today = useToday();
  const activeCurrency = useActiveCurrency();
  const properties = useRecords('properties');
  const saveWrites = useSaveWrites();
  const deleteRecord = useDeleteRecord('goals');
  const [id] = useState(() => draft.id ?? generateId());
  const storedGoal = useRecord('goals', id);

  const form = useEditorForm({
    schema: createGoalFormSchema(today, storedGoal?.targetDate),
    defaultValues: toGoalFormValues(draft, activeCurrency, today),
    onSave: (fields) => {
      const currentValues = calculateMetricValues(properties, fields.currency);
      const goal = { id, ...fields, ...getGoalStart(draft, fields, currentValues, today) };
      return saveWrites([buildWrite('save', 'goals', goal)], { message: 'Goal saved' });
    },
  });

  return {
    form,
    deleteGoal:
      storedGoal && (() => form.closeAfter(() => deleteRecord(storedGoal, 'Goal deleted'))),
  };
}
