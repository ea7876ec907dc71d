import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';
import { getCategoryIcon } from '@/components/ledger/categoryIcons';
import { CategorySheet } from '@/components/ledger/CategorySheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { groupBy } from '@/domain/arrays';
import { getItemKind, listSimilarIndexes } from '@/domain/imports/items';
import { formatItemCount } from '@/domain/imports/labels';
import type { ItemChange } from '@/domain/imports/review';
import type { ImportItem } from '@/domain/imports/types';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { capitalizeText, formatCount } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import type { TransactionKind } from '@/lib/api/types';
import { AssigneeSheet } from './AssigneeSheet';
import { Checkbox } from './Checkbox';

/** Returns null if values differ. */
function getCommonValue(values: readonly string[]): string | null {
  return values.every((value) => value === values[0]) ? values[0] : null;
}

function getCommonCategories(items: readonly ImportItem[]): Map<TransactionKind, string | null> {
  const transactions = items.filter((item) => item.type === 'transaction');
  return new Map(
    [...groupBy(transactions, getItemKind)].map(([kind, group]) => [
      kind,
      getCommonValue(group.map(({ category }) => category)),
    ]),
  );
}

function describeValue(label: string | null): string {
  return label === null ? 'Various' : label || 'Not chosen';
}

interface ItemSheetProps {
  state: ReviewState;
  indexes: number[];
  onClose: () => void;
}

/** Edits many rows, or one row and by default the rows like it. Each choice applies at once. */
export function ItemSheet({ state, indexes, onClose }: ItemSheetProps) {
  const allItems = state.review.items;
  const items = indexes.map((index) => allItems[index]);
  const [similarIndexes] = useState(() =>
    items.length === 1 ? listSimilarIndexes(allItems, items[0]) : [],
  );
  const [includesSimilar, setIncludesSimilar] = useState(true);
  const [openField, setOpenField] = useState<'assignee' | TransactionKind | null>(null);
  const { vocabulary } = useCountry();

  const isSelected = items[0].status === 'selected';
  const isOwnerChoice = items[0].type === 'property';
  const assigneeName = getCommonValue(items.map((item) => state.assignees.getName(item) ?? ''));
  const categoriesByKind = getCommonCategories(items);

  function changeRows(change: ItemChange): void {
    state.applyChange(includesSimilar ? [...indexes, ...similarIndexes] : indexes, change);
  }

  function toggleSelection(): void {
    onClose();
    changeRows({ isSelected: !isSelected });
  }

  // One sheet shows at a time, because two modal siblings hide each other from a screen reader.
  const closeField = () => setOpenField(null);
  if (openField === 'assignee')
    return (
      <AssigneeSheet
        items={items}
        assignees={state.assignees}
        onChange={changeRows}
        onClose={closeField}
      />
    );
  if (openField) {
    return (
      <CategorySheet
        kind={openField}
        value={categoriesByKind.get(openField) ?? ''}
        onChange={(category) => changeRows({ kind: openField, category })}
        onClose={closeField}
      />
    );
  }

  return (
    <Sheet
      title={
        (items.length === 1 && items[0].title) || formatItemCount(items.length, state.preview.kind)
      }
      onClose={onClose}
    >
      {similarIndexes.length > 0 && (
        <View className="rounded-xl bg-inset px-2 py-0.5">
          <Checkbox
            label={`Also change ${formatCount(similarIndexes.length, 'row')} like this`}
            isLabelVisible
            isChecked={includesSimilar}
            onChange={setIncludesSimilar}
          />
        </View>
      )}
      <View>
        <ListRow
          icon={isOwnerChoice ? User : Building2}
          title={isOwnerChoice ? 'Owner' : 'Property'}
          detail={describeValue(assigneeName)}
          onPress={() => setOpenField('assignee')}
        />
        {[...categoriesByKind].map(([kind, category]) => (
          <ListRow
            key={kind}
            icon={getCategoryIcon(category ?? '')}
            title={`${capitalizeText(kind)} category`}
            detail={describeValue(category && getCategoryLabel(category, vocabulary))}
            onPress={() => setOpenField(kind)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={isSelected ? 'Leave out' : 'Include'}
          className="flex-1"
          onPress={toggleSelection}
        />
        <Button label="Done" className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
