import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { TaxScope } from '@/domain/tax/ownerSummary';
import { formatCount, joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useMissingInterest } from '@/hooks/tax/useTaxSummaries';
import { useDisclosure } from '@/hooks/useDisclosure';

const COLLAPSED_ROW_COUNT = 3;

export function MissingInterestCard({ scope }: { scope: TaxScope }) {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();
  const missingInterest = useMissingInterest(scope);
  const expansion = useDisclosure();
  const visibleRows = expansion.isOpen
    ? missingInterest
    : missingInterest.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = missingInterest.length - visibleRows.length;

  if (missingInterest.length === 0) return null;
  return (
    <ListCard>
      {visibleRows.map(({ property, months }) => (
        <ListRow
          key={property.id}
          icon={Landmark}
          tone="accent"
          title={`Add ${vocabulary.bond} interest`}
          detail={joinDetails(property.name, `${formatCount(months.length, 'month')} missing`)}
          onPress={() => navigate('BondInterestForm', { propertyId: property.id, months })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={`Show ${hiddenCount} more`}
          onPress={expansion.open}
        />
      )}
    </ListCard>
  );
}
