import LogOut from 'lucide-react-native/icons/log-out';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { useAccount } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useRejectedCount, useUnsentCount } from '@/hooks/sync/useSyncStatus';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useShowToast } from '@/hooks/useToast';

export function SignOutRow() {
  const account = useAccount();
  const { email } = useProfile();
  const showToast = useShowToast();
  const sheet = useDisclosure();
  const localChangeCount = useUnsentCount() + useRejectedCount();

  const signOut = (): Promise<void> =>
    account
      .signOut()
      .catch(() => showToast({ message: 'Couldn’t sign out. Please try again.', isError: true }));

  return (
    <>
      <ListRow icon={LogOut} tone="neutral" title="Sign out" detail={email} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Sign out?"
          message={
            localChangeCount > 0
              ? `Signing out now loses ${formatCount(localChangeCount, 'change')} that only this phone has. Sync first to keep everything.`
              : 'Your records are removed from this phone and stay safe in your account.'
          }
          actions={[
            {
              label: localChangeCount > 0 ? 'Sign out and lose changes' : 'Sign out',
              variant: 'destructive',
              onPress: signOut,
            },
          ]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
