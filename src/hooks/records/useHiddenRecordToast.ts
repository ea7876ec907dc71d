import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useShowToast } from '@/hooks/useToast';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';
import { savedRecordChanged } from '@/store/viewSlice';
import { useAppSelector, useRecord } from './useRecords';

interface FilteredList<Item> {
  isListed: (record: Item) => boolean;
  /** Changes the filters so that they match record. */
  revealRecord: (record: Item) => void;
}

/** Reports once that a list's filters exclude the record that a form has just saved. */
export function useHiddenRecordToast<Name extends CollectionName>(
  collection: Name,
  { isListed, revealRecord }: FilteredList<SyncedRecord<Name>>,
): void {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const savedRecordId = useAppSelector((state) => state.view.savedRecordId);
  const savedRecord = useRecord(collection, savedRecordId);

  const checkRecord = useEffectEvent((record: SyncedRecord<Name>) => {
    dispatch(savedRecordChanged(null));
    if (isListed(record)) return;
    showToast({
      message: 'Saved, but your filters hide it',
      action: { label: 'Show', onPress: () => revealRecord(record) },
    });
  });

  useEffect(() => {
    if (savedRecord && isFocused) checkRecord(savedRecord);
  }, [isFocused, savedRecord]);
}
