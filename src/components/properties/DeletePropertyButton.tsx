import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { isHeld } from '@/domain/portfolio/figures';
import { formatCount, joinWithAnd } from '@/domain/text';
import type { Editor } from '@/hooks/forms/useEditorForm';
import { usePropertyDependents } from '@/hooks/properties/usePropertyUsage';
import { useDeleteRecord } from '@/hooks/records/useSaveWrites';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Property } from '@/lib/api/types';

export function DeletePropertyButton({ property, editor }: { property: Property; editor: Editor }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const deleteProperty = useDeleteRecord('properties');
  const dependents = usePropertyDependents(property.id).map(({ count, noun }) =>
    formatCount(count, noun),
  );

  const deleteAction: ButtonProps = {
    label: 'Delete property',
    variant: 'destructive',
    onPress: () => editor.closeAfter(() => deleteProperty(property, `${property.name} deleted`)),
  };
  const sellAction: ButtonProps = {
    label: 'Mark as sold instead',
    variant: 'secondary',
    onPress: () =>
      navigation.dispatch(StackActions.replace('SaleForm', { propertyId: property.id })),
  };

  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash2}
        label="Delete this property"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`Delete ${property.name}?`}
          message={`This removes ${joinWithAnd(['the property', ...dependents])} from your books. Its documents and contacts are kept.`}
          actions={isHeld(property) ? [sellAction, deleteAction] : [deleteAction]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
