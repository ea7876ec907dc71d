import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useFilteredLedger } from '@/hooks/ledger/useLedger';
import type { Property } from '@/lib/api/types';

export function PropertyLedgerRow({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const selection = useMemo(() => ({ propertyId: property.id }), [property.id]);
  const { ledger, isLoaded } = useFilteredLedger(selection);
  return (
    <ListRow
      icon={Wallet}
      title="Accounting"
      detail={
        isLoaded
          ? `${formatCount(ledger.transactionCount, 'transaction')} this tax year`
          : 'Loading…'
      }
      onPress={() => navigate('Transactions', { selection })}
    />
  );
}
