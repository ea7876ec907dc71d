import { useState } from 'react';
import {
  applyPropertyForm,
  createPropertyDraft,
  createPropertyFormSchema,
  getTypicalTermMonths,
  toPropertyFormValues,
  type PropertyFormOutput,
  type PropertyFormValues,
} from '@/domain/portfolio/propertyForm';
import { buildPropertyWrites } from '@/domain/portfolio/valuationWrites';
import { useCountry, useProfile } from '@/hooks/account/useProfile';
import { useEditorForm, type EditorForm } from '@/hooks/forms/useEditorForm';
import { useDefaultOwnerId } from '@/hooks/owners/useOwners';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft, Property } from '@/lib/api/types';

export interface PropertyEditor {
  form: EditorForm<PropertyFormValues, PropertyFormOutput>;
  /** The record that the form started from. */
  draft: Draft<'properties'>;
  /** undefined for a new property. */
  storedProperty: Property | undefined;
}

export function usePropertyForm(initialFields?: Partial<Draft<'properties'>>): PropertyEditor {
  const { generateId } = useServices();
  const { currency } = useProfile();
  const country = useCountry();
  const today = useToday();
  const defaultOwnerId = useDefaultOwnerId();
  const saveWrites = useSaveWrites();

  const [draft] = useState<Draft<'properties'>>(() => ({
    ...createPropertyDraft(generateId(), currency),
    ownerId: defaultOwnerId ?? '',
    bondRatePct: String(country.typicalBondRatePct),
    bondTermMonths: getTypicalTermMonths(country, null, today),
    ...initialFields,
  }));
  const storedProperty = useRecord('properties', initialFields?.id);

  const form = useEditorForm({
    schema: createPropertyFormSchema(today, storedProperty && draft.ownerId),
    defaultValues: toPropertyFormValues(draft, today),
    onSave: (fields) =>
      saveWrites(
        buildPropertyWrites(applyPropertyForm(draft, fields, today), storedProperty, today),
        { message: `${fields.name} saved`, recordId: draft.id },
      ),
  });

  return { form, draft, storedProperty };
}
