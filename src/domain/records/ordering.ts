import { compareStrings } from '@/domain/arrays';

interface OrderedRecord {
  id: string;
  order: number;
}

/** Two phones can assign the same order; the id then gives both the same sequence. */
export function sortByOrder<Item extends OrderedRecord>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (left, right) => left.order - right.order || compareStrings(left.id, right.id),
  );
}

export function getNextOrder(records: readonly OrderedRecord[]): number {
  return records.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}

/** Moves one of sortedRecords, and returns those whose order changes. */
export function moveRecord<Item extends OrderedRecord>(
  sortedRecords: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const records = [...sortedRecords];
  records.splice(toIndex, 0, ...records.splice(fromIndex, 1));
  return records.flatMap((record, order) => (record.order === order ? [] : { ...record, order }));
}
