import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { exchangeIdToken } from '@/lib/api/auth';
import { createPublicClient } from '@/lib/api/client';
import { describeRequestError } from '@/lib/api/errors';
import type { TokenPair } from '@/lib/api/types';

export function useSignIn(onSignedIn: (tokens: TokenPair) => void) {
  const { connectivity, identityProvider, network, tokenStorage } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      const idToken = await identityProvider.requestIdToken();
      if (idToken === null) return;
      const tokens = await exchangeIdToken(createPublicClient(network), { idToken });
      await tokenStorage.writeTokens(tokens);
      onSignedIn(tokens);
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { signIn, isOnline, isSigningIn, errorMessage };
}
