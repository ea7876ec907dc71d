import Lock from 'lucide-react-native/icons/lock';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { maskAccountNumber } from '@/domain/bills/labels';
import type { RecurringBill } from '@/lib/api/types';

// Below this width, in points at the default text size, only the icon fits in a bill's row.
const MIN_LABELLED_WIDTH = 384;

export function BankingButton({ bill, onPress }: { bill: RecurringBill; onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  const accessibilityLabel = `Banking details of ${bill.payee}`;

  if (width / fontScale < MIN_LABELLED_WIDTH)
    return (
      <IconButton icon={Lock} variant="neutral" label={accessibilityLabel} onPress={onPress} />
    );
  return (
    <Chip
      role="button"
      variant="inset"
      icon={Lock}
      label={maskAccountNumber(bill.accountNumber)}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
