import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { LARGE_EXPENSE_CENTS } from '@/domain/accountantPack/checklist';
import type { AccountantPack } from '@/domain/accountantPack/pack';
import { describeTransaction } from '@/domain/accountantPack/receiptFiles';
import { sumBy } from '@/domain/arrays';
import { formatMonth } from '@/domain/dates/formatDate';
import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount } from '@/domain/text';
import { useReportContext } from '@/hooks/reports/useReportContext';
import { usePackChecklist } from './useAccountantPack';

export interface CheckItem {
  key: string;
  title: string;
  detail: string;
  /** Opens the screen that resolves the item. */
  onPress: () => void;
}

/** A check passes when it has no items. */
export interface Check {
  key: string;
  icon: LucideIcon;
  title: string;
  passedTitle: string;
  hint: string;
  actionLabel: string;
  items: CheckItem[];
}

export function useChecks(pack: AccountantPack): Check[] {
  const { navigate } = useNavigation();
  const context = useReportContext();
  const { bond } = context.country.vocabulary;
  const { missingRent, unreviewedBookings, missingInterest, expensesWithoutReceipt } =
    usePackChecklist(pack);

  const bookingCount = sumBy(unreviewedBookings, (bookings) => bookings.bookingCount);
  const interestMonthCount = sumBy(missingInterest, ({ months }) => months.length);
  const thresholds = pack.summaries.map(({ currency }) =>
    formatMoney(LARGE_EXPENSE_CENTS[currency], currency),
  );

  return [
    {
      key: 'rent',
      icon: House,
      title: `${formatCount(missingRent.length, 'month')} with no rent`,
      passedTitle: 'No rent missing',
      hint: 'Skip any that were vacant, or were paid in another month.',
      actionLabel: 'Add',
      items: missingRent.map(({ property, date }) => ({
        key: `${property.id}:${date}`,
        title: formatMonth(date),
        detail: property.name,
        onPress: () =>
          navigate('TransactionForm', {
            draft: { kind: 'income', propertyId: property.id, date, amount: property.monthlyRent },
          }),
      })),
    },
    {
      key: 'bookings',
      icon: BedDouble,
      title: `${formatCount(bookingCount, 'booking')} not reviewed`,
      passedTitle: 'No bookings to review',
      hint: 'Only confirmed stays count.',
      actionLabel: 'Review',
      items: unreviewedBookings.map((bookings) => ({
        key: bookings.property.id,
        title: bookings.property.name,
        detail: formatCount(bookings.bookingCount, 'booking'),
        onPress: () => navigate('PropertyBookings', { propertyId: bookings.property.id }),
      })),
    },
    {
      key: 'interest',
      icon: Landmark,
      title: `${formatCount(interestMonthCount, 'month')} with no ${bond} interest`,
      passedTitle: `No ${bond} interest missing`,
      hint: 'Usually the largest deduction.',
      actionLabel: 'Add',
      items: missingInterest.map(({ property, months }) => ({
        key: property.id,
        title: property.name,
        detail: formatCount(months.length, 'month'),
        onPress: () => navigate('BondInterestForm', { propertyId: property.id, months }),
      })),
    },
    {
      key: 'receipts',
      icon: Paperclip,
      title: `${formatCount(expensesWithoutReceipt.length, 'large expense')} with no receipt`,
      passedTitle: 'No large expense needs a receipt',
      hint: `From ${thresholds.join(' or ')} upwards.`,
      actionLabel: 'Attach',
      items: expensesWithoutReceipt.map((transaction) => ({
        key: transaction.id,
        ...describeTransaction(transaction, context),
        onPress: () => navigate('TransactionForm', { draft: transaction }),
      })),
    },
  ];
}
