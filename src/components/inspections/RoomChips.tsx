import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { listUnchecked, type Room } from '@/domain/inspections/checklist';

// Keeps the previous chip in view.
const SCROLL_MARGIN = 128;

interface RoomChipsProps {
  rooms: Room[];
  selectedRoom?: Room;
  onSelect: (room: Room) => void;
  onAdd?: () => void;
}

export function RoomChips({ rooms, selectedRoom, onSelect, onAdd }: RoomChipsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByName, setOffsetsByName] = useState(new Map<string, number>());
  const selectedOffset = offsetsByName.get(selectedRoom?.name ?? '') ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={scrollRef}>
      {rooms.map((room) => {
        const isChecked = listUnchecked(room.items).length === 0;
        const idleVariant = isChecked ? 'active' : 'surface';
        return (
          <View
            key={room.name}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByName((offsets) => new Map(offsets).set(room.name, layout.x))
            }
          >
            <Chip
              label={room.name}
              accessibilityLabel={isChecked ? `${room.name}, all checked` : room.name}
              icon={isChecked ? Check : undefined}
              variant={room === selectedRoom ? 'selected' : idleVariant}
              onPress={() => onSelect(room)}
            />
          </View>
        );
      })}
      {onAdd && (
        <Chip role="button" variant="active" icon={Plus} label="Add room" onPress={onAdd} />
      )}
    </ChipRow>
  );
}
