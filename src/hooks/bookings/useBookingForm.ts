import { useState } from 'react';
import {
  createBookingDraft,
  createBookingFormSchema,
  toBookingFormValues,
} from '@/domain/bookings/bookingForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useDefaultPropertyId } from '@/hooks/properties/useProperties';
import { useRecord } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/lib/api/types';

export function useBookingForm(initialFields?: Partial<Draft<'bookings'>>) {
  const { generateId } = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const defaultPropertyId = useDefaultPropertyId();
  const saveWrites = useSaveWrites();
  const deleteRecord = useDeleteRecord('bookings');
  const [draft] = useState(() => ({
    ...createBookingDraft(generateId(), initialFields?.start ?? today),
    propertyId: defaultPropertyId ?? '',
    ...initialFields,
  }));
  const storedBooking = useRecord('bookings', initialFields?.id);

  const form = useEditorForm({
    schema: createBookingFormSchema(today),
    defaultValues: toBookingFormValues(draft),
    onSave: (fields) =>
      saveWrites([buildWrite('save', 'bookings', { ...draft, ...fields })], {
        message: isOnline ? 'Booking saved' : 'Saved. Accounting follows when you’re online.',
        recordId: draft.id,
      }),
  });

  return {
    form,
    draft,
    deleteBooking:
      storedBooking &&
      (() => form.closeAfter(() => deleteRecord(storedBooking, 'Booking deleted'))),
  };
}

export type BookingEditor = ReturnType<typeof useBookingForm>;
