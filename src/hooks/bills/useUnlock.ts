import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';

export interface Unlock {
  isUnlocked: boolean;
  requestUnlock: () => Promise<void>;
  /** Open on a phone without a screen lock. NoLockPrompt renders it. */
  noLockPrompt: Disclosure;
  confirmUnlock: () => void;
}

/** Guards banking details. isUnlocked lasts until the app leaves the foreground. */
export function useUnlock(onUnlocked?: () => void): Unlock {
  const { deviceUnlock } = useServices();
  const { runAction } = useAsyncAction(() => 'Couldn’t confirm it’s you. Please try again.');
  const [isUnlocked, setIsUnlocked] = useState(false);
  const noLockPrompt = useDisclosure();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') setIsUnlocked(false);
    });
    return () => subscription.remove();
  }, []);

  function confirmUnlock(): void {
    setIsUnlocked(true);
    onUnlocked?.();
  }

  const requestUnlock = (): Promise<void> =>
    runAction(async () => {
      const result = await deviceUnlock.requestUnlock('Unlock banking details');
      if (result === 'failed') throw new Error('Device authentication failed');
      if (result === 'noLock') noLockPrompt.open();
      if (result === 'unlocked') confirmUnlock();
    });

  return { isUnlocked, requestUnlock, noLockPrompt, confirmUnlock };
}
