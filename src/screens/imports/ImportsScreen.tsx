import { ImportBatchRow } from '@/components/imports/ImportBatchRow';
import { ImportStart } from '@/components/imports/ImportStart';
import { Screen } from '@/components/layout/Screen';
import { ScreenList, ScreenScroll } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { ListCardSlice } from '@/components/ui/Card';
import { ListHeading } from '@/components/ui/Section';
import { compareStrings } from '@/domain/arrays';
import { useIsLoaded, useRecords } from '@/hooks/records/useRecords';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

export function ImportsScreen({ route }: ScreenProps<'Imports'>) {
  // Recognising duplicates and undoing both need every transaction.
  const isLoaded = useIsLoaded('transactions');
  const isOnline = useIsOnline();
  const batches = [...useRecords('importBatches')].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );

  return (
    <Screen title="Import" hasStatusBanner={isOnline}>
      {isLoaded ? (
        <ScreenList
          header={
            <>
              <ImportStart initialTopic={route.params?.topic ?? 'statement'} />
              {batches.length > 0 && <ListHeading title="Past imports" />}
            </>
          }
          data={batches}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListCardSlice isFirst={index === 0} isLast={index === batches.length - 1}>
              <ImportBatchRow batch={item} />
            </ListCardSlice>
          )}
        />
      ) : (
        <ScreenScroll>
          <FirstLoad heights={[280, 130]} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
