import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { compareStrings } from '@/domain/arrays';
import { useAppSelector, useRecords } from '@/hooks/records/useRecords';
import type { Inspection, InspectionItem } from '@/lib/api/types';
import { selectItemsByInspection } from '@/store/inspectionSelectors';

/** Returns all inspections, or one property's: unfinished ones first, then the newest. */
export function useInspections(propertyId?: string): Inspection[] {
  const inspections = useRecords('inspections');
  return useMemo(
    () =>
      inspections
        .filter((inspection) => !propertyId || inspection.propertyId === propertyId)
        .sort(
          (left, right) =>
            Number(right.status === 'draft') - Number(left.status === 'draft') ||
            compareStrings(right.date, left.date),
        ),
    [inspections, propertyId],
  );
}

export function useInspectionItems(inspectionId: string | undefined): InspectionItem[] {
  return useAppSelector(
    (state) => selectItemsByInspection(state).get(inspectionId ?? '') ?? [],
    shallowEqual,
  );
}
