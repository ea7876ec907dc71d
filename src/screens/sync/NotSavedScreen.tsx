import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { RejectedEntryCard } from '@/components/sync/RejectedEntryCard';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RejectedEntry } from '@/domain/records/writes';
import { formatCount } from '@/domain/text';
import { useRejectedEntries } from '@/hooks/sync/useRejectedEntries';

export function NotSavedScreen() {
  const { entries, retryEntries, discardEntries, watchCorrection } = useRejectedEntries();
  const [entriesToDiscard, setEntriesToDiscard] = useState<RejectedEntry[] | null>(null);

  return (
    <Screen title="Not saved" hasStatusBanner={false}>
      <ScreenList
        data={entries}
        keyExtractor={({ updatedAt }) => updatedAt}
        renderItem={({ item }) => (
          <RejectedEntryCard
            entry={item}
            onRetry={() => retryEntries([item])}
            onCorrect={() => watchCorrection(item)}
            onDiscard={() => setEntriesToDiscard([item])}
          />
        )}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="positive"
            title="Nothing to review"
            message="A change that can’t be saved to your account waits here, so it’s never lost."
          />
        }
      />
      {entries.length > 1 && (
        <ScreenFooter>
          <Button label="Retry all" onPress={() => retryEntries(entries)} />
          <Button
            variant="destructiveText"
            isCompact
            label="Discard all"
            onPress={() => setEntriesToDiscard(entries)}
          />
        </ScreenFooter>
      )}
      {entriesToDiscard && (
        <ConfirmSheet
          title={`Discard ${formatCount(entriesToDiscard.length, 'change')}?`}
          message="This can’t be undone. What’s already saved in your account stays as it is."
          actions={[
            {
              label: 'Discard',
              variant: 'destructive',
              onPress: () => discardEntries(entriesToDiscard),
            },
          ]}
          onClose={() => setEntriesToDiscard(null)}
        />
      )}
    </Screen>
  );
}
