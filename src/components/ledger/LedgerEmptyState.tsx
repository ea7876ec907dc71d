import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { ImportButton } from '@/components/imports/ImportLinks';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LedgerState } from '@/hooks/ledger/useLedger';

export function LedgerEmptyState({ isLoaded, hasTransactions, clearFilters }: LedgerState) {
  const { navigate } = useNavigation();

  if (!isLoaded) return <FirstLoad heights={[200, 320]} />;
  if (hasTransactions) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matching transactions"
        message="Try another tax year, or fewer filters."
      >
        <Button variant="secondary" label="Show all" onPress={clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Wallet}
      title="Start your books"
      message="Record rent and expenses as they happen, and tax season takes care of itself."
    >
      <Button
        icon={Plus}
        label="Add first transaction"
        onPress={() => navigate('TransactionForm')}
      />
      <ImportButton label="Import a statement" topic="statement" />
    </EmptyState>
  );
}
