import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BANKING_FIELDS, getBankingLabels } from '@/domain/bills/labels';
import { useCountry } from '@/hooks/account/useProfile';
import type { Unlock } from '@/hooks/bills/useUnlock';
import type { RecurringBill } from '@/lib/api/types';
import { LockedDetails } from './LockedDetails';

interface BankingSheetProps {
  bill: RecurringBill;
  unlock: Unlock;
  onClose: () => void;
}

function CopyableDetails({ bill }: { bill: RecurringBill }) {
  const labels = { ...getBankingLabels(useCountry().code), amount: 'Amount' };
  const fields = [...BANKING_FIELDS, 'amount' as const].filter((field) => bill[field] !== '');
  const [copiedField, setCopiedField] = useState<string>();

  async function copyField(field: keyof typeof labels): Promise<void> {
    if (await setStringAsync(bill[field])) setCopiedField(field);
  }

  return fields.map((field) => (
    <View key={field} className="flex-row items-center gap-3 rounded-xl bg-inset py-2 pl-3">
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {labels[field]}
        </Text>
        <Text variant="bodyStrong">{bill[field]}</Text>
      </View>
      <Button
        variant="text"
        isCompact
        icon={field === copiedField ? Check : Copy}
        label={field === copiedField ? 'Copied' : 'Copy'}
        accessibilityLabel={`${field === copiedField ? 'Copied' : 'Copy'} ${labels[field]}`}
        onPress={() => copyField(field)}
      />
    </View>
  ));
}

export function BankingSheet({ bill, unlock, onClose }: BankingSheetProps) {
  return (
    <Sheet title={`Pay ${bill.payee}`} onClose={onClose}>
      {unlock.isUnlocked ? (
        <CopyableDetails bill={bill} />
      ) : (
        <LockedDetails onUnlock={unlock.requestUnlock} />
      )}
      <Text variant="caption" color="muted">
        These details hide again when you leave Deedbook.
      </Text>
    </Sheet>
  );
}
