import type { Draft, ImportPreview, TransactionKind } from '@/lib/api/types';
import { getItemKind, isCurrencyCompatible, toAssignment } from './items';
import { reviewPayouts } from './payoutReview';
import { reviewProperties } from './propertyReview';
import { reviewStatement } from './statementReview';
import { matchStays } from './stayMatching';
import type { ImportContext, ImportItem, ImportReview } from './types';

export type ItemChange =
  | { isSelected: boolean }
  | { property: Draft<'properties'> }
  | { ownerId: string }
  | { category: string; kind: TransactionKind };

export function createReview(preview: ImportPreview, context: ImportContext): ImportReview {
  if (preview.kind === 'payouts') return reviewPayouts(preview, context);
  if (preview.kind === 'properties') return reviewProperties(preview.properties, context);
  return reviewStatement(preview.rows, context);
}

/** Returns item itself if change does not apply to it. */
function changeItem(item: ImportItem, change: ItemChange): ImportItem {
  if (item.status === 'invalid') return item;
  if ('isSelected' in change)
    return { ...item, status: change.isSelected ? 'selected' : 'deselected' };
  if ('ownerId' in change)
    return item.type === 'stay' ? item : { ...item, propertyId: null, ownerId: change.ownerId };
  if ('property' in change) {
    const { property } = change;
    return isCurrencyCompatible(item, property) ? { ...item, ...toAssignment(property) } : item;
  }
  const hasKind = item.type === 'transaction' && getItemKind(item) === change.kind;
  return hasKind ? { ...item, category: change.category } : item;
}

/** A stay that moves to another property is matched again, to that property's bookings. */
export function changeItems(
  items: readonly ImportItem[],
  indexes: readonly number[],
  change: ItemChange,
  context: ImportContext,
): readonly ImportItem[] {
  const changedItems = [...items];
  for (const index of indexes) changedItems[index] = changeItem(items[index], change);
  const movedIndexes = indexes.filter(
    (index) =>
      items[index].type === 'stay' && items[index].propertyId !== changedItems[index].propertyId,
  );
  if (movedIndexes.length === 0) return changedItems;
  return matchStays(changedItems, new Set(movedIndexes), context);
}
