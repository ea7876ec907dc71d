import { TextFormSheet } from '@/components/forms/TextFormSheet';
import { DeleteTabSheet } from '@/components/vault/DeleteTabSheet';
import { defineUniqueNameField } from '@/domain/forms/fields';
import { getNextOrder } from '@/domain/records/ordering';
import { buildWrite } from '@/domain/records/writes';
import { buildTabDeletion, SUGGESTED_TAB_NAMES } from '@/domain/vault/documents';
import type { Editor } from '@/hooks/forms/useEditorForm';
import { useRecords } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import { useVaultTabs } from '@/hooks/vault/useVault';
import type { ScreenProps } from '@/navigation/routes';

export function VaultTabFormScreen({ route }: ScreenProps<'VaultTabForm'>) {
  const tab = route.params?.tab;
  const { generateId } = useServices();
  const otherTabs = useVaultTabs().filter(({ id }) => id !== tab?.id);
  const documents = useRecords('documents').filter(({ tabId }) => tabId === tab?.id);
  const saveWrites = useSaveWrites();
  const deletion = useDisclosure();
  const takenNames = otherTabs.map(({ name }) => name);

  const saveTab = (name: string): Promise<boolean> =>
    saveWrites([
      buildWrite('save', 'vaultTabs', {
        id: generateId(),
        order: getNextOrder(otherTabs),
        ...tab,
        name,
      }),
    ]);

  function deleteTab(editor: Editor, targetTabId: string | null): void {
    if (!tab) return;
    const { writes, undoWrites } = buildTabDeletion(tab, documents, targetTabId);
    deletion.close();
    void editor.closeAfter(() =>
      saveWrites(writes, { message: `${tab.name} deleted`, undoWrites }),
    );
  }

  return (
    <TextFormSheet
      title={tab ? 'Edit tab' : 'New tab'}
      submitLabel="Save tab"
      label="Name"
      schema={defineUniqueNameField('tab', takenNames)}
      initialText={tab?.name}
      suggestions={tab ? [] : SUGGESTED_TAB_NAMES.filter((name) => !takenNames.includes(name))}
      onSave={saveTab}
      onDelete={tab && (documents.length > 0 ? deletion.open : (editor) => deleteTab(editor, null))}
      renderExtra={(editor) =>
        tab &&
        deletion.isOpen && (
          <DeleteTabSheet
            tab={tab}
            otherTabs={otherTabs}
            documentCount={documents.length}
            onDelete={(targetTabId) => deleteTab(editor, targetTabId)}
            onClose={deletion.close}
          />
        )
      }
    />
  );
}
