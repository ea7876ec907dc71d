import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate, formatShortMonth } from '@/domain/dates/formatDate';
import { formatGoalTitle, formatMetricValue, type AmountFormatter } from '@/domain/goals/labels';
import type { GoalProgress, GoalStatus } from '@/domain/goals/progress';
import { joinDetails } from '@/domain/text';
import { useIsPending } from '@/hooks/records/useRecords';

const STATUS_BADGES: Record<GoalStatus, ComponentProps<typeof Badge>> = {
  achieved: { label: 'Achieved', tone: 'primary', icon: Check },
  onTrack: { label: 'On track', tone: 'positive' },
  behind: { label: 'Behind', tone: 'accent' },
  overdue: { label: 'Overdue', tone: 'negative' },
};

interface GoalCardProps {
  progress: GoalProgress;
  formatAmount?: AmountFormatter;
}

export function GoalCard({ progress, formatAmount }: GoalCardProps) {
  const { goal, currentValue, progressPct, status } = progress;
  const { navigate } = useNavigation();
  const isPending = useIsPending(goal.id);
  const currentText = formatMetricValue(goal, currentValue, formatAmount);

  return (
    <Card onPress={() => navigate('GoalForm', { draft: goal })}>
      <View className="flex-row items-center gap-3">
        <Text variant="bodyMedium" className="flex-1">
          {formatGoalTitle(goal, formatAmount)}
        </Text>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <ProgressBar label="Progress" pct={progressPct} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {status === 'achieved'
            ? `${currentText} today`
            : joinDetails(`${currentText} so far`, `${progressPct}%`)}
        </Text>
        <Text variant="caption" color="muted">
          {status === 'overdue'
            ? `due ${formatDate(goal.targetDate)}`
            : `by ${formatShortMonth(goal.targetDate)}`}
        </Text>
      </View>
      {isPending && <PendingLabel />}
    </Card>
  );
}
