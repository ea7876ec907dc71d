import { FormSheet } from '@/components/forms/FormScreen';
import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { TextField } from '@/components/forms/TextField';
import { RelatedPropertyField } from '@/components/properties/RelatedPropertyField';
import { contactFormSchema, SUGGESTED_ROLES } from '@/domain/contacts/contacts';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRecord } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const {
    id,
    name = '',
    role = '',
    phone = '',
    email = '',
    propertyId,
  } = route.params?.draft ?? {};
  const { generateId } = useServices();
  const storedContact = useRecord('contacts', id);
  const saveWrites = useSaveWrites();
  const deleteContact = useDeleteRecord('contacts');
  const form = useEditorForm({
    schema: contactFormSchema,
    defaultValues: { name, role, phone, email, propertyId: propertyId ?? '' },
    onSave: (fields) => {
      const contact = { id: id ?? generateId(), ...fields };
      return saveWrites([buildWrite('save', 'contacts', contact)], {
        message: 'Contact saved',
        recordId: contact.id,
      });
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={storedContact ? 'Edit contact' : 'New contact'}
      submitLabel="Save contact"
      editor={form}
      onDelete={
        storedContact &&
        (() => form.closeAfter(() => deleteContact(storedContact, 'Contact deleted')))
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="A person or a business"
        autoCapitalize="words"
      />
      <TextField control={control} name="role" label="Role" placeholder="Optional" />
      <SuggestionChips form={form} name="role" suggestions={SUGGESTED_ROLES} />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        isLast
      />
      <RelatedPropertyField control={control} name="propertyId" />
    </FormSheet>
  );
}
