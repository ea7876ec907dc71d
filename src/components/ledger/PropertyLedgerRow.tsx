import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useLedger } from '@/hooks/ledger/useLedger';
import type { Property } from '@/lib/api/types';

export function PropertyLedgerRow({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const { ledger, isLoaded, selection } = useLedger({ propertyId: property.id });
  return (
    <ListRow
      icon={Wallet}
      title="Accounting"
      detail={
        isLoaded
          ? `${formatCount(ledger.transactionCount, 'entry', 'entries')} this tax year`
          : 'Loading…'
      }
      onPress={() => navigate('Transactions', { selection })}
    />
  );
}
