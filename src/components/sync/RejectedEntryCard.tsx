import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { describeRejection } from '@/domain/records/describeRejection';
import type { RejectedEntry } from '@/domain/records/writes';
import { useEntrySummary } from '@/hooks/sync/useEntrySummary';
import { EntryRow } from './EntryRow';

interface RejectedEntryCardProps {
  entry: RejectedEntry;
  onRetry: () => void;
  onCorrect: () => void;
  onDiscard: () => void;
}

export function RejectedEntryCard({
  entry,
  onRetry,
  onCorrect,
  onDiscard,
}: RejectedEntryCardProps) {
  const { openForm } = useEntrySummary(entry);

  function correctEntry(): void {
    onCorrect();
    openForm?.();
  }

  return (
    <Card>
      <View className="-my-3">
        <EntryRow entry={entry} />
      </View>
      <Notice tone="negative" icon={CircleAlert} message={describeRejection(entry.rejection)} />
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label="Retry"
          onPress={onRetry}
          className="flex-auto"
        />
        {openForm && entry.operation !== 'delete' && (
          <Button
            isCompact
            variant="secondary"
            label="Correct"
            onPress={correctEntry}
            className="flex-auto"
          />
        )}
        <Button
          isCompact
          variant="neutral"
          label="Discard"
          onPress={onDiscard}
          className="flex-auto"
        />
      </View>
    </Card>
  );
}
