import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import {
  formatCondition,
  isWorse,
  MAX_ITEM_PHOTO_COUNT,
  type ItemDraft,
} from '@/domain/inspections/checklist';
import { useAddItemPhotos, useSetCondition } from '@/hooks/inspections/useItemActions';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';
import { CONDITION_TONES, ConditionPicker } from './ConditionPicker';
import { ItemPhotos } from './ItemPhotos';

function ItemActions({ item }: { item: ItemDraft }) {
  const { navigate } = useNavigation();
  const flow = useWriteDisclosure();
  const addPhotos = useAddItemPhotos(item);
  const remainingCount = MAX_ITEM_PHOTO_COUNT - item.photoIds.length;

  return (
    <View className="-my-2 -mr-2 flex-row">
      <IconButton
        icon={Pencil}
        variant="plain"
        label={`Edit ${item.item}`}
        onPress={() => navigate('InspectionItemForm', { item })}
      />
      <IconButton
        icon={Camera}
        variant="plain"
        label={`Add photo of ${item.item}`}
        isDisabled={remainingCount <= 0}
        onPress={flow.open}
      />
      {flow.isOpen && (
        <AddFileFlow
          title={item.item}
          purpose="photo"
          maxCount={remainingCount}
          onAdd={addPhotos}
          onClose={flow.close}
        />
      )}
    </View>
  );
}

export const ItemCard = memo(function ItemCard({
  item,
  isLocked,
}: {
  item: ItemDraft;
  isLocked: boolean;
}) {
  const setCondition = useSetCondition();
  const { condition, moveInCondition, note, photoIds } = item;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyMedium">{item.item}</Text>
          {moveInCondition && (
            <Text variant="caption" color="muted">
              {`At move-in: ${formatCondition(moveInCondition)}`}
              {isWorse(item) && (
                <Text variant="captionStrong" color="negative">
                  {' · Worse'}
                </Text>
              )}
            </Text>
          )}
        </View>
        {isLocked ? (
          <Badge
            label={formatCondition(condition)}
            tone={condition ? CONDITION_TONES[condition] : 'neutral'}
          />
        ) : (
          <ItemActions item={item} />
        )}
      </View>
      {!isLocked && (
        <ConditionPicker
          label={item.item}
          value={condition}
          onChange={(value) => setCondition([item], value)}
        />
      )}
      {note ? <Text>{note}</Text> : null}
      {photoIds.length > 0 && <ItemPhotos item={item} />}
    </Card>
  );
});
