import * as z from 'zod';
import { defineNumberField, defineRequiredTextField, requireValue } from '@/domain/forms/fields';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameFormSchema = z.object({
  displayName: defineRequiredTextField('Enter a name.', MAX_DISPLAY_NAME_LENGTH),
});

export const taxYearFormSchema = z.object({
  taxYearStartMonth: requireValue(defineNumberField(1, 12, 0), 'Choose a month.'),
  taxYearStartDay: requireValue(defineNumberField(1, 28, 0), 'Enter a day.'),
});
