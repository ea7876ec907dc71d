import { SwitchField } from '@/components/forms/ChoiceFields';
import { FormSheet } from '@/components/forms/FormScreen';
import { OwnerFields } from '@/components/owners/OwnerFields';
import { RemoveOwnerSheet } from '@/components/owners/RemoveOwnerSheet';
import { useOwnerForm } from '@/hooks/owners/useOwnerForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/routes';

export function OwnerFormScreen({ route }: ScreenProps<'OwnerForm'>) {
  const { form, storedOwner } = useOwnerForm(route.params?.draft);
  const removal = useDisclosure();

  return (
    <FormSheet
      title={storedOwner ? 'Edit owner' : 'New owner'}
      submitLabel="Save owner"
      editor={form}
      onDelete={storedOwner && removal.open}
    >
      <OwnerFields control={form.control} />
      {storedOwner?.archived && (
        <SwitchField
          control={form.control}
          name="archived"
          label="Archived"
          hint="Stays in reports and isn’t offered in forms."
        />
      )}
      {storedOwner && removal.isOpen && (
        <RemoveOwnerSheet owner={storedOwner} editor={form} onClose={removal.close} />
      )}
    </FormSheet>
  );
}
