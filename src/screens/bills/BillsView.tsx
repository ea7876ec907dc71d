import { useNavigation } from '@react-navigation/native';
import { BillList } from '@/components/bills/BillList';
import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { AddButton } from '@/components/ui/IconButton';

export function BillsView() {
  const { navigate } = useNavigation();
  const openForm = (): void => navigate('BillForm');
  return (
    <AccountingFrame view="bills" actions={<AddButton label="Add bill" onPress={openForm} />}>
      <BillList onAdd={openForm} />
    </AccountingFrame>
  );
}
