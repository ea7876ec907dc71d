import { useState } from 'react';
import { createOwnerDraft, ownerFormSchema, toOwnerFormValues } from '@/domain/portfolio/ownerForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import type { Draft } from '@/lib/api/types';

export function useOwnerForm(initialFields?: Partial<Draft<'owners'>>) {
  const { clock, generateId } = useServices();
  const saveWrites = useSaveWrites();
  const [draft] = useState(() => ({
    ...createOwnerDraft(generateId(), clock.getNowMs()),
    ...initialFields,
  }));
  const storedOwner = useRecord('owners', draft.id);

  const form = useEditorForm({
    schema: ownerFormSchema,
    defaultValues: toOwnerFormValues(draft),
    onSave: (fields) => saveWrites([buildWrite('save', 'owners', { ...draft, ...fields })]),
  });

  return { form, storedOwner };
}
