import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { ImportButton } from '@/components/imports/ImportLinks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecords } from '@/hooks/records/useRecords';

export function BookingsEmptyState() {
  const { navigate } = useNavigation();
  const hasProperties = useRecords('properties').length > 0;
  return (
    <EmptyState
      icon={BedDouble}
      title="Track your short stays"
      message="See nights, occupancy and takings from Airbnb and Booking.com in one calendar."
    >
      {hasProperties ? (
        <>
          <Button
            icon={Link}
            label="Link a calendar"
            onPress={() => navigate('CalendarLinkForm')}
          />
          <ImportButton label="Import a payout file" topic="payouts" />
          <Button
            variant="text"
            label="Add a booking by hand"
            onPress={() => navigate('BookingForm')}
          />
        </>
      ) : (
        <Button
          icon={Plus}
          label="Add a short-term property"
          onPress={() => navigate('PropertyForm', { draft: { rentalType: 'short' } })}
        />
      )}
    </EmptyState>
  );
}
