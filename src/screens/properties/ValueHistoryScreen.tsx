import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { ValuationList } from '@/components/properties/ValuationList';
import { AddButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/navigation/routes';

export function ValueHistoryScreen({ route, navigation }: ScreenProps<'ValueHistory'>) {
  const { propertyId } = route.params;
  return (
    <Screen
      title="Value history"
      actions={
        <AddButton
          label="Add valuation"
          onPress={() => navigation.navigate('ValuationForm', { propertyId })}
        />
      }
    >
      <RecordGate collection="properties" id={propertyId}>
        {(property) => <ValuationList property={property} />}
      </RecordGate>
    </Screen>
  );
}
