import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';

/** Refetches the active queries on reconnect and on return to the foreground. */
export function useQueryListeners(): void {
  const { store } = useAccount();
  const { connectivity } = useServices();

  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
        const unsubscribe = connectivity.subscribe((isOnline) =>
          dispatch(isOnline ? onOnline() : onOffline()),
        );
        const subscription = AppState.addEventListener('change', (appState) =>
          dispatch(appState === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          unsubscribe();
          subscription.remove();
        };
      }),
    [connectivity, store],
  );
}
