import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatStayDates, PLATFORM_LABELS } from '@/domain/bookings/labels';
import { buildWrite } from '@/domain/records/writes';
import { formatCount, joinDetails } from '@/domain/text';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useToday } from '@/hooks/useToday';
import type { Booking } from '@/lib/api/types';
import { BookingNotices } from './BookingNotices';

export const ReviewCard = memo(function ReviewCard({ booking }: { booking: Booking }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const property = useRecord('properties', booking.propertyId);
  const saveWrites = useSaveWrites();
  const isConfirmed = booking.status === 'confirmed';

  function saveStatus(status: Booking['status'], message: string): Promise<boolean> {
    // The answer clears reviewReason, so Undo returns the booking to Review through its status.
    const undoWrite = buildWrite('save', 'bookings', {
      ...booking,
      status: isConfirmed ? 'confirmed' : 'pending_review',
    });
    return saveWrites([buildWrite('save', 'bookings', { ...booking, status })], {
      message,
      undoWrites: status === 'confirmed' ? undefined : [undoWrite],
    });
  }

  return (
    <Card className="mb-3">
      <View className="-my-3">
        <ListRow
          icon={BedDouble}
          tone="accent"
          title={formatStayDates(booking, today)}
          detail={joinDetails(
            PLATFORM_LABELS[booking.platform],
            formatCount(booking.nights, 'night'),
            property?.name,
          )}
        />
      </View>
      <BookingNotices booking={booking} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="flex-auto max-[359px]:w-full"
          label={booking.amount ? 'Check amount' : 'Add amount'}
          onPress={() => navigate('BookingForm', { draft: { ...booking, status: 'confirmed' } })}
        />
        <Button
          isCompact
          className="flex-auto"
          variant="neutral"
          label={isConfirmed ? 'Keep' : 'Blocked'}
          onPress={() =>
            isConfirmed
              ? saveStatus('confirmed', 'Stay kept')
              : saveStatus('blocked', 'Marked as blocked')
          }
        />
        <Button
          isCompact
          className="flex-auto"
          variant="neutral"
          label="Dismiss"
          onPress={() => saveStatus('dismissed', 'Dismissed')}
        />
      </View>
    </Card>
  );
});
