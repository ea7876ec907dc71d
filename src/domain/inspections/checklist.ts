import { compareStrings, groupBy } from '@/domain/arrays';
import type { IsoDate } from '@/domain/dates/calendar';
import { sortByOrder } from '@/domain/records/ordering';
import type { Draft, Inspection, InspectionItem } from '@/lib/api/types';
import { listDefaultItems } from './templates';

export type ItemDraft = Draft<'inspectionItems'>;
export type Condition = NonNullable<InspectionItem['condition']>;

export interface Room {
  name: string;
  items: ItemDraft[];
}

export const MAX_ITEM_PHOTO_COUNT = 20;
export const KIND_LABELS: Record<Inspection['kind'], string> = {
  move_in: 'Move-in',
  move_out: 'Move-out',
};
export const CONDITION_LABELS: Record<Condition, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  na: 'N/A',
};

const CONDITIONS_BEST_FIRST: (Condition | null)[] = ['good', 'fair', 'poor'];

export function getInspectionTitle({ kind }: Pick<Inspection, 'kind'>): string {
  return `${KIND_LABELS[kind]} inspection`;
}

export function formatCondition(condition: Condition | null): string {
  return condition ? CONDITION_LABELS[condition] : 'Not checked';
}

/** False if either condition is unset or N/A, because those cannot be compared. */
export function isWorse({ condition, moveInCondition }: ItemDraft): boolean {
  const moveInRank = CONDITIONS_BEST_FIRST.indexOf(moveInCondition);
  return moveInRank >= 0 && CONDITIONS_BEST_FIRST.indexOf(condition) > moveInRank;
}

export function listUnchecked(items: readonly ItemDraft[]): ItemDraft[] {
  return items.filter(({ condition }) => condition === null);
}

export function calculateProgress(items: readonly ItemDraft[]): { label: string; pct: number } {
  const checkedCount = items.length - listUnchecked(items).length;
  return {
    label: `${checkedCount} of ${items.length}`,
    pct: items.length === 0 ? 0 : (checkedCount / items.length) * 100,
  };
}

/** A room takes the position of its first item. */
export function listRooms(items: readonly ItemDraft[]): Room[] {
  return [...groupBy(sortByOrder(items), ({ room }) => room)].map(([name, roomItems]) => ({
    name,
    items: roomItems,
  }));
}

/** Returns the property's latest move-in before date, or else one on date, which may be the next tenant's. */
export function findMoveIn(
  inspections: readonly Inspection[],
  propertyId: string,
  date: IsoDate,
): Inspection | undefined {
  const moveIns = inspections
    .filter(
      (other) => other.kind === 'move_in' && other.propertyId === propertyId && other.date <= date,
    )
    .sort(
      (left, right) =>
        compareStrings(right.date, left.date) ||
        Number(left.status === 'draft') - Number(right.status === 'draft'),
    );
  return moveIns.find((moveIn) => moveIn.date < date) ?? moveIns.at(0);
}

export type ItemFields = Pick<ItemDraft, 'room' | 'item' | 'order'> &
  Partial<Pick<ItemDraft, 'moveInCondition'>>;

export function createItemDraft(id: string, inspectionId: string, fields: ItemFields): ItemDraft {
  return {
    id,
    inspectionId,
    condition: null,
    moveInCondition: null,
    note: '',
    photoIds: [],
    ...fields,
  };
}

export function listDefaultFields(roomNames: readonly string[], firstOrder = 0): ItemFields[] {
  return roomNames
    .flatMap((room) => listDefaultItems(room).map((item) => ({ room, item })))
    .map((fields, index) => ({ ...fields, order: firstOrder + index }));
}

export function listMoveOutFields(moveInItems: readonly ItemDraft[]): ItemFields[] {
  return sortByOrder(moveInItems).map(({ room, item, condition }, order) => ({
    room,
    item,
    order,
    moveInCondition: condition,
  }));
}
