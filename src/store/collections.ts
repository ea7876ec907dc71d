import type { CollectionName, SyncedRecord } from '@/lib/api/types';

interface CollectionConfig<Name extends CollectionName> {
  /** A large collection has 256 partitions instead of 16, and loads after the first screen. */
  isLarge?: boolean;
  /** A record is hidden while this parent is deleted or has not arrived. */
  parent?: { collection: CollectionName; getId: (record: SyncedRecord<Name>) => string | null };
}

const PROPERTY_PARENT = {
  collection: 'properties',
  getId: ({ propertyId }: { propertyId: string | null }) => propertyId,
} as const;

/** Parents are listed before their children. */
export const COLLECTIONS: { [Name in CollectionName]: CollectionConfig<Name> } = {
  goals: {},
  importBatches: {},
  owners: {},
  properties: {},
  bookings: { parent: PROPERTY_PARENT },
  calendarLinks: { parent: PROPERTY_PARENT },
  vaultTabs: {},
  contacts: {},
  documents: {},
  inspections: { parent: PROPERTY_PARENT },
  inspectionItems: {
    parent: { collection: 'inspections', getId: ({ inspectionId }) => inspectionId },
  },
  propertyPhotos: { parent: PROPERTY_PARENT },
  recurringBills: { parent: PROPERTY_PARENT },
  transactions: {
    isLarge: true,
    parent: PROPERTY_PARENT,
  },
  valueHistories: { parent: PROPERTY_PARENT },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function mapCollections<Value>(
  getValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries);
}
