import type { CollectionName, SyncedRecord } from '@/lib/api/types';

interface CollectionConfig<Name extends CollectionName> {
  /** A large collection has 256 partitions instead of 16, and loads after the first screen. */
  isLarge?: boolean;
  /** A record is hidden while this parent is deleted or has not arrived. */
  parent?: { collection: CollectionName; getId: (record: SyncedRecord<Name>) => string | null };
}

/** Parents are listed before their children. */
export const COLLECTIONS: { [Name in CollectionName]: CollectionConfig<Name> } = {
  goals: {},
  importBatches: {},
  owners: {},
  properties: {},
  bookings: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
  calendarLinks: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
  vaultTabs: {},
  contacts: {},
  documents: {},
  inspections: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
  inspectionItems: {
    parent: { collection: 'inspections', getId: ({ inspectionId }) => inspectionId },
  },
  propertyPhotos: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
  recurringBills: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
  transactions: {
    isLarge: true,
    parent: { collection: 'properties', getId: ({ propertyId }) => propertyId },
  },
  valueHistories: { parent: { collection: 'properties', getId: ({ propertyId }) => propertyId } },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function mapCollections<Value>(
  getValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries);
}
