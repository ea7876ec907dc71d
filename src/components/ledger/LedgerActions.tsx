import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { AddButton, IconButton } from '@/components/ui/IconButton';
import type { LedgerState } from '@/hooks/ledger/useLedger';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ExportSheet } from './ExportSheet';

/** The header buttons of a transaction list. A new transaction starts from the list's filters. */
export function LedgerActions(state: LedgerState) {
  const { hasTransactions, isLoaded, ledger, query, setQuery } = state;
  const { propertyId, kind = 'expense' } = state.selection;
  const { navigate } = useNavigation();
  const exportSheet = useDisclosure();

  return (
    <>
      {hasTransactions && query === null && (
        <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
      )}
      {hasTransactions && (
        <IconButton
          icon={Share}
          label="Export"
          isDisabled={!isLoaded || ledger.transactionCount === 0}
          onPress={exportSheet.open}
        />
      )}
      <AddButton
        label="Add transaction"
        onPress={() =>
          navigate('TransactionForm', { draft: propertyId ? { kind, propertyId } : { kind } })
        }
      />
      {exportSheet.isOpen && <ExportSheet state={state} onClose={exportSheet.close} />}
    </>
  );
}
