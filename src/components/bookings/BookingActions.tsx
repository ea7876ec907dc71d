import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { AddButton, IconButton } from '@/components/ui/IconButton';

export function BookingActions({ propertyId }: { propertyId: string }) {
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton
        icon={Link}
        label="Calendar links"
        onPress={() => navigate('CalendarLinks', { propertyId })}
      />
      <AddButton
        label="Add booking"
        onPress={() => navigate('BookingForm', { draft: { propertyId } })}
      />
    </>
  );
}
