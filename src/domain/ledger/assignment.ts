// The form fields that assign a transaction or a bill to a property, or to an owner only.
import * as z from 'zod';
import { CURRENCY_CODES } from '@/constants/currencies';
import type { Currency, Property } from '@/lib/api/types';

/** The property field's value for a record that belongs to an owner only. */
export const NO_PROPERTY = 'none';

export interface AssignmentValues {
  propertyId: string;
  ownerId: string;
  currency: Currency;
}

export const MISSING_OWNER_ERROR = {
  path: ['ownerId'],
  message: 'Choose whose books this belongs in.',
};

export function defineAssignmentFields(propertiesById: ReadonlyMap<string, Property>) {
  return {
    propertyId: z
      .string()
      .refine((id) => id === NO_PROPERTY || propertiesById.has(id), 'Choose a property.'),
    ownerId: z.string(),
    currency: z.enum(CURRENCY_CODES),
  };
}

export function hasOwner({ propertyId, ownerId }: AssignmentValues): boolean {
  return propertyId !== NO_PROPERTY || ownerId !== '';
}

export function toAssignmentValues(
  propertyId: string | null,
  ownerId: string,
  currency: Currency,
): AssignmentValues {
  return { propertyId: propertyId ?? (ownerId === '' ? '' : NO_PROPERTY), ownerId, currency };
}
