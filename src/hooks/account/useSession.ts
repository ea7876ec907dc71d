import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { TokenPair } from '@/lib/api/types';
import { openAccount, type Account } from '@/sync/account';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; account: Account; isRestored: boolean };

/** Opens the stored account at launch, and closes it on sign-out or a refused refresh. */
export function useSession(): { session: Session; startSession: (tokens: TokenPair) => void } {
  const services = useServices();
  const [session, setSession] = useState<Session>({ status: 'loading' });

  const startSession = useCallback(
    (tokens: TokenPair, { isRestored = false } = {}) => {
      const account = openAccount(services, tokens, (refusal) => {
        if (refusal === 'accountDeleted') {
          // After a failure the tokens remain, so the next launch repeats the removal.
          signOut().catch(expireSession);
        } else {
          expireSession();
          void services.tokenStorage.removeTokens();
        }
      });
      const expireSession = (): void => {
        setSession({ status: 'signedOut', isExpired: true });
        // A refusal can precede the first signed-in render, and then no effect closes the account.
        void account.close();
      };
      const signOut = async (): Promise<void> => {
        services.sharing.removeFiles();
        await account.signOut();
        setSession({ status: 'signedOut', isExpired: false });
      };
      setSession({ status: 'signedIn', account: { ...account, signOut }, isRestored });
    },
    [services],
  );

  useEffect(() => {
    const showSignIn = (): void => setSession({ status: 'signedOut', isExpired: false });
    services.tokenStorage
      .readTokens()
      .then((tokens) => (tokens ? startSession(tokens, { isRestored: true }) : showSignIn()))
      .catch(showSignIn);
  }, [services, startSession]);

  useEffect(() => {
    if (session.status !== 'signedIn') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void session.account.sync.requestSync();
    });
    return () => {
      subscription.remove();
      void session.account.close();
    };
  }, [session]);

  return { session, startSession };
}
