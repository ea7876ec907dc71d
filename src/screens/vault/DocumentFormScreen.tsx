import { FormSheet } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { RelatedPropertyField } from '@/components/properties/RelatedPropertyField';
import { toRecordOptions } from '@/domain/forms/fields';
import { buildWrite } from '@/domain/records/writes';
import { documentFormSchema, UNFILED_LABEL } from '@/domain/vault/documents';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useVaultTabs } from '@/hooks/vault/useVault';
import type { ScreenProps } from '@/navigation/routes';

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { document, isJustAdded } = route.params;
  const tabs = useVaultTabs();
  const tab = useRecord('vaultTabs', document.tabId);
  const saveWrites = useSaveWrites();
  const form = useEditorForm({
    schema: documentFormSchema,
    defaultValues: {
      title: document.title,
      tabId: tab?.id ?? '',
      propertyId: document.propertyId ?? '',
    },
    onSave: (fields) =>
      saveWrites([buildWrite('save', 'documents', { ...document, ...fields })], {
        message: 'Document saved',
        recordId: document.id,
      }),
  });

  return (
    <FormSheet
      title={isJustAdded ? 'Added to your vault' : 'Rename or move'}
      submitLabel="Save document"
      editor={form}
      isNew={false}
    >
      <TextField control={form.control} name="title" label="Name" isLast />
      <SelectField
        control={form.control}
        name="tabId"
        label="Tab"
        options={[{ value: '', label: UNFILED_LABEL }, ...toRecordOptions(tabs)]}
      />
      <RelatedPropertyField control={form.control} name="propertyId" />
    </FormSheet>
  );
}
