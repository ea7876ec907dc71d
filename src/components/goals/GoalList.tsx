import type { ReactNode } from 'react';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { GoalCard } from './GoalCard';
import { GoalsEmptyState } from './GoalsEmptyState';

/** Fills a screen with every goal, under header. */
export function GoalList({ header }: { header?: ReactNode }) {
  const progressList = useGoalProgress();
  return (
    <ScreenList
      header={header}
      data={progressList ?? []}
      keyExtractor={({ goal }) => goal.id}
      renderItem={({ item }) => <GoalCard progress={item} />}
      ItemSeparatorComponent={CardGap}
      ListEmptyComponent={progressList ? <GoalsEmptyState /> : <FirstLoad heights={[104, 104]} />}
    />
  );
}
