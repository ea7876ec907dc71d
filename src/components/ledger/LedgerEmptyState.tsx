import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { ImportButton } from '@/components/imports/ImportLinks';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatches } from '@/components/ui/NoMatches';
import type { LedgerState } from '@/hooks/ledger/useLedger';

export function LedgerEmptyState({ isLoaded, hasTransactions, clearFilters }: LedgerState) {
  const { navigate } = useNavigation();

  if (!isLoaded) return <FirstLoad heights={[200, 320]} />;
  if (hasTransactions) {
    return (
      <NoMatches
        title="No matching transactions"
        message="Try another tax year, or fewer filters."
        onShowAll={clearFilters}
      />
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
