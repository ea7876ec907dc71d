import type { IsoDate } from '@/domain/dates/calendar';
import type { Property } from '@/lib/api/types';

/** ownerTransfers is in ascending date order. */
export type Ownership = Pick<Property, 'ownerId' | 'ownerTransfers'>;

export function getOwnerIdOn({ ownerId, ownerTransfers }: Ownership, date: IsoDate): string {
  if (ownerTransfers.length === 0) return ownerId;
  return ownerTransfers.find((transfer) => date < transfer.date)?.previousOwnerId ?? ownerId;
}

/** newOwnerId owns the property from date on. Stored transfers on or after date are replaced. */
export function transferOwnership(
  ownership: Ownership,
  newOwnerId: string,
  date: IsoDate,
): Ownership {
  const earlierTransfers = ownership.ownerTransfers.filter((transfer) => transfer.date < date);
  const previousOwnerId =
    ownership.ownerTransfers.at(earlierTransfers.length)?.previousOwnerId ?? ownership.ownerId;
  const newTransfers = previousOwnerId === newOwnerId ? [] : [{ date, previousOwnerId }];
  return { ownerId: newOwnerId, ownerTransfers: [...earlierTransfers, ...newTransfers] };
}

export function hasEverOwned({ ownerId, ownerTransfers }: Ownership, candidateId: string): boolean {
  return (
    ownerId === candidateId ||
    ownerTransfers.some((transfer) => transfer.previousOwnerId === candidateId)
  );
}
