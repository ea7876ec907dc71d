import { useRef } from 'react';
import { removeStaleGrouping } from '@/domain/money/parseAmount';

/** The returned function drops the commas that the app put into value. Typed commas are kept. */
export function useAmountEdit(value: string): (text: string) => string {
  const typedText = useRef<string>(null);
  return (text) => {
    typedText.current = value === typedText.current ? text : removeStaleGrouping(value, text);
    return typedText.current;
  };
}
