import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { RootState } from '@/store/store';

function selectHasWriteAccess(state: RootState): boolean {
  return state.sync.profile?.subscription !== 'none';
}

export function useHasWriteAccess(): boolean {
  return useAppSelector(selectHasWriteAccess);
}

/** The returned function opens the paywall and returns false if the member cannot write. */
export function useRequireWriteAccess(): () => boolean {
  const { store } = useAccount();
  const { navigate } = useNavigation();
  return useCallback(() => {
    const hasWriteAccess = selectHasWriteAccess(store.getState());
    if (!hasWriteAccess) navigate('Paywall');
    return hasWriteAccess;
  }, [navigate, store]);
}
