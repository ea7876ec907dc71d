import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listBulkSelectableItems, type ItemFilter } from '@/domain/imports/items';
import type { ImportItem } from '@/domain/imports/types';
import { groupDigits } from '@/domain/text';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import { Checkbox } from './Checkbox';

interface ReviewToolbarProps {
  state: ReviewState;
  onEdit: (indexes: number[]) => void;
}

const getIndex = ({ index }: ImportItem): number => index;

/** The filter, and the actions on all the rows that the filter and the search leave. */
export function ReviewToolbar({ state, onEdit }: ReviewToolbarProps) {
  const { visibleItems, incompleteCount, filter, setFilter, applyChange } = state;
  const selectedItems = visibleItems.filter(({ status }) => status === 'selected');
  const hasSelection = selectedItems.length > 0;
  const toggledItems = hasSelection ? selectedItems : listBulkSelectableItems(visibleItems, filter);

  return (
    <>
      <SegmentedControl<ItemFilter>
        label="Rows"
        options={[
          { value: 'all', label: 'All' },
          { value: 'incomplete', label: 'To do', badgeCount: incompleteCount },
          { value: 'excluded', label: 'Left out' },
        ]}
        value={filter}
        onChange={setFilter}
      />
      {toggledItems.length > 0 && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between pl-4">
          <Checkbox
            label={hasSelection ? 'Untick all' : 'Tick all'}
            isLabelVisible
            isChecked={hasSelection}
            onChange={(isSelected) => applyChange(toggledItems.map(getIndex), { isSelected })}
          />
          {hasSelection && (
            <Button
              variant="text"
              isCompact
              icon={Pencil}
              label={`Edit ${groupDigits(selectedItems.length)} ticked`}
              onPress={() => onEdit(selectedItems.map(getIndex))}
            />
          )}
        </View>
      )}
    </>
  );
}
