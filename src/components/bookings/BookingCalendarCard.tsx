import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { buildMonthGrid } from '@/domain/bookings/monthGrid';
import { calculateOccupancyPct, summarizeBookings } from '@/domain/bookings/summary';
import { addMonths, getMonth, getMonthRange } from '@/domain/dates/calendar';
import { formatShortMonth } from '@/domain/dates/formatDate';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { usePropertyBookings, type BookingSelection } from '@/hooks/bookings/useBookings';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { Filters } from '@/hooks/useFilters';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/lib/api/types';
import { selectBookingsToReview } from '@/store/bookingSelectors';
import { MonthCalendar } from './MonthCalendar';

export function BookingCalendarCard({
  property,
  filters: { selection, updateSelection },
  propertyFilter,
}: {
  property: Property;
  filters: Filters<BookingSelection>;
  propertyFilter?: ReactNode;
}) {
  const { navigate } = useNavigation();
  const bookings = usePropertyBookings(property.id);
  const bookingsToReview = useAppSelector(selectBookingsToReview);
  const today = useToday();

  const month = selection.month ?? getMonth(today);
  const range = getMonthRange(month);
  const { amountCents, nightlyRateCents } = summarizeBookings(bookings, range);
  const shiftMonth = (monthCount: number): void =>
    updateSelection({ month: getMonth(addMonths(range.start, monthCount)) });

  return (
    <Card>
      <View className="-my-2 -ml-3 flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="bodyStrong" role="heading" className="min-w-[72px] text-center">
          {formatShortMonth(month)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next month"
          onPress={() => shiftMonth(1)}
        />
        <View className="flex-1 flex-row justify-end">{propertyFilter}</View>
      </View>
      <MonthCalendar
        weeks={buildMonthGrid(month, bookings, new Set(bookingsToReview))}
        onPressDay={({ date, night }) =>
          navigate('BookingForm', {
            draft: night?.booking ?? { propertyId: property.id, start: date },
          })
        }
      />
      <Divider />
      <StatRow>
        <Stat label="Takings" value={formatMoney(amountCents, property.currency)} />
        <Stat
          label="Occupancy"
          value={formatPercent(calculateOccupancyPct(bookings, range), { decimalCount: 0 })}
        />
        <Stat
          label="Per night"
          value={nightlyRateCents === null ? '—' : formatMoney(nightlyRateCents, property.currency)}
        />
      </StatRow>
    </Card>
  );
}
