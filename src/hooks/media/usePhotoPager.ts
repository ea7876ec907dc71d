import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface Pager {
  /** -1 once the current photo is deleted. */
  index: number;
  count: number;
  moveIndex: (step: number) => void;
}

/** Follows one id of a list that can be reordered, and closes the screen when that id is removed. */
export function usePhotoPager(ids: readonly string[], initialId: string): Pager {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [currentId, setCurrentId] = useState(initialId);
  const index = ids.indexOf(currentId);

  useEffect(() => {
    if (index < 0 && isFocused) navigation.goBack();
  }, [index, isFocused, navigation]);

  return {
    index,
    count: ids.length,
    moveIndex: (step) => setCurrentId(ids[index + step] ?? currentId),
  };
}
