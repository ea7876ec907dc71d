import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDueBills } from '@/hooks/bills/useDueBills';
import { useMarkPaid } from '@/hooks/bills/useMarkPaid';
import { useUnlock } from '@/hooks/bills/useUnlock';
import { useRecord } from '@/hooks/records/useRecords';
import { useDisclosure } from '@/hooks/useDisclosure';
import { BankingSheet } from './BankingSheet';
import { BillCard } from './BillCard';
import { BillTotalsCard } from './BillTotalsCard';
import { NoLockPrompt } from './NoLockPrompt';

export function BillList({ onAdd }: { onAdd: () => void }) {
  const dueBills = useDueBills();
  const markPaid = useMarkPaid();
  const sheet = useDisclosure();
  const unlock = useUnlock(sheet.open);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBill = useRecord('recurringBills', selectedId);

  function showDetails(billId: string): void {
    setSelectedId(billId);
    if (unlock.isUnlocked) sheet.open();
    else void unlock.requestUnlock();
  }

  return (
    <>
      <ScreenList
        header={dueBills && dueBills.length > 0 && <BillTotalsCard dueBills={dueBills} />}
        data={dueBills ?? []}
        keyExtractor={({ bill }) => bill.id}
        renderItem={({ item }) => (
          <BillCard
            dueBill={item}
            onShowDetails={() => showDetails(item.bill.id)}
            onMarkPaid={() => markPaid(item)}
          />
        )}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          dueBills ? (
            <EmptyState
              icon={ReceiptText}
              title="Never miss a bill"
              message="Add what you pay regularly, then record each payment with one tap."
            >
              <Button icon={Plus} label="Add first bill" onPress={onAdd} />
            </EmptyState>
          ) : (
            <FirstLoad heights={[72, 130, 130]} />
          )
        }
      />
      {sheet.isOpen && selectedBill && (
        <BankingSheet bill={selectedBill} unlock={unlock} onClose={sheet.close} />
      )}
      <NoLockPrompt unlock={unlock} />
    </>
  );
}
