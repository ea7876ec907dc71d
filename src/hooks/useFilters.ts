import { useCallback, useState } from 'react';

export interface Filters<Selection> {
  selection: Selection;
  updateSelection: (changes: Selection) => void;
  replaceSelection: (selection: Selection) => void;
}

/** Holds a list's filter choices. Every field of Selection is optional. */
export function useFilters<Selection extends object>(
  initialSelection: Selection,
): Filters<Selection> {
  const [selection, replaceSelection] = useState(initialSelection);
  const updateSelection = useCallback(
    (changes: Selection) => replaceSelection((current) => ({ ...current, ...changes })),
    [],
  );
  return { selection, updateSelection, replaceSelection };
}
