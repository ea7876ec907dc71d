import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { InspectionProgress } from '@/components/inspections/InspectionProgress';
import {
  InspectionSheet,
  MissingPhotosSheet,
  type InspectionSheetName,
} from '@/components/inspections/InspectionSheets';
import { RoomChecklist } from '@/components/inspections/RoomChecklist';
import { RoomChips } from '@/components/inspections/RoomChips';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/dates/formatDate';
import { getInspectionTitle, listUnchecked } from '@/domain/inspections/checklist';
import { joinDetails } from '@/domain/text';
import { useInspectionPdf } from '@/hooks/inspections/useInspectionPdf';
import { useInspectionItems } from '@/hooks/inspections/useInspections';
import { useRoomSelection } from '@/hooks/inspections/useRoomSelection';
import { useRecord } from '@/hooks/records/useRecords';
import type { Inspection } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function InspectionDetail({ inspection }: { inspection: Inspection }) {
  const { navigate } = useNavigation();
  const property = useRecord('properties', inspection.propertyId);
  const items = useInspectionItems(inspection.id);
  const { rooms, room, nextRoom, selectRoom } = useRoomSelection(items);
  const pdf = useInspectionPdf(inspection, items);
  const [sheetName, setSheetName] = useState<InspectionSheetName | null>(null);
  const isLocked = inspection.status === 'completed';
  const addRoom = (): void => navigate('RoomForm', { inspectionId: inspection.id });

  function getMainAction(): ButtonProps {
    if (isLocked || pdf.isPreparing)
      return {
        label: 'Download PDF',
        icon: FileDown,
        isLoading: pdf.isPreparing,
        onPress: pdf.downloadPdf,
      };
    if (nextRoom && listUnchecked(items).length > 0)
      return { label: `Next: ${nextRoom.name}`, onPress: () => selectRoom(nextRoom) };
    return { label: 'Complete inspection', onPress: () => setSheetName('complete') };
  }

  return (
    <Screen
      title={getInspectionTitle(inspection)}
      actions={
        <IconButton icon={Ellipsis} label="More actions" onPress={() => setSheetName('menu')} />
      }
    >
      <View className="gap-3 px-4 pb-3">
        {isLocked && (
          <Notice
            tone="positive"
            icon={Lock}
            message="Completed and locked"
            action={{ label: 'Reopen', onPress: () => setSheetName('reopen') }}
          />
        )}
        <InspectionProgress
          caption={joinDetails(property?.name, formatDate(inspection.date))}
          items={items}
        />
        <RoomChips
          rooms={rooms}
          selectedRoom={room}
          onSelect={selectRoom}
          onAdd={isLocked ? undefined : addRoom}
        />
      </View>
      <ScreenScroll key={room?.name}>
        {room ? (
          <RoomChecklist inspectionId={inspection.id} room={room} isLocked={isLocked} />
        ) : (
          <EmptyState
            icon={DoorOpen}
            title="No rooms"
            message="Each room you add starts with its usual items."
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button {...getMainAction()} />
      </ScreenFooter>
      {sheetName && (
        <InspectionSheet
          name={sheetName}
          inspection={inspection}
          items={items}
          pdf={pdf}
          onOpen={setSheetName}
          onClose={() => setSheetName(null)}
        />
      )}
      {pdf.missingPhotoCount > 0 && <MissingPhotosSheet pdf={pdf} />}
    </Screen>
  );
}

export function InspectionScreen({ route }: ScreenProps<'Inspection'>) {
  return (
    <RecordGate collection="inspections" id={route.params.inspectionId}>
      {(inspection) => <InspectionDetail inspection={inspection} />}
    </RecordGate>
  );
}
