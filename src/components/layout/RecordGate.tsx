import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useRecord } from '@/hooks/records/useRecords';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';

interface RecordGateProps<Name extends CollectionName> {
  collection: Name;
  id: string;
  children: (record: SyncedRecord<Name>) => ReactNode;
}

/** Renders a screen that is about one record, and closes it when that record is deleted. */
export function RecordGate<Name extends CollectionName>({
  collection,
  id,
  children,
}: RecordGateProps<Name>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useRecord(collection, id);

  useEffect(() => {
    if (!record && isFocused) navigation.goBack();
  }, [isFocused, navigation, record]);

  return record && children(record);
}
