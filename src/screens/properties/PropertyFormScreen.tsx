import { FormScreen } from '@/components/forms/FormScreen';
import { DeletePropertyButton } from '@/components/properties/DeletePropertyButton';
import { BondFields } from '@/components/properties/form/BondFields';
import { IdentityFields } from '@/components/properties/form/IdentityFields';
import { RentalFields } from '@/components/properties/form/RentalFields';
import { ValueFields } from '@/components/properties/form/ValueFields';
import { usePropertyForm } from '@/hooks/properties/usePropertyForm';
import type { ScreenProps } from '@/navigation/routes';

export function PropertyFormScreen({ route }: ScreenProps<'PropertyForm'>) {
  const editor = usePropertyForm(route.params?.draft);
  const { form, storedProperty } = editor;

  return (
    <FormScreen
      title={storedProperty ? 'Edit property' : 'Add property'}
      submitLabel="Save property"
      editor={form}
      isNew={!storedProperty}
    >
      <IdentityFields {...editor} />
      <ValueFields {...editor} />
      <BondFields {...editor} />
      <RentalFields {...editor} />
      {storedProperty && !form.isReadOnly && (
        <DeletePropertyButton property={storedProperty} editor={form} />
      )}
    </FormScreen>
  );
}
