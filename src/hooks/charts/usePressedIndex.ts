import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface PressState {
  isActive: SharedValue<boolean>;
  matchedIndex: SharedValue<number>;
}

/** Returns the index of the data point under the finger, or null. */
export function usePressedIndex(
  { isActive, matchedIndex }: PressState,
  pointCount: number,
): number | null {
  const [index, setIndex] = useState(-1);
  useAnimatedReaction(
    () => (isActive.get() ? matchedIndex.get() : -1),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setIndex, current);
    },
  );
  return index >= 0 && index < pointCount ? index : null;
}
