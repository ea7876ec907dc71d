import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo } from 'react';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { AmountRow } from '@/components/ui/AmountRow';
import { Badge } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { formatStayDates, PLATFORM_LABELS, STATUS_LABELS } from '@/domain/bookings/labels';
import { toCents } from '@/domain/money/cents';
import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount, joinDetails } from '@/domain/text';
import { useIsPending } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Booking, Currency } from '@/lib/api/types';

interface BookingRowProps {
  booking: Booking;
  currency: Currency;
  isOverlapping: boolean;
}

function BookingAmount({
  booking: { status, amount },
  currency,
}: Omit<BookingRowProps, 'isOverlapping'>) {
  if (status !== 'confirmed') return <Badge label={STATUS_LABELS[status]} />;
  if (amount === null) return <Badge tone="accent" label="No amount" />;
  return <Figure>{formatMoney(toCents(amount), currency, { showCents: true })}</Figure>;
}

export const BookingRow = memo(function BookingRow({
  booking,
  currency,
  isOverlapping,
}: BookingRowProps) {
  const { navigate } = useNavigation();
  const today = useToday();
  const isPending = useIsPending(booking.id);
  const isConfirmed = booking.status === 'confirmed';

  return (
    <AmountRow
      icon={isConfirmed ? BedDouble : CalendarOff}
      tone={isConfirmed ? 'primary' : 'neutral'}
      title={formatStayDates(booking, today)}
      detail={joinDetails(PLATFORM_LABELS[booking.platform], formatCount(booking.nights, 'night'))}
      onPress={() => navigate('BookingForm', { draft: booking })}
      amount={<BookingAmount booking={booking} currency={currency} />}
    >
      {isOverlapping && (
        <Text variant="label" color="negative">
          Overlaps a stay
        </Text>
      )}
      {isPending && <PendingLabel />}
    </AmountRow>
  );
});
