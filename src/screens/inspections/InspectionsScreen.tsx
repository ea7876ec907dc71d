import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { InspectionCard } from '@/components/inspections/InspectionCard';
import { Screen } from '@/components/layout/Screen';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AddButton } from '@/components/ui/IconButton';
import { useInspections } from '@/hooks/inspections/useInspections';
import { useIsLoaded } from '@/hooks/records/useRecords';
import type { ScreenProps } from '@/navigation/routes';

export function InspectionsScreen({ route, navigation }: ScreenProps<'Inspections'>) {
  const propertyId = route.params?.propertyId;
  const inspections = useInspections(propertyId);
  const isLoaded = useIsLoaded('inspectionItems');
  const openForm = (): void =>
    navigation.navigate('InspectionForm', { draft: propertyId ? { propertyId } : {} });

  return (
    <Screen title="Inspections" actions={<AddButton label="New inspection" onPress={openForm} />}>
      <ScreenList
        data={isLoaded ? inspections : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InspectionCard inspection={item} />}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon={ClipboardCheck}
              title="No inspections yet"
              message="Walk through room by room, add photos, and get a PDF for both sides to sign."
            >
              <Button icon={Plus} label="Start an inspection" onPress={openForm} />
            </EmptyState>
          ) : (
            <FirstLoad heights={[116, 116]} />
          )
        }
      />
    </Screen>
  );
}
