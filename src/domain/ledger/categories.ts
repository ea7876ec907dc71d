import { CATEGORIES, type TaxTreatment } from '@/constants/categories';
import type { Vocabulary } from '@/constants/countries';
import type { Option } from '@/domain/forms/fields';
import { capitalizeText } from '@/domain/text';
import type { TransactionKind } from '@/lib/api/types';

const CATEGORIES_BY_KEY = new Map(CATEGORIES.map((category) => [category.key, category]));

export function isBuiltInCategory(category: string): boolean {
  return CATEGORIES_BY_KEY.has(category);
}

export function getCategoryLabel(category: string, vocabulary: Vocabulary): string {
  return capitalizeText(CATEGORIES_BY_KEY.get(category)?.getLabel(vocabulary) ?? category);
}

/** A category that the member typed is operating. */
export function getTaxTreatment(category: string): TaxTreatment {
  return CATEGORIES_BY_KEY.get(category)?.taxTreatment ?? 'operating';
}

export function listCategoryOptions(
  kind: TransactionKind,
  vocabulary: Vocabulary,
): Option<string>[] {
  return CATEGORIES.filter(({ kinds }) => kinds.includes(kind)).map(({ key }) => ({
    value: key,
    label: getCategoryLabel(key, vocabulary),
  }));
}

/** Returns the built-in key if text is a built-in label, so a typed "Improvements" is capital. */
export function parseCategory(text: string, vocabulary: Vocabulary): string {
  const label = text.trim();
  const builtIn = CATEGORIES.find(
    ({ getLabel }) => getLabel(vocabulary).toLowerCase() === label.toLowerCase(),
  );
  return builtIn?.key ?? capitalizeText(label);
}
