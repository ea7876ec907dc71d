import { Provider } from 'react-redux';
import { ToastProvider } from '@/components/ui/Toast';
import { AccountContext } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/account/useSession';
import { useAppSelector } from '@/hooks/records/useRecords';
import { CountrySetupScreen } from '@/screens/account/CountrySetupScreen';
import { LaunchScreen } from '@/screens/account/LaunchScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { selectProfile } from '@/store/recordSelectors';
import { RootNavigator } from './RootNavigator';

function ProfileGate() {
  const country = useAppSelector((state) => selectProfile(state)?.country);
  if (country === undefined) return <LaunchScreen />;
  return country === null ? <CountrySetupScreen /> : <RootNavigator />;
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
          <ProfileGate />
        </ToastProvider>
      </Provider>
    </AccountContext>
  );
}
