import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/arrays';
import { selectRecords } from './recordSelectors';
import type { RootState } from './store';

export const selectItemsByInspection = createSelector(
  (state: RootState) => selectRecords(state, 'inspectionItems'),
  (items) => groupBy(items, ({ inspectionId }) => inspectionId),
);
