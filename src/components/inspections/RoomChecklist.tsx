import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { createItemDraft, listUnchecked, type Room } from '@/domain/inspections/checklist';
import { getNextOrder } from '@/domain/records/ordering';
import { useSetCondition } from '@/hooks/inspections/useItemActions';
import { useServices } from '@/hooks/useServices';
import { ItemCard } from './ItemCard';

interface RoomChecklistProps {
  inspectionId: string;
  room: Room;
  isLocked: boolean;
}

export function RoomChecklist({ inspectionId, room, isLocked }: RoomChecklistProps) {
  const { navigate } = useNavigation();
  const { generateId } = useServices();
  const setCondition = useSetCondition();
  const uncheckedItems = listUnchecked(room.items);

  function addItem(): void {
    const fields = { room: room.name, item: '', order: getNextOrder(room.items) };
    navigate('InspectionItemForm', { item: createItemDraft(generateId(), inspectionId, fields) });
  }

  return (
    <>
      {room.items.map((item) => (
        <ItemCard key={item.id} item={item} isLocked={isLocked} />
      ))}
      {!isLocked && uncheckedItems.length > 0 && (
        <Button
          variant="secondary"
          icon={CheckCheck}
          label="Mark the rest good"
          onPress={() => setCondition(uncheckedItems, 'good')}
        />
      )}
      {!isLocked && (
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="text"
            icon={Plus}
            label="Add item"
            onPress={addItem}
            className="flex-1"
          />
          <Button
            isCompact
            variant="text"
            icon={Pencil}
            label="Edit room"
            onPress={() => navigate('RoomForm', { inspectionId, roomName: room.name })}
            className="flex-1"
          />
        </View>
      )}
    </>
  );
}
