import { useMemo, useState } from 'react';
import {
  listRooms,
  listUnchecked,
  type ItemDraft,
  type Room,
} from '@/domain/inspections/checklist';

interface RoomSelection {
  rooms: Room[];
  room?: Room;
  nextRoom?: Room;
  selectRoom: (room: Room) => void;
}

/** Starts at the first room with unchecked items. */
export function useRoomSelection(items: readonly ItemDraft[]): RoomSelection {
  const rooms = useMemo(() => listRooms(items), [items]);
  const [selectedRoom, selectRoom] = useState(() =>
    rooms.find((room) => listUnchecked(room.items).length > 0),
  );

  // A room is matched by its items, so the selection follows a rename.
  const selectedIds = new Set(selectedRoom?.items.map(({ id }) => id));
  const index = Math.max(
    0,
    rooms.findIndex((room) => room.items.some(({ id }) => selectedIds.has(id))),
  );
  return { rooms, room: rooms.at(index), nextRoom: rooms.at(index + 1), selectRoom };
}
