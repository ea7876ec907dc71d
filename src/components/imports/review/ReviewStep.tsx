import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenContent';
import { ListCardSlice } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { ReviewEmptyState } from './ReviewEmptyState';
import { ReviewFooter } from './ReviewFooter';
import { ReviewNotices } from './ReviewNotices';
import { ReviewSummary } from './ReviewSummary';
import { ReviewToolbar } from './ReviewToolbar';

interface ReviewStepProps {
  fileName: string;
  state: ReviewState;
  onOpenColumns: () => void;
  onImport: () => void;
}

export function ReviewStep({ fileName, state, onOpenColumns, onImport }: ReviewStepProps) {
  const { visibleItems, assignees, applyChange, query, setQuery } = state;
  const [editedIndexes, setEditedIndexes] = useState<number[] | null>(null);
  const hasItems = state.review.items.length > 0;
  const searchButton = <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />;

  return (
    <Screen title="Review" isModal actions={hasItems && query === null && searchButton}>
      {query !== null && (
        <View className="px-4 pb-3">
          <SearchField
            label="Search rows"
            query={query}
            onSearch={setQuery}
            onClose={() => setQuery(null)}
          />
        </View>
      )}
      <ScreenList
        header={
          <>
            {query === null && (
              <>
                <ReviewSummary fileName={fileName} state={state} onOpenColumns={onOpenColumns} />
                <ReviewNotices state={state} onOpenColumns={onOpenColumns} />
              </>
            )}
            {hasItems && <ReviewToolbar state={state} onEdit={setEditedIndexes} />}
          </>
        }
        data={visibleItems}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item, index }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === visibleItems.length - 1}>
            <ItemRow
              item={item}
              assignees={assignees}
              applyChange={applyChange}
              onEdit={setEditedIndexes}
            />
          </ListCardSlice>
        )}
        ListEmptyComponent={<ReviewEmptyState state={state} onOpenColumns={onOpenColumns} />}
      />
      <ReviewFooter state={state} onImport={onImport} />
      {editedIndexes && (
        <ItemSheet state={state} indexes={editedIndexes} onClose={() => setEditedIndexes(null)} />
      )}
    </Screen>
  );
}
