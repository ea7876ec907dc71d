import { useRef, useState } from 'react';
import { useShowToast } from './useToast';

/** Runs one action at a time. A failure shows the toast that describeError gives. */
export function useAsyncAction(describeError: (error: unknown) => string) {
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isBusy = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    } finally {
      isBusy.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
