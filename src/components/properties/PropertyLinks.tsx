import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import KeyRound from 'lucide-react-native/icons/key-round';
import { PropertyBookingsRow } from '@/components/bookings/PropertyBookingsRow';
import { InspectionsRow } from '@/components/inspections/InspectionsRow';
import { PropertyLedgerRow } from '@/components/ledger/PropertyLedgerRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { VaultRow } from '@/components/vault/VaultRow';
import { formatDate } from '@/domain/dates/formatDate';
import { isHeld } from '@/domain/portfolio/figures';
import { useValuations } from '@/hooks/properties/useProperties';
import type { Property } from '@/lib/api/types';

export function PropertyLinks({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const propertyId = property.id;
  const latestValuation = useValuations(propertyId).at(0);

  return (
    <>
      <ListCard>
        <PropertyLedgerRow property={property} />
        <PropertyBookingsRow propertyId={propertyId} />
        <VaultRow propertyId={propertyId} />
        <InspectionsRow propertyId={propertyId} />
      </ListCard>
      <ListCard>
        <ListRow
          icon={ChartLine}
          title="Value history"
          detail={
            latestValuation
              ? `Last valued ${formatDate(latestValuation.date)}`
              : 'No valuations yet'
          }
          onPress={() => navigate('ValueHistory', { propertyId })}
        />
        <ListRow
          icon={KeyRound}
          title={isHeld(property) ? 'Mark as sold' : 'Sale details'}
          detail={
            isHeld(property) ? 'Keeps its history in your reports' : 'Change or cancel the sale'
          }
          onPress={() => navigate('SaleForm', { propertyId })}
        />
      </ListCard>
    </>
  );
}
