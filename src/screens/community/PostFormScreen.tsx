import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Avatar } from '@/components/community/Avatar';
import { FormSheet } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { postFormSchema } from '@/domain/community/posts';
import { useProfile } from '@/hooks/account/useProfile';
import { useSendPost } from '@/hooks/community/useSendPost';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

export function PostFormScreen() {
  const { navigate } = useNavigation();
  const { displayName } = useProfile();
  const isOnline = useIsOnline();
  const { sendPost, errorMessage } = useSendPost();
  const form = useEditorForm({
    schema: postFormSchema,
    defaultValues: { body: '' },
    onSave: ({ body }) => sendPost(body),
  });

  return (
    <FormSheet title="New post" submitLabel="Post" editor={form}>
      {!isOnline && <Notice icon={CloudOff} message="You’re offline. Reconnect to post." />}
      {isOnline && errorMessage && <Notice tone="negative" message={errorMessage} />}
      <ListRow
        leading={<Avatar name={displayName} isViewer />}
        title={`Posting as ${displayName}`}
        detail="Change your display name"
        onPress={() => navigate('DisplayNameForm')}
      />
      <TextField
        control={form.control}
        name="body"
        label="Your post"
        placeholder="Ask a question or share what worked"
        hint="Every member can read this. Leave out adverts and tenants’ details."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
