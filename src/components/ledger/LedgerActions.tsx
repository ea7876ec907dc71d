import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { AddButton, IconButton } from '@/components/ui/IconButton';
import type { LedgerState } from '@/hooks/ledger/useLedger';

/** The header buttons of a transaction list. A new transaction starts from the list's filters. */
export function LedgerActions({
  selection: { propertyId, kind = 'expense' },
  hasTransactions,
  query,
  setQuery,
}: LedgerState) {
  const { navigate } = useNavigation();
  return (
    <>
      {hasTransactions && query === null && (
        <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
      )}
      <AddButton
        label="Add transaction"
        onPress={() =>
          navigate('TransactionForm', { draft: propertyId ? { kind, propertyId } : { kind } })
        }
      />
    </>
  );
}
