import Pencil from 'lucide-react-native/icons/pencil';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { PropertyHero } from '@/components/photos/PropertyHero';
import { MonthlyFigures } from '@/components/properties/MonthlyFigures';
import { OwnerHistory } from '@/components/properties/OwnerHistory';
import { PropertyLinks } from '@/components/properties/PropertyLinks';
import { PropertyValueCard } from '@/components/properties/PropertyValueCard';
import { SaleFigures } from '@/components/properties/SaleFigures';
import { IconButton } from '@/components/ui/IconButton';
import { isHeld } from '@/domain/portfolio/figures';
import type { ScreenProps } from '@/navigation/routes';

export function PropertyDetailScreen({ route, navigation }: ScreenProps<'PropertyDetail'>) {
  return (
    <RecordGate collection="properties" id={route.params.propertyId}>
      {(property) => (
        <Screen
          title={property.name}
          actions={
            <IconButton
              icon={Pencil}
              label="Edit property"
              onPress={() => navigation.navigate('PropertyForm', { draft: property })}
            />
          }
        >
          <ScreenScroll>
            <PropertyHero property={property} />
            <PropertyValueCard property={property} />
            {isHeld(property) ? (
              <MonthlyFigures property={property} />
            ) : (
              <SaleFigures property={property} />
            )}
            <PropertyLinks property={property} />
            <OwnerHistory property={property} />
          </ScreenScroll>
        </Screen>
      )}
    </RecordGate>
  );
}
