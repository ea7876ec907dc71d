import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { describeItem, describeMissingDetails } from '@/domain/imports/itemLabels';
import type { ImportItem } from '@/domain/imports/types';
import { formatMoney } from '@/domain/money/formatMoney';
import { useCountry } from '@/hooks/account/useProfile';
import type { ApplyChange, Assignees } from '@/hooks/imports/useImportReview';
import { useToday } from '@/hooks/useToday';
import { Checkbox } from './Checkbox';

interface ItemRowProps {
  item: ImportItem;
  assignees: Assignees;
  applyChange: ApplyChange;
  onEdit: (indexes: number[]) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  assignees,
  applyChange,
  onEdit,
}: ItemRowProps) {
  const { vocabulary } = useCountry();
  const { title, detail } = describeItem(item, assignees.getName(item), vocabulary, useToday());
  const isSelected = item.status === 'selected';
  const isInvalid = item.status === 'invalid';
  const isPayment = item.type !== 'property';
  const missingDetails = isSelected ? describeMissingDetails(item) : null;
  const textColor = isSelected ? 'foreground' : 'muted';

  return (
    <View className="flex-row">
      <Checkbox
        label={`Import ${title}`}
        isChecked={isSelected}
        isDisabled={isInvalid}
        onChange={(isChecked) => applyChange([item.index], { isSelected: isChecked })}
      />
      <Pressable
        role="button"
        disabled={isInvalid}
        onPress={() => onEdit([item.index])}
        className="-ml-1.5 flex-1 gap-0.5 py-3 active:opacity-60"
      >
        <View className="flex-row items-start gap-2">
          <Text variant="bodyMedium" color={textColor} numberOfLines={4} className="flex-1">
            {title}
          </Text>
          <Figure color={isSelected && isPayment && item.amountCents > 0 ? 'positive' : textColor}>
            {formatMoney(item.amountCents, assignees.getCurrency(item), {
              showCents: isPayment,
              showPlus: isPayment,
            })}
          </Figure>
        </View>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {detail}
        </Text>
        {item.remark !== null && (
          <Text variant="label" color={isInvalid ? 'negative' : 'primary'}>
            {item.remark}
          </Text>
        )}
        {missingDetails !== null && (
          <Text variant="label" color="accent-text">
            {missingDetails}
          </Text>
        )}
      </Pressable>
    </View>
  );
});
