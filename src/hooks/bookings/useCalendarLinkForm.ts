import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import {
  createCalendarLinkDraft,
  createCalendarLinkFormSchema,
  suggestPlatform,
} from '@/domain/bookings/calendarLinkForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useDefaultPropertyId } from '@/hooks/properties/useProperties';
import { useRecord, useRecords } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import type { Draft } from '@/lib/api/types';
import { useCalendarSync } from './useCalendarSync';

export function useCalendarLinkForm(initialFields?: Partial<Draft<'calendarLinks'>>) {
  const { generateId } = useServices();
  const defaultPropertyId = useDefaultPropertyId();
  const saveWrites = useSaveWrites();
  const deleteRecord = useDeleteRecord('calendarLinks');
  const { syncLinks } = useCalendarSync();
  const [draft] = useState(() => ({
    ...createCalendarLinkDraft(generateId()),
    propertyId: defaultPropertyId ?? '',
    ...initialFields,
  }));
  const storedLink = useRecord('calendarLinks', initialFields?.id);
  const [isPlatformChosen, setIsPlatformChosen] = useState(storedLink !== undefined);

  const form = useEditorForm({
    schema: createCalendarLinkFormSchema(
      useRecords('calendarLinks').filter(({ id }) => id !== draft.id),
    ),
    defaultValues: { propertyId: draft.propertyId, platform: draft.platform, url: draft.url },
    onSave: async (fields) => {
      const isSaved = await saveWrites([
        buildWrite('save', 'calendarLinks', { ...draft, ...fields }),
      ]);
      if (isSaved) void syncLinks([draft.id]);
      return isSaved;
    },
  });

  /** An unknown host, such as a channel manager's, keeps a platform that the member chose. */
  function updatePlatform(): void {
    const platform = suggestPlatform(form.getValues('url'));
    if (platform !== 'other' || !isPlatformChosen) form.setValue('platform', platform);
  }

  async function pasteLink(): Promise<void> {
    // The text is empty if the clipboard is, or if the member declines to share it.
    const text = (await getStringAsync()).trim();
    if (text === '')
      return form.setError('url', { message: 'Nothing to paste. Copy the link first.' });
    form.setValue('url', text, { shouldDirty: true, shouldValidate: true });
    updatePlatform();
  }

  return {
    form,
    confirmPlatform: () => setIsPlatformChosen(true),
    updatePlatform,
    pasteLink,
    deleteLink:
      storedLink &&
      (() =>
        form.closeAfter(() => deleteRecord(storedLink, 'Link removed. Its bookings are kept.'))),
  };
}
