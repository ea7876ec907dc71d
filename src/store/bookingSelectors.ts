import { createSelector } from '@reduxjs/toolkit';
import { sortByStart } from '@/domain/bookings/nights';
import type { Booking } from '@/lib/api/types';
import { selectPendingIds, selectRecords } from './recordSelectors';
import type { RootState } from './store';

/** A queued write answers a reviewReason, although only the server clears the field. */
export const selectBookingsToReview = createSelector(
  (state: RootState) => selectRecords(state, 'bookings'),
  selectPendingIds,
  (bookings, pendingIds): Booking[] =>
    sortByStart(
      bookings.filter(
        ({ id, status, reviewReason }) =>
          status === 'pending_review' || (reviewReason !== null && !pendingIds.has(id)),
      ),
    ),
);
