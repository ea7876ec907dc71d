// These functions keep Property.currentValue equal to the property's latest valuation.
import { compareStrings } from '@/domain/arrays';
import type { IsoDate } from '@/domain/dates/calendar';
import { deriveId } from '@/domain/ids';
import { toCents } from '@/domain/money/cents';
import { buildWrite, type RecordWrite } from '@/domain/records/writes';
import type { Draft, Property, ValueHistory } from '@/lib/api/types';

type Valuation = Draft<'valueHistories'>;

/** The id is derived from the date, so a property has at most one valuation a day. */
export function buildValuation(propertyId: string, date: IsoDate, value: string): Valuation {
  return { id: deriveId('valuation', propertyId, date), propertyId, date, value };
}

export function buildPropertyWrites(
  property: Draft<'properties'>,
  storedProperty: Property | undefined,
  today: IsoDate,
): RecordWrite[] {
  const writes = [buildWrite('save', 'properties', property)];
  if (!storedProperty || toCents(storedProperty.currentValue) !== toCents(property.currentValue)) {
    writes.push(
      buildWrite(
        'save',
        'valueHistories',
        buildValuation(property.id, today, property.currentValue),
      ),
    );
  }
  return writes;
}

/** Adds a valuation, removes one, or replaces one by doing both. */
export function buildValuationWrites(
  property: Property,
  valuations: readonly ValueHistory[],
  { added, removed }: { added?: Valuation; removed?: Valuation },
): RecordWrite[] {
  const writes: RecordWrite[] = [];
  if (removed && removed.id !== added?.id)
    writes.push(buildWrite('delete', 'valueHistories', removed));
  if (added) writes.push(buildWrite('save', 'valueHistories', added));

  const remaining = valuations.filter(({ id }) => id !== removed?.id);
  const latest = [...remaining, ...(added ? [added] : [])]
    .sort((left, right) => compareStrings(left.date, right.date))
    .at(-1);
  if (latest && toCents(latest.value) !== toCents(property.currentValue)) {
    writes.push(buildWrite('save', 'properties', { ...property, currentValue: latest.value }));
  }
  return writes;
}
