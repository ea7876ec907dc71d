import { Provider } from 'react-redux';
import { ToastProvider } from '@/components/ui/Toast';
import { AccountContext } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/account/useSession';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useHasWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { CountrySetupScreen } from '@/screens/account/CountrySetupScreen';
import { LaunchScreen } from '@/screens/account/LaunchScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { selectProfile } from '@/store/recordSelectors';
import { RootNavigator } from './RootNavigator';

function ProfileGate({ isSessionRestored }: { isSessionRestored: boolean }) {
  const hasWriteAccess = useHasWriteAccess();
  const country = useAppSelector((state) => selectProfile(state)?.country);
  if (country === undefined) return <LaunchScreen />;
  if (country === null) return <CountrySetupScreen />;
  return <RootNavigator startsWithPaywall={!hasWriteAccess && !isSessionRestored} />;
}

/** Chooses between Sign-in, Country setup and the app itself. */
export function SessionGate() {
  const { session, startSession } = useSession();

  if (session.status === 'loading') return null;
  if (session.status === 'signedOut')
    return <SignInScreen isSessionExpired={session.isExpired} onSignedIn={startSession} />;
  return (
    <AccountContext value={session.account}>
      <Provider store={session.account.store}>
        <ToastProvider>
          <ProfileGate isSessionRestored={session.isRestored} />
        </ToastProvider>
      </Provider>
    </AccountContext>
  );
}
