import * as z from 'zod';
import type { IsoDate } from '@/domain/dates/calendar';
import {
  defineRecordDateField,
  defineRequiredTextField,
  defineTextField,
  MAX_NOTE_LENGTH,
  requireValue,
} from '@/domain/forms/fields';
import type { Property } from '@/lib/api/types';

export function createInspectionFormSchema(
  today: IsoDate,
  propertiesById: ReadonlyMap<string, Property>,
) {
  return z.object({
    kind: z.enum(['move_in', 'move_out']),
    propertyId: z.string().refine((id) => propertiesById.has(id), 'Choose a property.'),
    date: requireValue(defineRecordDateField(today), 'Choose a date.'),
    tenantLabel: defineTextField(),
  });
}

export const itemFormSchema = z.object({
  item: defineRequiredTextField('Enter what to inspect.'),
  note: defineTextField(MAX_NOTE_LENGTH),
});
