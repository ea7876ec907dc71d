import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo } from 'react';
import { View } from 'react-native';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { Badge } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Figure';
import { ListRow } from '@/components/ui/ListRow';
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
    <ListRow
      icon={isConfirmed ? BedDouble : CalendarOff}
      tone={isConfirmed ? 'primary' : 'neutral'}
      title={formatStayDates(booking, today)}
      detail={joinDetails(PLATFORM_LABELS[booking.platform], formatCount(booking.nights, 'night'))}
      onPress={() => navigate('BookingForm', { draft: booking })}
      trailing={
        <View className="items-end">
          {!isConfirmed && <Badge label={STATUS_LABELS[booking.status]} />}
          {isConfirmed &&
            (booking.amount === null ? (
              <Badge tone="accent" label="No amount" />
            ) : (
              <Figure>{formatMoney(toCents(booking.amount), currency, { showCents: true })}</Figure>
            ))}
          {isOverlapping && (
            <Text variant="label" color="negative">
              Overlaps a stay
            </Text>
          )}
          {isPending && <PendingLabel />}
        </View>
      }
    />
  );
});
