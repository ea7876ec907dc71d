import { COUNTRIES } from '@/constants/countries';
import { groupBy } from '@/domain/arrays';
import { toLocalDate } from '@/domain/dates/calendar';
import type { ImportContext } from '@/domain/imports/types';
import type { UndoContext } from '@/domain/imports/undoWrites';
import { selectTransactionsByMonth } from './ledgerSelectors';
import { selectProfile, selectRecords } from './recordSelectors';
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
  const targets = selectImportTargets(state);
  const transactionIds = new Set<string>();
  for (const transactions of targets.transactionsByMonth.values())
    for (const { id } of transactions) transactionIds.add(id);
  return {
    ...targets,
    profile,
    country: COUNTRIES[profile.country],
    nowMs,
    today: toLocalDate(nowMs),
    hasTransaction: (id) => transactionIds.has(id),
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
