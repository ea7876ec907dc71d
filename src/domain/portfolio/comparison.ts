import type { Property } from '@/lib/api/types';
import { calculateFigures, type Figures } from './figures';

export interface PropertyFigures {
  property: Property;
  figures: Figures;
}

/** Ranks properties by one figure. An undefined ratio ranks last in both directions. */
export function rankProperties(
  properties: readonly Property[],
  metric: keyof Figures,
  isAscending: boolean,
): PropertyFigures[] {
  const getSortKey = ({ figures }: PropertyFigures): number => {
    const value = figures[metric];
    if (value === null) return Number.MAX_VALUE;
    return isAscending ? value : -value;
  };
  return properties
    .map((property) => ({ property, figures: calculateFigures([property]) }))
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}
