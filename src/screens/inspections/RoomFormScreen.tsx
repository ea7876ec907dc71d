import { TextFormSheet } from '@/components/forms/TextFormSheet';
import { defineUniqueNameField } from '@/domain/forms/fields';
import { createItemDraft, listDefaultFields, type ItemDraft } from '@/domain/inspections/checklist';
import { SUGGESTED_ROOMS } from '@/domain/inspections/templates';
import { getNextOrder } from '@/domain/records/ordering';
import { buildWrite, type RecordOperation, type Write } from '@/domain/records/writes';
import { useInspectionItems } from '@/hooks/inspections/useInspections';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

function buildItemWrites(operation: RecordOperation, items: readonly ItemDraft[]): Write[] {
  return items.map((item) => buildWrite(operation, 'inspectionItems', item));
}

export function RoomFormScreen({ route }: ScreenProps<'RoomForm'>) {
  const { inspectionId, roomName } = route.params;
  const { generateId } = useServices();
  const items = useInspectionItems(inspectionId);
  const saveWrites = useSaveWrites();
  const roomItems = items.filter(({ room }) => room === roomName);
  const takenNames = items.map(({ room }) => room).filter((room) => room !== roomName);

  function addRoom(room: string): Promise<boolean> {
    const newItems = listDefaultFields([room], getNextOrder(items)).map((fields) =>
      createItemDraft(generateId(), inspectionId, fields),
    );
    return saveWrites(buildItemWrites('save', newItems), { message: `${room} added` });
  }

  const renameRoom = (room: string): Promise<boolean> =>
    saveWrites(
      buildItemWrites(
        'save',
        roomItems.map((item) => ({ ...item, room })),
      ),
    );
  const deleteRoom = (): Promise<boolean> =>
    saveWrites(buildItemWrites('delete', roomItems), {
      message: `${roomName} deleted`,
      undoWrites: buildItemWrites('save', roomItems),
    });

  return (
    <TextFormSheet
      title={roomName ? 'Edit room' : 'New room'}
      submitLabel="Save room"
      label="Name"
      schema={defineUniqueNameField('room', takenNames)}
      initialText={roomName}
      suggestions={roomName ? [] : SUGGESTED_ROOMS.filter((name) => !takenNames.includes(name))}
      onSave={roomName ? renameRoom : addRoom}
      onDelete={roomName ? (editor) => editor.closeAfter(deleteRoom) : undefined}
    />
  );
}
