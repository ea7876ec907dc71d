import { COUNTRIES } from '@/constants/countries';
import { toLocalDate } from '@/domain/dates/calendar';
import type { ImportContext } from '@/domain/imports/types';
import type { UndoContext } from '@/domain/imports/undoWrites';
import { groupBy } from '@/domain/arrays';
import { selectTransactionsByMonth } from './ledgerSelectors';
import { selectProfile, selectRecord, selectRecords } from './recordSelectors';
import type { RootState } from './store';

function selectImportTargets(state: RootState): Omit<UndoContext, 'dependents'> {
  return {
    owners: selectRecords(state, 'owners'),
    properties: selectRecords(state, 'properties'),
    bookings: selectRecords(state, 'bookings'),
    transactionsByMonth: selectTransactionsByMonth(state),
  };
}

export function selectImportContext(
  state: RootState,
  nowMs: number,
  generateId: () => string,
): ImportContext {
  const profile = selectProfile(state);
  if (!profile?.country) throw new Error('selectImportContext needs profile.country');
  return {
    ...selectImportTargets(state),
    profile,
    country: COUNTRIES[profile.country],
    nowMs,
    today: toLocalDate(nowMs),
    hasTransaction: (id) => selectRecord(state, 'transactions', id) !== undefined,
    generateId,
  };
}

export function selectUndoContext(state: RootState): UndoContext {
  const valuations = groupBy(selectRecords(state, 'valueHistories'), (each) => each.propertyId);
  return {
    ...selectImportTargets(state),
    dependents: [
      ...selectRecords(state, 'calendarLinks'),
      ...selectRecords(state, 'inspections'),
      ...selectRecords(state, 'propertyPhotos'),
      ...selectRecords(state, 'recurringBills'),
      // An import writes a property's first valuation itself.
      ...[...valuations.values()].flatMap((group) => group.slice(1)),
    ],
  };
}
