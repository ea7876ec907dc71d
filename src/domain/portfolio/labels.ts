import type { Vocabulary } from '@/constants/countries';
import { toOptions } from '@/domain/forms/fields';
import { capitalizeText } from '@/domain/text';
import type { Owner, Property } from '@/lib/api/types';

export const OWNER_KIND_LABELS: Record<Owner['kind'], string> = {
  person: 'Person',
  company: 'Company',
  trust: 'Trust',
};

export const RENTAL_TYPE_LABELS: Record<Property['rentalType'], string> = {
  long: 'Long-term',
  short: 'Short-term',
  none: 'Not let',
};

export const REPAYMENT_OPTIONS = toOptions<Property['bondRepaymentType']>({
  repayment: 'Repayment',
  interest_only: 'Interest only',
});

export function getPropertyTypeLabels(vocabulary: Vocabulary): Record<Property['type'], string> {
  return {
    house: 'House',
    flat: capitalizeText(vocabulary.flat),
    commercial: 'Commercial',
    land: 'Land',
    other: 'Other',
  };
}
