import * as z from 'zod';
import { defineNumberField, defineRequiredTextField } from '@/domain/forms/fields';
import type { Draft } from '@/lib/api/types';

export const ownerFormSchema = z.object({
  name: defineRequiredTextField('Enter the owner’s name.'),
  kind: z.enum(['person', 'company', 'trust']),
  taxRatePct: defineNumberField(0, 100).transform((ratePct) => String(ratePct ?? 0)),
  taxYearStartMonth: defineNumberField(1, 12, 0),
  taxYearStartDay: defineNumberField(1, 28, 0),
  archived: z.boolean(),
});

export type OwnerFormValues = z.input<typeof ownerFormSchema>;

export function createOwnerDraft(id: string, nowMs: number): Draft<'owners'> {
  return {
    id,
    name: '',
    kind: 'person',
    taxRatePct: '0',
    taxYearStartMonth: null,
    taxYearStartDay: null,
    archived: false,
    createdAt: new Date(nowMs).toISOString(),
  };
}

export function toOwnerFormValues(owner: Draft<'owners'>): OwnerFormValues {
  return {
    name: owner.name,
    kind: owner.kind,
    taxRatePct: String(Number(owner.taxRatePct) || ''),
    taxYearStartMonth: String(owner.taxYearStartMonth ?? ''),
    taxYearStartDay: String(owner.taxYearStartDay ?? ''),
    archived: owner.archived,
  };
}
