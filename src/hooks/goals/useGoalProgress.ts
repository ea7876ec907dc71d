import { useMemo } from 'react';
import { listGoalProgress, type GoalProgress } from '@/domain/goals/progress';
import { useIsLoaded, useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';

/** Returns every goal's live progress, nearest first, or null until the records have loaded. */
export function useGoalProgress(): GoalProgress[] | null {
  const goals = useRecords('goals');
  const properties = useRecords('properties');
  const areGoalsLoaded = useIsLoaded('goals');
  const arePropertiesLoaded = useIsLoaded('properties');
  const today = useToday();
  const progressList = useMemo(
    () => listGoalProgress(goals, properties, today),
    [goals, properties, today],
  );
  return areGoalsLoaded && arePropertiesLoaded ? progressList : null;
}
