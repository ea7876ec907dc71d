import { FormSheet } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { displayNameFormSchema } from '@/domain/account/settingsForms';
import { useProfile } from '@/hooks/account/useProfile';
import { useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { useEditorForm } from '@/hooks/forms/useEditorForm';

export function DisplayNameFormScreen() {
  const { displayName } = useProfile();
  const form = useEditorForm({
    schema: displayNameFormSchema,
    defaultValues: { displayName },
    onSave: useUpdateProfile(),
    needsWriteAccess: false,
  });

  return (
    <FormSheet title="Your name" submitLabel="Save name" editor={form}>
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Shown in the community. Your e-mail address never is."
        autoCapitalize="words"
        autoFocus
        isLast
      />
    </FormSheet>
  );
}
