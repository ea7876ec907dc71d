import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { formatDueDate, getDueStatus } from '@/domain/bills/labels';
import type { DueBill } from '@/domain/bills/schedule';
import { toCents } from '@/domain/money/cents';
import { formatCount, joinDetails } from '@/domain/text';
import type { AttentionItem } from '@/hooks/dashboard/attentionItem';
import { useMaskedMoney } from '@/hooks/dashboard/useMaskedMoney';
import { useToday } from '@/hooks/useToday';
import { useDueBills } from './useDueBills';

const GROUPS = [
  { status: 'overdue', label: 'overdue', tone: 'negative' },
  { status: 'dueSoon', label: 'due soon', tone: 'accent' },
] as const;

export function useBillAttentionItems(): AttentionItem[] {
  const { navigate } = useNavigation();
  const dueBills = useDueBills() ?? [];
  const formatAmount = useMaskedMoney();
  const today = useToday();

  const describeBill = ({ bill, currency, dueDate }: DueBill): string =>
    joinDetails(
      formatAmount(toCents(bill.amount), { currency }),
      `due ${formatDueDate(dueDate, today)}`,
    );

  return GROUPS.flatMap(({ status, label, tone }) => {
    const group = dueBills.filter((dueBill) => getDueStatus(dueBill, today) === status);
    if (group.length === 0) return [];
    const payees = group.map(({ bill }) => bill.payee).join(', ');
    return {
      key: `bills-${status}`,
      icon: ReceiptText,
      tone,
      title: `${group.length === 1 ? payees : formatCount(group.length, 'bill')} ${label}`,
      detail: group.length === 1 ? describeBill(group[0]) : payees,
      onPress: () => navigate('Tabs', { screen: 'Accounting', params: { view: 'bills' } }),
    };
  });
}
