import { FormSheet } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { itemFormSchema } from '@/domain/inspections/inspectionForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRecord } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { ScreenProps } from '@/navigation/routes';

export function InspectionItemFormScreen({ route }: ScreenProps<'InspectionItemForm'>) {
  const { item } = route.params;
  const storedItem = useRecord('inspectionItems', item.id);
  const saveWrites = useSaveWrites();
  const deleteItem = useDeleteRecord('inspectionItems');
  const form = useEditorForm({
    schema: itemFormSchema,
    defaultValues: { item: item.item, note: item.note },
    onSave: (fields) =>
      saveWrites([buildWrite('save', 'inspectionItems', { ...(storedItem ?? item), ...fields })]),
  });

  return (
    <FormSheet
      title={item.room}
      submitLabel="Save item"
      editor={form}
      onDelete={
        storedItem &&
        (() => form.closeAfter(() => deleteItem(storedItem, `${storedItem.item} deleted`)))
      }
    >
      <TextField
        control={form.control}
        name="item"
        label="Item"
        placeholder="What to inspect"
        autoFocus={!storedItem}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Marks, damage or a meter reading"
        multiline
        autoFocus={Boolean(storedItem)}
      />
    </FormSheet>
  );
}
