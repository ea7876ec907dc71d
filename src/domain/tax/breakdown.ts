import { groupBy, sortByName } from '@/domain/arrays';
import type { Totals } from '@/domain/ledger/ledger';
import type { Property } from '@/lib/api/types';
import { sumCategoryTotals, type CategoryTotal, type OwnerSummary } from './ownerSummary';

export interface PropertyBreakdown extends Totals {
  key: string;
  name: string;
  /** Income first, then the largest amount first. */
  categories: CategoryTotal[];
}

export interface BreakdownSection {
  title: string;
  explanation?: string;
  properties: PropertyBreakdown[];
}

const SECTIONS = [
  { treatment: 'operating', title: 'By property' },
  {
    treatment: 'capital',
    title: 'Capital items',
    explanation: 'Not deducted from this year’s income. Keep them for when you sell.',
  },
  {
    treatment: 'excluded',
    title: 'Not counted',
    explanation: 'Money that moved but is neither rental income nor an expense.',
  },
] as const;

function compareCategories(left: CategoryTotal, right: CategoryTotal): number {
  if (left.kind !== right.kind) return left.kind === 'income' ? -1 : 1;
  return right.amountCents - left.amountCents;
}

/** Returns a section for each tax treatment that has rows, as the screen and the PDF list them. */
export function listBreakdownSections(
  summary: OwnerSummary,
  propertiesById: ReadonlyMap<string, Property>,
): BreakdownSection[] {
  return SECTIONS.filter(({ treatment }) => summary[treatment].length > 0).map(
    ({ treatment, ...texts }) => {
      const groups = groupBy(summary[treatment], ({ propertyId }) => propertyId ?? '');
      const properties = [...groups].map(([propertyId, categories]) => ({
        key: `${treatment}:${propertyId}`,
        name: propertiesById.get(propertyId)?.name ?? 'No property',
        categories: categories.sort(compareCategories),
        ...sumCategoryTotals(categories),
      }));
      return { ...texts, properties: sortByName(properties) };
    },
  );
}
