import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { deleteAccount } from '@/lib/api/account';
import { describeRequestError } from '@/lib/api/errors';

const CONFIRMATION_WORD = 'DELETE';

function DeletionForm() {
  const account = useAccount();
  const { isRunning, runAction } = useAsyncAction(describeRequestError);
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control, name: 'confirmation' });

  async function deleteAndSignOut(): Promise<void> {
    await deleteAccount(account.client);
    await account.signOut();
  }

  return (
    <>
      <TextField
        control={control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        isLast
      />
      <Button
        variant="destructive"
        label="Delete everything"
        isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={isRunning}
        onPress={() => runAction(deleteAndSignOut)}
      />
    </>
  );
}

export function DeleteAccountRow() {
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={Trash2}
        tone={isOnline ? 'negative' : 'neutral'}
        title="Delete account"
        detail={isOnline ? 'Removes every record and file' : 'Needs a connection'}
        onPress={isOnline ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <Sheet title="Delete your account?" onClose={sheet.close}>
          <Text color="muted">
            Your properties, transactions, documents and every other record are deleted for good.
            Export your data first if you may need it for tax.
          </Text>
          <Text color="muted">
            This doesn’t cancel a paid subscription. Cancel it where you bought it.
          </Text>
          <DeletionForm />
          <Button variant="text" label="Keep my account" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
