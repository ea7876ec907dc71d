import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo } from 'react';
import { View } from 'react-native';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { AmountRow } from '@/components/ui/AmountRow';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDayAndMonth } from '@/domain/dates/formatDate';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { getSignedCents } from '@/domain/ledger/ledger';
import { formatMoney } from '@/domain/money/formatMoney';
import { joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useIsPending, useRecord } from '@/hooks/records/useRecords';
import type { Transaction } from '@/lib/api/types';
import { getCategoryIcon } from './categoryIcons';

const SOURCE_LABELS = {
  auto_monthly: 'Automatic',
  booking: 'Booking',
  bill: 'Bill',
  import: 'Imported',
};

export const TransactionRow = memo(function TransactionRow({
  transaction,
  isToday,
}: {
  transaction: Transaction;
  isToday: boolean;
}) {
  const { navigate } = useNavigation();
  const { vocabulary } = useCountry();
  const property = useRecord('properties', transaction.propertyId);
  const owner = useRecord('owners', transaction.ownerId);
  const isPending = useIsPending(transaction.id);
  const { category, currency, date, kind, note, source } = transaction;
  const isIncome = kind === 'income';
  const booking = useRecord('bookings', source === 'booking' ? transaction.sourceRef : null);
  // The note of a booking's rows is its platform and nights, which the income row takes as its title.
  const title = (booking && isIncome && note) || getCategoryLabel(category, vocabulary);

  function openForm(): void {
    if (booking) navigate('BookingForm', { draft: booking });
    else navigate('TransactionForm', { draft: transaction });
  }

  return (
    <AmountRow
      icon={getCategoryIcon(category)}
      tone={isIncome ? 'positive' : 'neutral'}
      title={title}
      detail={joinDetails(
        isToday ? 'Today' : formatDayAndMonth(date),
        (property ?? owner)?.name,
        !booking && note,
      )}
      amount={
        <Figure color={isIncome ? 'positive' : 'foreground'}>
          {formatMoney(getSignedCents(transaction), currency, { showCents: true, showPlus: true })}
        </Figure>
      }
      onPress={openForm}
    >
      {transaction.receiptMediaId !== null && (
        <View role="img" aria-label="Has a receipt">
          <Icon icon={Paperclip} color="muted" size={14} />
        </View>
      )}
      {isPending && <PendingLabel />}
      {!isPending && source !== 'manual' && (
        <Text variant="label" color="muted">
          {SOURCE_LABELS[source]}
        </Text>
      )}
    </AmountRow>
  );
});
