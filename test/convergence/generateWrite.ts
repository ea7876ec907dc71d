import { compareStrings } from '@/domain/arrays';
import { addDays, type IsoDate } from '@/domain/dates/calendar';
import { transferOwnership } from '@/domain/portfolio/ownership';
import { buildWrite, type RecordWrite } from '@/domain/records/writes';
import type { CollectionName } from '@/lib/api/types';
import { buildBooking, buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import type { Random } from '@test/support/random';
import type { FaultyPhone } from './faultyPhone';

/** The field that each generated save sets to a distinct value. */
export const MARKER_FIELDS = {
  owners: 'name',
  properties: 'name',
  transactions: 'amount',
  bookings: 'amount',
} as const;

/** Returns an edit, a delete or an Undo that a member could make from what phone shows. */
export function generateWrite(phone: FaultyPhone, random: Random, today: IsoDate): RecordWrite {
  const pickRecord = <Name extends CollectionName>(collection: Name) =>
    random.pickItem(
      [...phone.listRecords(collection)].sort((left, right) => compareStrings(left.id, right.id)),
    );
  const owner = pickRecord('owners');
  const property = pickRecord('properties');
  const transaction = pickRecord('transactions');
  const booking = pickRecord('bookings');
  const lastDelete = phone.reportedSaves.findLast(({ operation }) => operation === 'delete');

  const id = random.generateId();
  const name = `Name ${id}`;
  const amount = `${1 + random.generateInteger(1_000_000)}.00`;
  const date = addDays(today, random.generateInteger(90));
  // In the app, a booking's transaction opens the booking and cannot be edited itself.
  const isEditable = transaction && transaction.source !== 'booking';

  const candidates = [
    buildWrite('save', 'owners', buildOwner({ id, name })),
    owner && buildWrite('save', 'owners', { ...owner, name }),
    owner && buildWrite('delete', 'owners', owner),
    owner &&
      buildWrite(
        'save',
        'properties',
        buildProperty({
          id,
          name,
          ownerId: owner.id,
          rentalType: 'short',
          autoPostMonthly: true,
          monthlyRent: amount,
          monthlyCosts: '100.00',
        }),
      ),
    property && buildWrite('save', 'properties', { ...property, name }),
    property &&
      owner &&
      buildWrite('save', 'properties', {
        ...property,
        ...transferOwnership(property, owner.id, date),
        name,
      }),
    property && buildWrite('delete', 'properties', property),
    property &&
      buildWrite('save', 'transactions', buildTransaction(property, { id, date, amount })),
    property &&
      buildWrite(
        'save',
        'bookings',
        buildBooking(property, date, addDays(date, 2), { id, amount }),
      ),
    isEditable && buildWrite('save', 'transactions', { ...transaction, date, amount }),
    isEditable && buildWrite('delete', 'transactions', transaction),
    booking && buildWrite('save', 'bookings', { ...booking, amount }),
    booking && buildWrite('delete', 'bookings', booking),
    lastDelete && buildWrite('save', lastDelete.collection, lastDelete.record),
  ];
  return random.pickItem(candidates.filter((write): write is RecordWrite => Boolean(write)));
}
