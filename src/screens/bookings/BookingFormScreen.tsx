import { BookingFields } from '@/components/bookings/BookingFields';
import { FormSheet } from '@/components/forms/FormScreen';
import { useBookingForm } from '@/hooks/bookings/useBookingForm';
import type { ScreenProps } from '@/navigation/routes';

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>) {
  const editor = useBookingForm(route.params?.draft);
  return (
    <FormSheet
      title={editor.deleteBooking ? 'Booking' : 'New booking'}
      submitLabel="Save booking"
      editor={editor.form}
      onDelete={editor.deleteBooking}
    >
      <BookingFields {...editor} />
    </FormSheet>
  );
}
