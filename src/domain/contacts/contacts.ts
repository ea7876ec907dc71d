import * as z from 'zod';
import {
  defineOptionalIdField,
  defineRequiredTextField,
  defineTextField,
} from '@/domain/forms/fields';
import { removeInvisibleCharacters } from '@/domain/text';

export const SUGGESTED_ROLES = [
  'Tenant',
  'Agent',
  'Plumber',
  'Electrician',
  'Cleaner',
  'Accountant',
  'Lawyer',
  'Insurer',
];

const SEPARATORS = /[\s()./\u2010-\u2015-]/g;
const EXTENSION_MARK = /,?(?:extension|ext|x)|,/i;

/** Returns the `tel:` URL of a number as people write it, or null if text is not one number. */
export function buildCallUrl(text: string): string | null {
  const dialString = removeInvisibleCharacters(text)
    // In "+44 (0)20 …" the 0 is dialled only without the country code.
    .replace(/^(\s*(?:\+|00)\s*\d+\s*)\(0\)/, '$1')
    .replace(SEPARATORS, '')
    .replace(EXTENSION_MARK, ',');
  return /^\+?\d{3,15}(,\d{1,6})?$/.test(dialString) ? `tel:${dialString}` : null;
}

/** Encodes the address, so that no part of it is read as a subject or a second recipient. */
export function buildMailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => !/^[&+(-]/.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

function definePastedTextField(): z.ZodString {
  return defineTextField().overwrite((text) => removeInvisibleCharacters(text).trim());
}

export const contactFormSchema = z.object({
  name: defineRequiredTextField('Enter a name.'),
  role: defineTextField(),
  phone: definePastedTextField().refine(
    (text) => text === '' || buildCallUrl(text) !== null,
    'Enter one phone number, in digits.',
  ),
  email: definePastedTextField().refine(
    (text) => text === '' || /^[^\s@,;:<>]+@[^\s@,;:<>]+\.[^\s@,;:<>.]+$/.test(text),
    'Enter one address, like name@example.com.',
  ),
  propertyId: defineOptionalIdField(),
});
